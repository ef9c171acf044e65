import type { SheetContext } from '../drawing/sheet/sheetOptions';

export type ExportContext = SheetContext;

export type TextContext = Pick<ExportContext, 'translate' | 'formatter'>;
