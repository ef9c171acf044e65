import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectUnitSystem } from '../../state/settings/settingsSlice';
import { createFormatter } from '../../utils/i18n/createFormatter';
import { FormatterContext } from '../ui/FormatterContext';

export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const formatter = useMemo(() => createFormatter(t, unitSystem), [t, unitSystem]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
