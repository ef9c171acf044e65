import { describe, expect, it } from '@jest/globals';
import { type LengthUnit, parseLengthInches } from '../../../src/utils/units/parseLength';
import lengthCases from '../../fixtures/lengthCases.json';

describe('parseLengthInches', () => {
  it.each(lengthCases.parse)(
    'parses $text in $defaultUnit as $expectedInches',
    ({ text, defaultUnit, expectedInches }) => {
      expect(parseLengthInches(text, defaultUnit as LengthUnit)).toBe(expectedInches);
    },
  );

  it.each([
    [`12' - 6 1/2"`, 150.5],
    [`12'–6"`, 150],
    ['12 6 1/2', 150.5],
    ['12-6"', 150],
    ['12 1/2"', 12.5],
    ['12 1⁄2', 150],
    [`12½'`, 150],
    [`1,000' 6"`, 12_006],
    ['12 ft .5 in', 144.5],
    ['3.81 metres', 150],
    ['3 m 81 cm', 150],
    ['3m81', 150],
    ['3 m 810 mm', 150],
    ['3,810 mm', 150],
    [`1' + 127 mm`, 17],
  ])('parses the spelling %s as %d in', (text, expectedInches) => {
    expect(parseLengthInches(text, 'ft')).toBe(expectedInches);
  });

  it.each(['12 +', '+ 12', '1.2.3', '6" 2', '6½" ½', `12' 12"`, `12' 6 cm`, '3 m 100', '0/0', `'`])(
    'refuses %s',
    (text) => {
      expect(parseLengthInches(text, 'ft')).toBeNull();
    },
  );

  it('adds terms without floating-point error', () => {
    expect(parseLengthInches('0.1 + 0.2', 'in')).toBe(0.3);
  });

  it('refuses a well-formed sum of more than 100 characters', () => {
    expect(parseLengthInches(`${'1+'.repeat(50)}1`, 'in')).toBeNull();
  });
});
