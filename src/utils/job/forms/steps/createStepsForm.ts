import type { StepsParams } from '../../../api/generated/types.gen';
import type { UnitSystem } from '../../../units/unitSystem';
import { DEFAULT_FLIGHT } from '../../defaults';
import { getNominalSizeIn } from '../fieldInput';
import type { FlightForm, StepsForm } from './stepsForm';

export function createEmptyFlightForm(unitSystem: UnitSystem): FlightForm {
  return {
    widthFt: null,
    riserCount: null,
    riserHeightIn: getNominalSizeIn(DEFAULT_FLIGHT.riserHeightIn, unitSystem),
    treadDepthIn: getNominalSizeIn(DEFAULT_FLIGHT.treadDepthIn, unitSystem),
    landingLengthFt: null,
    baseThicknessIn: getNominalSizeIn(DEFAULT_FLIGHT.baseThicknessIn, unitSystem),
    supportType: DEFAULT_FLIGHT.supportType,
  };
}

export function createEmptyStepsForm(unitSystem: UnitSystem): StepsForm {
  return { flights: [createEmptyFlightForm(unitSystem)] };
}

export function createStepsForm({ flights }: StepsParams): StepsForm {
  return {
    flights: flights.map((flight) => ({
      ...flight,
      landingLengthFt: flight.landingLengthFt || null,
      baseThicknessIn: flight.baseThicknessIn || null,
    })),
  };
}

/** The new flight repeats the last one's sizes, without its riser count and landing. */
export function appendFlight({ flights }: StepsForm): StepsForm {
  const addedFlights = flights
    .slice(-1)
    .map((flight) => ({ ...flight, riserCount: null, landingLengthFt: null }));
  return { flights: [...flights, ...addedFlights] };
}
