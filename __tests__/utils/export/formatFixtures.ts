import { measureText } from '../../../src/utils/drawing/measureText';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';

export const { t } = createI18n();

export const AWKWARD_NAMES = [
  'The "big" one',
  'Smith, John',
  'Line one\nLine two',
  '=1+1',
  '%%c',
  '../',
  'Peña',
  'Patio 🚧',
];

export function createExportContext(unitSystem: UnitSystem = 'imperial') {
  return { translate: t, formatter: createFormatter(t, unitSystem), measureText, locale: 'en' };
}
