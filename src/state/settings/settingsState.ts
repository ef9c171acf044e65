import { z } from 'zod';
import type { UnitSystem } from '../../utils/units/unitSystem';
import { FORMAT_VERSION } from '../persistence/storageFormat';

export interface SettingsState {
  formatVersion: typeof FORMAT_VERSION;
  unitSystem: UnitSystem;
  /** A last load under this volume is flagged as a short load. */
  shortLoadYd: number;
}

export const settingsStateSchema: z.ZodType<SettingsState> = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  unitSystem: z.enum(['imperial', 'metric']),
  shortLoadYd: z.number().nonnegative(),
});
