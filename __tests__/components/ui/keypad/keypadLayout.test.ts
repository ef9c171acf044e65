import { describe, expect, it } from '@jest/globals';
import { getKeypadLayout } from '../../../../src/components/ui/keypad/keypadLayout';
import type { FieldKind } from '../../../../src/utils/units/fieldKind';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';

const COMMON_KEY = /^(\d|clear|delete|hide|next)$/;

/** Lists the keys other than those that every layout has. */
function listSpecificKeys(kind: FieldKind, unitSystem: UnitSystem, widthPt: number): string {
  const layout = getKeypadLayout({ kind, unitSystem, isLastField: false, widthPt });
  const cells = [...layout.digitRows, ...layout.functionColumns].flat();
  return [...layout.fractionRow, ...cells.map((cell) => cell.id)]
    .filter((id) => !COMMON_KEY.test(id))
    .join(' ');
}

describe('getKeypadLayout', () => {
  it.each<[FieldKind, UnitSystem, string]>([
    ['planLength', 'imperial', '⅛ ¼ ⅜ ½ ⅝ ¾ ⅞ . 00 ft in +'],
    ['coordinate', 'imperial', '⅛ ¼ ⅜ ½ ⅝ ¾ ⅞ . sign ft in +'],
    ['planLength', 'metric', '. 00 m cm +'],
    ['sectionLength', 'metric', '. 00 cm mm +'],
    ['count', 'imperial', '00'],
    ['angle', 'imperial', '. sign'],
    ['percent', 'imperial', '. 00'],
  ])('gives a %s in %s units the keys %s', (kind, unitSystem, expectedKeys) => {
    expect(listSpecificKeys(kind, unitSystem, 382)).toBe(expectedKeys);
  });

  it('moves ⅞ out of the fraction row when seven 48 pt targets do not fit', () => {
    expect(listSpecificKeys('planLength', 'imperial', 312)).toBe('⅛ ¼ ⅜ ½ ⅝ ¾ . 00 ft in ⅞ +');
  });
});
