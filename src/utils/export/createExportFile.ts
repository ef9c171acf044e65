import type { Job, PriceItem } from '../api/generated/types.gen';
import { calculateBudget } from '../budget/calculateBudget';
import { createPlanSheets } from '../drawing/sheet/createPlanSheets';
import type { Page } from '../drawing/sheet/page';
import { WHITE_PAPER, type Palette } from '../drawing/sheet/palettes';
import type { SheetOptions } from '../drawing/sheet/sheetOptions';
import { calculateTakeoff } from '../takeoff/calculateTakeoff';
import { createFileName } from './createFileName';
import { createTakeoffCsv } from './csv/createTakeoffCsv';
import { createPlanDxf } from './dxf/createPlanDxf';
import { encodeUtf8 } from './encodeUtf8';
import type { ExportContext } from './exportContext';
import { FILE_TYPES, type ExportFormat } from './exportFormats';
import { writeJobJson } from './json/writeJobJson';
import type { PdfOptions } from './pdf/writePdf';
import { createReportPages } from './report/createReportPages';

export interface ExportInput {
  job: Job;
  sheetOptions: SheetOptions;
  /** Applies to the plan. The takeoff report is always on white paper. */
  palette: Palette;
  priceItems: readonly PriceItem[];
  shortLoadYd: number;
  logo: PdfOptions['logo'];
}

export interface ExportFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

async function createPdf(pages: Page[], input: ExportInput): Promise<Uint8Array> {
  const { job, palette, logo } = input;
  // The dynamic import keeps the evaluation of pdf-lib out of the app's startup.
  const { writePdf } = await import('./pdf/writePdf');
  return writePdf(pages, { title: job.name, palette, logo });
}

async function createBytes(
  format: ExportFormat,
  input: ExportInput,
  context: ExportContext,
): Promise<Uint8Array> {
  const { job, sheetOptions, priceItems, shortLoadYd } = input;
  const { titleBlock, dateText } = sheetOptions;
  switch (format) {
    case 'planPdf':
      return createPdf(createPlanSheets(job, sheetOptions, context), input);
    case 'planDxf':
      return encodeUtf8(createPlanDxf(job, titleBlock.company, context));
    case 'takeoffPdf': {
      const budget = calculateBudget(calculateTakeoff(job), priceItems, shortLoadYd);
      const pages = createReportPages({ job, budget, titleBlock, dateText }, context);
      return createPdf(pages, { ...input, palette: WHITE_PAPER });
    }
    case 'takeoffCsv': {
      const takeoff = calculateTakeoff(job);
      const budget = calculateBudget(takeoff, priceItems, shortLoadYd);
      const { company } = titleBlock;
      return encodeUtf8(createTakeoffCsv({ job, takeoff, budget, company }, context));
    }
    case 'jobJson':
      return encodeUtf8(writeJobJson(job));
  }
}

export async function createExportFile(
  format: ExportFormat,
  input: ExportInput,
  context: ExportContext,
): Promise<ExportFile> {
  const { baseName, mimeType } = FILE_TYPES[format];
  const bytes = await createBytes(format, input, context);
  return { fileName: createFileName(input.job.name, baseName), mimeType, bytes };
}
