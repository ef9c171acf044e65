import type { FoundationParams, Segment } from '../../api/generated/types.gen';
import { zFoundationParams } from '../../api/generated/zod.gen';
import { findCrossing } from '../../geometry/crossing';
import { createEdge } from '../../geometry/edge';
import { listWallRuns, MAX_CLOSING_GAP_NM, measureClosingGapNm } from '../../geometry/wallPath';
import { convertFeetToNm, convertInchesToNm, convertNmToFeet } from '../../units/nanometers';
import { runStages } from './runStages';
import { validateMinimum } from './validateMinimum';
import { validatePlanExtent } from './validatePlanExtent';
import { validateRanges } from './validateRanges';
import type { ValidationIssue } from './validationIssue';

const MIN_CLOSED_RUN_COUNT = 3;
const MIN_INTERIOR_FOOTING_LENGTH_FT = 1;

function validatePops({ lengthFt, pops }: Segment, segmentIndex: number): ValidationIssue[] {
  const intervals = pops.map(({ offsetFt, widthFt }) => ({
    startNm: convertFeetToNm(offsetFt),
    endNm: convertFeetToNm(offsetFt) + convertFeetToNm(widthFt),
  }));
  return intervals.flatMap(({ startNm, endNm }, popIndex): ValidationIssue[] => {
    const path = ['segments', segmentIndex, 'pops', popIndex];
    if (startNm <= 0 || endNm >= convertFeetToNm(lengthFt)) {
      return [{ code: 'popOutsideSegment', path }];
    }
    const touchesEarlierPop = intervals
      .slice(0, popIndex)
      .some((other) => other.startNm <= endNm && startNm <= other.endNm);
    return touchesEarlierPop ? [{ code: 'popsOverlap', path }] : [];
  });
}

function validateClosure({ segments, isClosed }: FoundationParams): ValidationIssue[] {
  const gapNm = measureClosingGapNm(segments);
  return isClosed && gapNm > MAX_CLOSING_GAP_NM
    ? [{ code: 'outlineNotClosed', path: ['segments'], gapFt: convertNmToFeet(gapNm) }]
    : [];
}

function validateRuns(params: FoundationParams): ValidationIssue[] {
  const path = ['segments'];
  const { isClosed } = params;
  const edges = listWallRuns(params).map(({ start, end }) => createEdge(start, end));
  if (isClosed && edges.length < MIN_CLOSED_RUN_COUNT) {
    return [{ code: 'tooFewPoints', path }];
  }
  return runStages(
    () => validatePlanExtent(edges, path),
    () => (findCrossing([edges], { isClosed }) ? [{ code: 'selfIntersection', path }] : []),
  );
}

function validateFootings(params: FoundationParams): ValidationIssue[] {
  const { footingWidthIn, wallHeightIn, wallThicknessIn, interiorFootings } = params;
  const issues = interiorFootings.flatMap(({ lengthFt }, index) =>
    validateMinimum(lengthFt, MIN_INTERIOR_FOOTING_LENGTH_FT, [
      'interiorFootings',
      index,
      'lengthFt',
    ]),
  );
  if (wallHeightIn > 0 && convertInchesToNm(footingWidthIn) < convertInchesToNm(wallThicknessIn)) {
    issues.push({ code: 'footingTooNarrow', path: ['footingWidthIn'], wallThicknessIn });
  }
  return issues;
}

function validateOutline(params: FoundationParams): ValidationIssue[] {
  return runStages(
    () => [...params.segments.flatMap(validatePops), ...validateClosure(params)],
    () => validateRuns(params),
  );
}

export function validateFoundation(params: FoundationParams): ValidationIssue[] {
  return runStages(
    () => validateRanges(zFoundationParams, params),
    () => [...validateOutline(params), ...validateFootings(params)],
  );
}
