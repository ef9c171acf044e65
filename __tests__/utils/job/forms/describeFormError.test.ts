import { expect, it } from '@jest/globals';
import { zSlabThicknessIn } from '../../../../src/utils/api/generated/zod.gen';
import { createFormatter } from '../../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../../src/utils/i18n/createI18n';
import { describeFormError } from '../../../../src/utils/job/forms/describeFormError';
import { PLAN_LENGTH, type FieldRule } from '../../../../src/utils/job/forms/fieldRules';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';

const { t } = createI18n();
const THICKNESS: FieldRule = { kind: 'sectionLength', range: zSlabThicknessIn };

function describeRangeError(rule: FieldRule, unitSystem: UnitSystem) {
  const error = { code: 'belowRange' } as const;
  return describeFormError({ error, name: 'Size', rule }, t, createFormatter(t, unitSystem));
}

it('names both limits of a closed range', () => {
  expect(describeRangeError(THICKNESS, 'imperial')).toBe('Size: enter 2" to 24".');
});

it('rounds metric limits into the range', () => {
  expect(describeRangeError(THICKNESS, 'metric')).toBe('Size: enter 51 mm to 609 mm.');
});

it('does not offer 0 where 0 is refused', () => {
  expect(describeRangeError(PLAN_LENGTH, 'imperial')).toMatch(/more than 0, up to 1,?000'/);
});
