import type { SlabParams } from '../../../utils/api/generated/types.gen';
import {
  DIAMETER_TARGET_ID,
  getCornerTargetId,
  getCutoutTargetId,
  getEdgeTargetId,
} from '../../../utils/drawing/targetIds';
import type { DraftReading } from '../../../utils/job/forms/readDraft';
import { getEdgeLengthPath } from '../../../utils/job/forms/slab/readOutline';
import type { SlabForm } from '../../../utils/job/forms/slab/slabForm';

/** A part of the drawing and the fields that shape it. Pressing it focuses the first. */
export interface FieldTarget {
  targetId: string;
  paths: string[];
}

export function listSlabTargets(
  { size }: SlabForm,
  params: SlabParams,
  fieldPaths: string[],
): FieldTarget[] {
  const listPathsUnder = (prefix: string): string[] =>
    fieldPaths.filter((path) => path.startsWith(prefix));

  const outlineTargets = params.outline.flatMap((_, index) => {
    const lengthPath = getEdgeLengthPath(size, index);
    const cornerPaths =
      size.pointEntry === 'corners'
        ? [`size.corners.${index}.x`, `size.corners.${index}.y`]
        : [`size.sides.${index - 1}.angle`];
    return [
      { targetId: getEdgeTargetId(index), paths: lengthPath ? [lengthPath] : [] },
      { targetId: getCornerTargetId(index), paths: cornerPaths },
    ];
  });
  const cutoutTargets = params.cutouts.map((_, index) => ({
    targetId: getCutoutTargetId(index),
    paths: listPathsUnder(`cutouts.${index}.`),
  }));
  return [
    { targetId: DIAMETER_TARGET_ID, paths: ['size.diameter'] },
    ...outlineTargets,
    ...cutoutTargets,
  ];
}

/** An L shape's top and right edges have no field: each is a side less the notch. */
const L_SHAPE_DERIVED_TARGETS: FieldTarget[] = [
  { targetId: getEdgeTargetId(1), paths: ['size.width', 'size.notchWidth'] },
  { targetId: getEdgeTargetId(4), paths: ['size.length', 'size.notchLength'] },
];

/** Returns the targets whose size in `params` is a substitute. */
export function listUnknownTargetIds(
  targets: FieldTarget[],
  { params, errors }: DraftReading<SlabParams>,
): string[] {
  return [...targets, ...(params.shape === 'lShape' ? L_SHAPE_DERIVED_TARGETS : [])]
    .filter(({ paths }) => paths.some((path) => path.startsWith('size.') && errors[path]))
    .map(({ targetId }) => targetId);
}
