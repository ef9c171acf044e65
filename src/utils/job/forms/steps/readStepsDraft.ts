import type { Flight, StepsParams } from '../../../api/generated/types.gen';
import { zRiserCount } from '../../../api/generated/zod.gen';
import type { DraftOf } from '../elementDraft';
import {
  OPTIONAL_SECTION_SIZE,
  PLAN_LENGTH,
  PLAN_OFFSET,
  SECTION_SIZE,
  type FieldRule,
} from '../fieldRules';
import { createFormReader, type FormReader } from '../formReader';
import { validateReading, type DraftReading } from '../readDraft';
import { getFlightFieldPath, type FlightForm } from './stepsForm';

const RISER_COUNT: FieldRule = { kind: 'count', range: zRiserCount };

/** The fields are read in the order that the Next key visits them. */
function readFlight(reader: FormReader, { supportType }: FlightForm, flightIndex: number): Flight {
  const getPath = (key: keyof Flight): string => getFlightFieldPath(flightIndex, key);
  return {
    widthFt: reader.readField(getPath('widthFt'), PLAN_LENGTH),
    riserCount: reader.readField(getPath('riserCount'), RISER_COUNT),
    landingLengthFt: reader.readOptionalField(getPath('landingLengthFt'), PLAN_OFFSET) ?? 0,
    riserHeightIn: reader.readField(getPath('riserHeightIn'), SECTION_SIZE),
    treadDepthIn: reader.readField(getPath('treadDepthIn'), SECTION_SIZE),
    baseThicknessIn:
      reader.readOptionalField(getPath('baseThicknessIn'), OPTIONAL_SECTION_SIZE) ?? 0,
    supportType,
  };
}

export function readStepsDraft(draft: DraftOf<'steps'>): DraftReading<StepsParams> {
  const { id, name, pourNumber, form } = draft;
  const reader = createFormReader(form);
  const params = {
    flights: form.flights.map((flight, index) => readFlight(reader, flight, index)),
  };
  return {
    params,
    ...validateReading(
      reader,
      () => ({ id, name, pourNumber, type: 'steps', params }),
      (issuePath) => issuePath.join('.'),
    ),
  };
}
