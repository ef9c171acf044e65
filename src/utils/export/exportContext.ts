import type { DrawingContext } from '../drawing/drawing';

export type TextContext = Pick<DrawingContext, 'translate' | 'formatter'>;

export type ExportContext = Omit<DrawingContext, 'viewport'>;
