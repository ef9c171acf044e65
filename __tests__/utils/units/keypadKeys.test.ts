import { describe, expect, it } from '@jest/globals';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import type { FieldKind } from '../../../src/utils/units/fieldKind';
import {
  applyKeypadKey,
  isAppendingKey,
  type KeypadKey,
} from '../../../src/utils/units/keypadKeys';
import { parseFieldText } from '../../../src/utils/units/parseField';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';

/** `keys` is a space-separated sequence, pressed in an empty field. */
function pressKeys(keys: string): string {
  return (keys.split(' ') as KeypadKey[]).reduce(applyKeypadKey, '');
}

function getEcho(keys: string, kind: FieldKind, unitSystem: UnitSystem): string | null {
  const value = parseFieldText(pressKeys(keys), kind, unitSystem);
  const formatter = createFormatter(createI18n().t, unitSystem);
  return value === null ? null : formatter.formatField(value, kind);
}

describe('the echo of a key sequence', () => {
  it.each<[string, FieldKind, UnitSystem, string]>([
    ['1 2 ft 6 ⅜', 'planLength', 'imperial', `12'-6 3/8"`],
    ['1 2 ft 6 in ⅜', 'planLength', 'imperial', `12'-6 3/8"`],
    ['1 2 ft 6 ⅜ in', 'planLength', 'imperial', `12'-6 3/8"`],
    ['1 2 ft ½', 'planLength', 'imperial', `12'-0 1/2"`],
    ['1 2 . 1 0', 'planLength', 'imperial', `12'-1 3/16"`],
    ['3 ½', 'sectionLength', 'imperial', '3 1/2"'],
    ['1 0 ft 4 in + 8 ft 8', 'planLength', 'imperial', `19'-0"`],
    ['1 0 ft 4 +', 'planLength', 'imperial', `10'-4"`],
    ['sign 8 ft 6', 'coordinate', 'imperial', `-8'-6"`],
    ['3 m 5 0 cm', 'planLength', 'metric', '3.5 m'],
    ['1 0 cm', 'sectionLength', 'metric', '100 mm'],
  ])('reads %s as a %s in %s units: %s', (keys, kind, unitSystem, expectedEcho) => {
    expect(getEcho(keys, kind, unitSystem)).toBe(expectedEcho);
  });
});

describe('applyKeypadKey', () => {
  it.each([
    ['separates inches from feet', '1 2 ft 6 ⅜', `12' 6⅜`],
    ['puts a fraction before the inch mark', '6 in ⅜', '6⅜"'],
    ['starts a decimal with a zero', '. 5', '0.5'],
    ['appends two zeros', '1 00', '100'],
    ['ignores a second point', '1 . 5 . 2', '1.52'],
    ['allows a point in each term', '1 . 5 + 2 . 5', '1.5 + 2.5'],
    ['replaces a fraction with a second one', '3 ½ ¾', '3¾'],
    ['ignores a fraction after a decimal', '3 . 5 ½', '3.5'],
    ['ignores a point after a fraction', '3 ½ .', '3½'],
    ['ignores a digit after a fraction', '3 ½ 4', '3½'],
    ['ignores a digit after inches', '3 in 4', '3"'],
    ['ignores a unit before any number', 'ft', ''],
    ['replaces a unit with a second one', '6 ft in', '6"'],
    ['ignores feet after feet and inches', '1 2 ft 6 ft', `12' 6`],
    ['ignores a leading plus', '+', ''],
    ['ignores a second plus', '4 + +', '4 + '],
    ['negates the last term', '4 + 2 sign', '4 + -2'],
    ['removes the sign on a second press', '4 sign sign', '4'],
    ['clears every term', '4 + 2 clear', ''],
    ['deletes nothing from an empty field', 'delete', ''],
  ])('%s', (_behavior, keys, expectedText) => {
    expect(pressKeys(keys)).toBe(expectedText);
  });

  it.each([
    ['1 2', '1'],
    ['1 2 ft', '12'],
    ['1 2 ft 6', `12'`],
    ['1 2 ft 6 ⅜', `12' 6`],
    ['4 +', '4'],
    ['4 + 2', '4 + '],
    ['5 0 cm', '50'],
  ])('deletes only the last key of %s', (keys, expectedText) => {
    expect(pressKeys(`${keys} delete`)).toBe(expectedText);
  });

  it('ignores a key that would pass 48 characters', () => {
    expect(applyKeypadKey('1'.repeat(48), '1')).toHaveLength(48);
  });
});

describe('isAppendingKey', () => {
  it.each(['+', 'delete', 'sign'] as const)('continues a focused value with %s', (key) => {
    expect(isAppendingKey(key)).toBe(true);
  });

  it.each(['7', '.', '½'] as const)('replaces a focused value with %s', (key) => {
    expect(isAppendingKey(key)).toBe(false);
  });
});
