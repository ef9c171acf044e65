import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { formatFeetInches } from '../../../src/utils/units/formatLength';
import { parseLengthInches } from '../../../src/utils/units/parseLength';
import lengthCases from '../../fixtures/lengthCases.json';

describe('formatFeetInches', () => {
  it.each(lengthCases.format)('formats $inches in as $expectedText', ({ inches, expectedText }) => {
    expect(formatFeetInches(inches)).toBe(expectedText);
  });

  it('carries 11.99 in to one foot', () => {
    expect(formatFeetInches(11.99)).toBe(`1'-0"`);
  });

  it('puts a minus sign before a negative length', () => {
    expect(formatFeetInches(-150)).toBe(`-12'-6"`);
  });

  it('drops the sign of a length that rounds to zero', () => {
    expect(formatFeetInches(-0.001)).toBe('0"');
  });

  it('produces text that parses back, for any sixteenth up to 1,000 ft', () => {
    fc.assert(
      fc.property(fc.nat(192_000), (sixteenthCount) => {
        const lengthIn = sixteenthCount / 16;
        expect(parseLengthInches(formatFeetInches(lengthIn), 'ft')).toBe(lengthIn);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
