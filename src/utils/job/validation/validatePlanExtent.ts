import { zPlanLengthFt } from '../../api/generated/zod.gen';
import { getEdgeBounds } from '../../geometry/bounds';
import type { Edge } from '../../geometry/edge';
import { convertFeetToNm } from '../../units/nanometers';
import type { IssuePath, ValidationIssue } from './validationIssue';

const MAX_PLAN_EXTENT_FT = zPlanLengthFt.maxValue ?? Infinity;

export function validatePlanExtent(edges: readonly Edge[], path: IssuePath): ValidationIssue[] {
  const { minX, minY, maxX, maxY } = getEdgeBounds(edges);
  const extentFt = Math.max(maxX - minX, maxY - minY);
  return convertFeetToNm(extentFt) > convertFeetToNm(MAX_PLAN_EXTENT_FT)
    ? [{ code: 'planTooLarge', path, limitFt: MAX_PLAN_EXTENT_FT }]
    : [];
}
