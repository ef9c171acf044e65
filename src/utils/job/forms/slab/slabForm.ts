import { z } from 'zod';
import { zArc, zBarSize, zCutout, zSlabShape } from '../../../api/generated/zod.gen';
import { fieldInputSchema as input } from '../fieldInput';
import { legFormSchema } from '../legForm';

const sizeFormSchema = z.object({
  shape: zSlabShape,
  length: input,
  width: input,
  /** The corner that an L shape lacks, at its top right. */
  notchLength: input,
  notchWidth: input,
  diameter: input,
  pointEntry: z.enum(['sides', 'corners']),
  /** A further side closes the outline, unless the last one ends at the start. */
  sides: z.array(legFormSchema),
  corners: z.array(z.object({ x: input, y: input })),
  /** The curved edges of a polygon. */
  arcs: z.array(zArc),
  thickness: input,
});

const edgesFormSchema = z.object({
  /** Follows the outline as its shape changes. While it is set, `thickened` is not read. */
  isEveryEdgeThickened: z.boolean(),
  /** With `hasSizePerEdge`, an entry's `width` and `depth` override the common ones. */
  thickened: z.array(z.object({ edgeIndex: z.number(), width: input, depth: input })),
  width: input,
  depth: input,
  hasSizePerEdge: z.boolean(),
  barCount: input,
  hasSlopedEdges: z.boolean(),
  hasBolts: z.boolean(),
  boltSpacing: input,
  unformedEdgeIndexes: z.array(z.number()),
});

/** `left` and `bottom` are measured from the slab's bounding box. An empty one centers the cutout. */
const cutoutFormSchema = z.discriminatedUnion('shape', [
  z.object({
    shape: z.literal('rectangle'),
    length: input,
    width: input,
    left: input,
    bottom: input,
  }),
  z.object({ shape: z.literal('circle'), diameter: input, left: input, bottom: input }),
  /** A stored outline that no fields describe. It can be kept or removed. */
  z.object({ shape: z.literal('custom'), contour: zCutout }),
]);

/** Each top-level key is a section of the slab editor. */
export const slabFormSchema = z.object({
  size: sizeFormSchema,
  rebar: z.object({
    barSize: zBarSize.nullable(),
    /** While it is set, `spacingX` applies both ways. */
    isEvenGrid: z.boolean(),
    spacingX: input,
    spacingY: input,
  }),
  edges: edgesFormSchema,
  cutouts: z.array(cutoutFormSchema),
  base: z.object({ gravelDepth: input, hasVaporBarrier: z.boolean(), hasWireMesh: z.boolean() }),
});

export type SlabForm = z.infer<typeof slabFormSchema>;
export type SizeForm = SlabForm['size'];
export type EdgesForm = SlabForm['edges'];
export type CutoutForm = SlabForm['cutouts'][number];
