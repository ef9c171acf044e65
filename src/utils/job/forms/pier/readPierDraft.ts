import type { PierParams } from '../../../api/generated/types.gen';
import { zPierCount } from '../../../api/generated/zod.gen';
import { DEFAULT_PIER_PARAMS } from '../../defaults';
import type { DraftOf } from '../elementDraft';
import { BAR_COUNT, PLAN_LENGTH, SECTION_SIZE, SPACING, type FieldRule } from '../fieldRules';
import { createFormReader, type FormReader } from '../formReader';
import { validateReading, type DraftReading } from '../readDraft';
import type { PierForm } from './pierForm';

const PIER_COUNT: FieldRule = { kind: 'count', range: zPierCount };

function readCage(
  reader: FormReader,
  { isReinforced }: PierForm,
): Pick<PierParams, 'verticalBarCount' | 'tieSpacingIn'> {
  if (!isReinforced) return { verticalBarCount: 0, tieSpacingIn: DEFAULT_PIER_PARAMS.tieSpacingIn };
  return {
    verticalBarCount: reader.readField('verticalBarCount', BAR_COUNT),
    tieSpacingIn: reader.readField('tieSpacingIn', SPACING),
  };
}

export function readPierDraft(draft: DraftOf<'pier'>): DraftReading<PierParams> {
  const { id, name, pourNumber, form } = draft;
  const reader = createFormReader(form);
  const params: PierParams = {
    shape: form.shape,
    pierCount: reader.readField('pierCount', PIER_COUNT),
    depthFt: reader.readField('depthFt', PLAN_LENGTH),
    sizeIn: reader.readField('sizeIn', SECTION_SIZE),
    barSize: form.barSize,
    ...readCage(reader, form),
  };
  return {
    params,
    ...validateReading(
      reader,
      () => ({ id, name, pourNumber, type: 'pier', params }),
      (issuePath) => issuePath.join('.'),
    ),
  };
}
