import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from '../../../utils/platform/services';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { formatDuration } from './formatDuration';

interface DescriptionCardProps {
  label: string;
  text: string;
  /** Shown instead of `text`. */
  recording?: Recording | null;
}

export function DescriptionCard({ label, text, recording }: DescriptionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: 4, padding: 14 }}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text numberOfLines={6}>
        {recording
          ? t('describe.recordingSummary', { duration: formatDuration(recording.durationMs) })
          : text}
      </Text>
    </Card>
  );
}
