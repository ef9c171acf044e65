import { z } from 'zod';
import { zBarSize, zPop, zPourNumber } from '../../../api/generated/zod.gen';
import { fieldInputSchema as input } from '../fieldInput';
import { legFormSchema } from '../legForm';

/** `offset` is measured from the start of the wall. An empty one centers the pop. */
const popFormSchema = z.object({
  type: zPop.shape.type,
  width: input,
  depth: input,
  offset: input,
});

const layoutFormSchema = z.object({
  shape: z.enum(['rectangle', 'walls']),
  length: input,
  width: input,
  /** A rectangle reads only the pops of the first four. */
  walls: z.array(legFormSchema.extend({ pops: z.array(popFormSchema) })),
  /** A rectangle is always closed. */
  isClosed: z.boolean(),
  interiorFootings: z.array(z.object({ length: input, width: input, depth: input })),
});

/** `layout`, `section` and `steel` are the tabs of the foundation editor. */
export const foundationFormSchema = z.object({
  layout: layoutFormSchema,
  section: z.object({
    footingWidth: input,
    footingDepth: input,
    wallHeight: input,
    wallThickness: input,
    isTrenchPoured: z.boolean(),
  }),
  steel: z.object({
    barSize: zBarSize.nullable(),
    horizontalBarCount: input,
    uprightSpacing: input,
    hasCornerBars: z.boolean(),
    hasBolts: z.boolean(),
    boltSpacing: input,
  }),
  /** Null follows the element's pour. */
  wallPourNumber: zPourNumber.nullable(),
});

export type FoundationForm = z.infer<typeof foundationFormSchema>;
export type LayoutForm = FoundationForm['layout'];
export type WallForm = LayoutForm['walls'][number];
export type PopForm = WallForm['pops'][number];
