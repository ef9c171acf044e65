import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import {
  getEdgeTargetId,
  getInteriorFootingTargetId,
  getPopTargetId,
} from '../../../utils/drawing/targetIds';
import type { LayoutForm } from '../../../utils/job/forms/foundation/foundationForm';
import {
  getInteriorFootingPath,
  getPopPath,
  getWallLengthPath,
} from '../../../utils/job/forms/foundation/layoutPaths';

export interface PlanTarget {
  targetId: string;
  /** The fields that size the target. Pressing it focuses the first. */
  paths: [string, ...string[]];
  /** The wall that pressing it selects. */
  wallIndex?: number;
}

export function listPlanTargets(
  shape: LayoutForm['shape'],
  { segments, interiorFootings }: FoundationParams,
): PlanTarget[] {
  const wallTargets = segments.map((_, wallIndex): PlanTarget => ({
    targetId: getEdgeTargetId(wallIndex),
    paths: [getWallLengthPath(shape, wallIndex)],
    wallIndex,
  }));
  const popTargets = segments.flatMap(({ pops }, wallIndex) =>
    pops.map((_, popIndex): PlanTarget => {
      const path = getPopPath(wallIndex, popIndex);
      return {
        targetId: getPopTargetId(wallIndex, popIndex),
        paths: [`${path}.width`, `${path}.depth`, `${path}.offset`],
      };
    }),
  );
  const footingTargets = interiorFootings.map((_, index): PlanTarget => {
    const path = getInteriorFootingPath(index);
    return {
      targetId: getInteriorFootingTargetId(index),
      paths: [`${path}.length`, `${path}.width`, `${path}.depth`],
    };
  });
  return [...wallTargets, ...popTargets, ...footingTargets];
}
