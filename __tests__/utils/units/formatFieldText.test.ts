import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { formatFieldText } from '../../../src/utils/units/formatFieldText';
import { convertNmToFeet, convertNmToInches } from '../../../src/utils/units/nanometers';
import { parseFieldText } from '../../../src/utils/units/parseField';
import type { FieldKind } from '../../../src/utils/units/fieldKind';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MAX_LENGTH_NM = 304_800_000_000;
const NM_PER_SIXTEENTH = 1_587_500;

const anyUnitSystem = fc.constantFrom('imperial', 'metric');
const anyLengthNm = fc.oneof(
  fc.integer({ min: 0, max: MAX_LENGTH_NM }),
  fc.nat(192_000).map((sixteenthCount) => sixteenthCount * NM_PER_SIXTEENTH),
);

describe('formatFieldText', () => {
  it.each<[number, FieldKind, UnitSystem, string]>([
    [30, 'planLength', 'imperial', `30'`],
    [12.53125, 'planLength', 'imperial', `12' 6⅜"`],
    [12.1, 'planLength', 'imperial', `12' 1.2"`],
    [-0.5, 'coordinate', 'imperial', '-6"'],
    [30, 'planLength', 'metric', '9.144 m'],
    [18, 'sectionLength', 'imperial', '18"'],
    [4, 'sectionLength', 'metric', '101.6 mm'],
    [10, 'volume', 'metric', '7.645549'],
    [100, 'count', 'imperial', '100'],
  ])('formats %d as a %s in %s units', (value, kind, unitSystem, expectedText) => {
    expect(formatFieldText(value, kind, unitSystem)).toBe(expectedText);
  });

  it('produces a coordinate that parses back exactly, even after switching units', () => {
    const anySignedNm = fc.oneof(
      anyLengthNm,
      anyLengthNm.map((lengthNm) => 0 - lengthNm),
    );
    fc.assert(
      fc.property(anySignedNm, anyUnitSystem, anyUnitSystem, (lengthNm, source, target) => {
        const lengthFt = convertNmToFeet(lengthNm);
        const text = formatFieldText(lengthFt, 'coordinate', source);
        expect(parseFieldText(text, 'coordinate', target)).toBe(lengthFt);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('produces a section length that parses back exactly, even after switching units', () => {
    fc.assert(
      fc.property(anyLengthNm, anyUnitSystem, anyUnitSystem, (lengthNm, source, target) => {
        const lengthIn = convertNmToInches(lengthNm);
        const text = formatFieldText(lengthIn, 'sectionLength', source);
        expect(parseFieldText(text, 'sectionLength', target)).toBe(lengthIn);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
