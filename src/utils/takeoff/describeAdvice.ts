import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/createFormatter';
import type { ElementAdvice } from './advice';

export function describeAdvice(advice: ElementAdvice, t: TFunction, formatter: Formatter): string {
  if (advice.code === 'narrowPartWithoutBar') return t('elementEditor.advice.narrowPartWithoutBar');
  const limit = formatter.formatSectionLength(advice.limitIn);
  return t(`elementEditor.advice.${advice.code}`, { limit });
}
