import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { measureText } from '../../utils/drawing/measureText';
import type { SheetContext } from '../../utils/drawing/sheet/sheetOptions';
import { useFormatter } from '../ui/FormatterContext';

export function useSheetContext(): SheetContext & { locale: string } {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const locale = i18n.language;
  return useMemo(() => ({ translate: t, formatter, measureText, locale }), [t, formatter, locale]);
}
