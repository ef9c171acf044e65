import type { SpokenFlight, SpokenSteps } from '../../api/generated/types.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { createEmptyFlightForm } from '../forms/steps/createStepsForm';
import { getFlightFieldPath, type FlightForm, type StepsForm } from '../forms/steps/stepsForm';
import type { ResolveValue } from './assumedValues';
import { convertToFeet, convertToInches } from './spokenValues';

const UNSAID_FLIGHT: SpokenFlight = {
  width: null,
  riserCount: null,
  riserHeight: null,
  treadDepth: null,
  landingLength: null,
  baseThickness: null,
  supportType: null,
};

export function convertSteps(
  steps: SpokenSteps,
  unitSystem: UnitSystem,
  resolveValue: ResolveValue,
): StepsForm {
  const empty = createEmptyFlightForm(unitSystem);

  function convertFlight(flight: SpokenFlight, flightIndex: number): FlightForm {
    const resolveField = <Key extends keyof FlightForm>(
      key: Key,
      spokenValue: FlightForm[Key] | null,
    ): FlightForm[Key] =>
      resolveValue(getFlightFieldPath(flightIndex, key), spokenValue, empty[key]);
    return {
      widthFt: convertToFeet(flight.width),
      riserCount: flight.riserCount,
      landingLengthFt: convertToFeet(flight.landingLength),
      riserHeightIn: resolveField('riserHeightIn', convertToInches(flight.riserHeight)),
      treadDepthIn: resolveField('treadDepthIn', convertToInches(flight.treadDepth)),
      baseThicknessIn: resolveField('baseThicknessIn', convertToInches(flight.baseThickness)),
      supportType: resolveField('supportType', flight.supportType),
    };
  }

  const flights = steps.flights.length > 0 ? steps.flights : [UNSAID_FLIGHT];
  return { flights: flights.map(convertFlight) };
}
