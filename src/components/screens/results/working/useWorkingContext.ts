import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkingContext } from '../../../../utils/takeoff/working/working';
import { useFormatter } from '../../../ui/FormatterContext';

export function useWorkingContext(): WorkingContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => ({ t, formatter }), [t, formatter]);
}
