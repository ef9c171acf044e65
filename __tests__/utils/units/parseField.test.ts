import { describe, expect, it } from '@jest/globals';
import { parseFieldText } from '../../../src/utils/units/parseField';
import type { FieldKind } from '../../../src/utils/units/fieldKind';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';

describe('parseFieldText', () => {
  it.each<[string, FieldKind, UnitSystem, number]>([
    ['12.5', 'planLength', 'imperial', 12.5],
    ['3.81', 'planLength', 'metric', 12.5],
    ['4', 'sectionLength', 'imperial', 4],
    ['127', 'sectionLength', 'metric', 5],
    ['10', 'volume', 'imperial', 10],
    ['7.5', 'percent', 'metric', 7.5],
    ['-90', 'angle', 'imperial', -90],
    ['6', 'count', 'imperial', 6],
  ])('parses %s as a %s in %s units', (text, kind, unitSystem, expectedValue) => {
    expect(parseFieldText(text, kind, unitSystem)).toBe(expectedValue);
  });

  it('converts 8 m³ to cubic yards', () => {
    expect(parseFieldText('8', 'volume', 'metric')).toBeCloseTo(10.4636, 4);
  });

  it.each(['12 + ', '12+', '12.', '12 + .', '12 + 0.', `12' 0.`])(
    'reads the unfinished text "%s" as 12 ft',
    (text) => {
      expect(parseFieldText(text, 'planLength', 'imperial')).toBe(12);
    },
  );

  it('applies a minus sign to both the feet and the inches of a coordinate', () => {
    expect(parseFieldText(`-12' 6"`, 'coordinate', 'imperial')).toBe(-12.5);
  });

  it('applies a minus sign to its own term only', () => {
    expect(parseFieldText('-10 + 2', 'coordinate', 'imperial')).toBe(-8);
  });

  it('reads a lone minus sign as zero', () => {
    expect(parseFieldText('-', 'coordinate', 'imperial')).toBe(0);
  });

  it.each<[string, FieldKind]>([
    ['', 'planLength'],
    ['+', 'planLength'],
    ['-4', 'planLength'],
    ['--4', 'coordinate'],
    ['2.5', 'count'],
    ['-5', 'percent'],
  ])('refuses "%s" as a %s', (text, kind) => {
    expect(parseFieldText(text, kind, 'imperial')).toBeNull();
  });
});
