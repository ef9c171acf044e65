import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import type { RootNavigation } from '../../navigation/routes';
import { useSubscription } from '../../shared/useSubscription';
import { Button } from '../../ui/Button';
import { CanvasPanel } from '../../ui/CanvasPanel';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Keys under `settings.plan`, by subscription status. */
const PLAN_TEXT_KEYS = {
  signedOut: { name: 'free', detail: 'freeDetail', action: 'tryPro' },
  trialAvailable: { name: 'free', detail: 'freeDetail', action: 'tryPro' },
  trial: { name: 'trial', detail: 'trialDetail', action: 'subscribe' },
  pro: { name: 'pro', detail: 'proDetail', action: null },
  expired: { name: 'free', detail: 'expiredDetail', action: 'subscribe' },
  trialUsed: { name: 'free', detail: 'trialUsedDetail', action: 'subscribe' },
} as const;

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { status, daysLeft, endDate } = useSubscription();
  const { name, detail, action } = PLAN_TEXT_KEYS[status];

  return (
    <CanvasPanel style={{ gap: 12 }}>
      <Column>
        <Row gap={4}>
          <Column flex={1}>
            <Text variant="label" color="canvasMuted">
              {t('settings.plan.label')}
            </Text>
            <Text role="heading" variant="heading" color="canvasLine">
              {t(`settings.plan.${name}`)}
            </Text>
          </Column>
          <ElementThumbnail element={SAMPLE_ELEMENTS.foundation} size={60} />
        </Row>
        <Text variant="caption" color="canvasMuted">
          {t(`settings.plan.${detail}`, { count: daysLeft, date: endDate })}
        </Text>
      </Column>
      {action && (
        <Button
          variant="primary"
          label={t(`settings.plan.${action}`)}
          onPress={() => navigation.navigate('Paywall', { feature: 'savedJobs' })}
        />
      )}
    </CanvasPanel>
  );
}
