import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrawingContext } from '../../utils/drawing/drawing';
import { measureText } from '../../utils/drawing/measureText';
import { useFormatter } from '../ui/FormatterContext';

export function useSheetContext(): Omit<DrawingContext, 'viewport'> & { locale: string } {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const locale = i18n.language;
  return useMemo(() => ({ translate: t, formatter, measureText, locale }), [t, formatter, locale]);
}
