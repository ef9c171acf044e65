import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from './useCurrentTimeMs';

/** Today's date as printed on a document: "Oct 6, 2027". */
export function useDateText(): string {
  const { i18n } = useTranslation();
  return new Date(useCurrentTimeMs()).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
