import { z } from 'zod';
import { zBarSize, zPierParams } from '../../../api/generated/zod.gen';
import { fieldInputSchema as input } from '../fieldInput';

/** The keys are those of `PierParams`, so a validation issue's path is also a field path. */
export const pierFormSchema = z.object({
  pierCount: input,
  shape: zPierParams.shape.shape,
  sizeIn: input,
  depthFt: input,
  /** While it is false, the piers have no verticals and the bar fields are not read. */
  isReinforced: z.boolean(),
  barSize: zBarSize,
  verticalBarCount: input,
  tieSpacingIn: input,
});

export type PierForm = z.infer<typeof pierFormSchema>;
