import { z } from 'zod';
import { zTruckCapacityYd } from '../../utils/api/generated/zod.gen';
import type { UnitSystem } from '../../utils/units/unitSystem';
import { FORMAT_VERSION } from '../persistence/storageFormat';

/** 0 flags no load. The upper limit is the largest truck. */
export const shortLoadYdSchema = z
  .number()
  .min(0)
  .max(zTruckCapacityYd.maxValue ?? Infinity);

const paperSizeSchema = z.enum(['letter', 'tabloid']);
const paperStyleSchema = z.enum(['blueprint', 'white']);

export type PaperSize = z.infer<typeof paperSizeSchema>;
export type PaperStyle = z.infer<typeof paperStyleSchema>;

export const DEFAULT_PAPER_SIZE: PaperSize = 'tabloid';
export const DEFAULT_PAPER_STYLE: PaperStyle = 'blueprint';

export interface SettingsState {
  formatVersion: typeof FORMAT_VERSION;
  unitSystem: UnitSystem;
  /** A last load under this volume is flagged as a short load. */
  shortLoadYd: number;
  paperSize: PaperSize;
  paperStyle: PaperStyle;
}

export const settingsStateSchema: z.ZodType<SettingsState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  unitSystem: z.enum(['imperial', 'metric']),
  shortLoadYd: shortLoadYdSchema,
  paperSize: paperSizeSchema.default(DEFAULT_PAPER_SIZE),
  paperStyle: paperStyleSchema.default(DEFAULT_PAPER_STYLE),
});
