import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubscriptionSummary } from '../../shared/useSubscription';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** The account's current state. Renders nothing while the trial is on offer. */
export function SubscriptionTerms({
  subscription: { status, daysLeft, endDate },
}: {
  subscription: SubscriptionSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'signedOut' || status === 'trialAvailable') return null;

  const values = { count: daysLeft, date: endDate };
  return (
    <Card style={{ padding: 14, gap: 2 }}>
      <Text role="heading" variant="number">
        {t(`paywall.status.${status}.title`, values)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(`paywall.status.${status}.description`, values)}
      </Text>
    </Card>
  );
}
