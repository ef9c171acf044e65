import type { Flight, JobElement, PierParams } from '../../api/generated/types.gen';
import { zPierParams, zStepsParams } from '../../api/generated/zod.gen';
import { runStages } from './runStages';
import { validateFoundation } from './validateFoundation';
import { validateMinimum } from './validateMinimum';
import { validateRanges } from './validateRanges';
import { validateSlab } from './validateSlab';
import type { ValidationIssue } from './validationIssue';

const MIN_ON_GRADE_BASE_IN = 2;
const MIN_REINFORCED_PIER_SIZE_IN = 8;
const MIN_REINFORCED_PIER_DEPTH_FT = 1;

function validateFlightBase(flight: Flight, flightIndex: number): ValidationIssue[] {
  const path = ['flights', flightIndex, 'baseThicknessIn'];
  return flight.supportType === 'onGrade'
    ? validateMinimum(flight.baseThicknessIn, MIN_ON_GRADE_BASE_IN, path)
    : [];
}

function validatePierCage({ verticalBarCount, sizeIn, depthFt }: PierParams): ValidationIssue[] {
  if (verticalBarCount === 0) {
    return [];
  }
  return [
    ...validateMinimum(sizeIn, MIN_REINFORCED_PIER_SIZE_IN, ['sizeIn']),
    ...validateMinimum(depthFt, MIN_REINFORCED_PIER_DEPTH_FT, ['depthFt']),
  ];
}

/** Checks the element's `params`. An element with no issue is safe to calculate and draw. */
export function validateElement({ type, params }: JobElement): ValidationIssue[] {
  switch (type) {
    case 'slab':
      return validateSlab(params);
    case 'foundation':
      return validateFoundation(params);
    case 'steps':
      return runStages(
        () => validateRanges(zStepsParams, params),
        () => params.flights.flatMap(validateFlightBase),
      );
    case 'pier':
      return runStages(
        () => validateRanges(zPierParams, params),
        () => validatePierCage(params),
      );
  }
}
