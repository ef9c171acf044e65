import type { TFunction } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import Diff from 'lucide-react-native/icons/diff';
import Plus from 'lucide-react-native/icons/plus';
import type { IconGlyph } from '../Icon';
import type { ColorName } from '../theme';
import type { KeypadButtonId } from './keypadLayout';

interface KeyStyle {
  fill: ColorName;
  color: ColorName;
  fontSize: number;
}

export interface KeyAppearance extends KeyStyle {
  /** The accessible name. */
  label: string;
  /** The visible text or icon. */
  content: string | IconGlyph;
}

const DIGIT_STYLE: KeyStyle = { fill: 'keypadDigit', color: 'keypadText', fontSize: 26 };
const FRACTION_STYLE: KeyStyle = { fill: 'keypadFunction', color: 'keypadAccent', fontSize: 24 };
const FUNCTION_STYLE: KeyStyle = { fill: 'keypadFunction', color: 'keypadAccent', fontSize: 20 };
const SUBMIT_STYLE: KeyStyle = { fill: 'accent', color: 'onAccent', fontSize: 20 };

export function getKeyAppearance(id: KeypadButtonId, t: TFunction): KeyAppearance {
  switch (id) {
    case 'next':
    case 'ok':
      return { ...SUBMIT_STYLE, label: t(`keypad.${id}`), content: t(`keypad.${id}`) };
    case 'ft':
    case 'in':
    case 'm':
    case 'cm':
    case 'mm':
    case 'clear':
      return { ...FUNCTION_STYLE, label: t(`keypad.${id}`), content: t(`keypad.${id}`) };
    case 'delete':
      return { ...FUNCTION_STYLE, label: t('keypad.delete'), content: Delete };
    case 'hide':
      return { ...FUNCTION_STYLE, label: t('keypad.hide'), content: ChevronDown };
    case '+':
      return { ...FUNCTION_STYLE, label: t('keypad.plus'), content: Plus };
    case 'sign':
      return { ...DIGIT_STYLE, label: t('keypad.sign'), content: Diff };
    case '.':
      return { ...DIGIT_STYLE, label: t('keypad.point'), content: id };
    default:
      return { ...(/\d/.test(id) ? DIGIT_STYLE : FRACTION_STYLE), label: id, content: id };
  }
}
