import type { Job } from '../../api/generated/types.gen';
import type { DrawingContext } from '../drawing';

export type PaperSize = 'letter' | 'tabloid';

export interface SheetTitleBlock {
  company: string;
  licenseNumber: string;
  drawnBy: string;
  hasLogo: boolean;
}

export interface SheetOptions {
  paperSize: PaperSize;
  /** An unpaid sheet has the watermark, and no sections or title block. */
  isPaid: boolean;
  titleBlock: SheetTitleBlock;
  dateText: string;
  seismicCategory: Job['seismicCategory'];
}

export type SheetContext = Omit<DrawingContext, 'viewport'>;
