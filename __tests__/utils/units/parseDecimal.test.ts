import { describe, expect, it } from '@jest/globals';
import { parseDecimal } from '../../../src/utils/units/parseDecimal';

describe('parseDecimal', () => {
  it.each([
    [' 7.5 ', 7.5],
    ['.5', 0.5],
    ['7.', 7],
    ['4,5', 4.5],
    ['0,125', 0.125],
    ['1,200.5', 1200.5],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', '.', '-1', '1e3', '0x10', '1,2,3', 'Infinity'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('refuses digits that would overflow to Infinity', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});
