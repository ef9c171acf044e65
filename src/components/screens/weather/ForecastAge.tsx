import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../shared/useCurrentTimeMs';
import { Text } from '../../ui/Text';
import { describeAge } from './formatForecastTime';

export function ForecastAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  return (
    <Text variant="caption" color="textMuted" align="right" style={{ maxWidth: '38%' }}>
      {describeAge(nowMs - fetchedAtMs, t)}
    </Text>
  );
}
