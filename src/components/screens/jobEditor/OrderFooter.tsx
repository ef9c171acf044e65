import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../utils/takeoff/order/order';
import { UnfinishedBadges } from '../../shared/UnfinishedBadges';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { ScreenFooter } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface OrderFooterProps {
  jobId: string;
  order: Order;
  onOpenResults: () => void;
}

export function OrderFooter({ jobId, order, onOpenResults }: OrderFooterProps): ReactElement {
  const { t } = useTranslation();
  const volume = useFormatter().formatOrderedVolume(order.orderedYd);
  const pourCount = order.pours.length;
  const trucks = t('common.truckCount', { count: order.truckCount });
  const summary =
    pourCount > 1
      ? t('jobEditor.poursAndTrucks', { pourCount, trucks })
      : t('jobEditor.toOrder', { trucks });

  return (
    <ScreenFooter>
      <UnfinishedBadges jobId={jobId} />
      <Row isWrapping gap={8}>
        <Column accessible style={{ flexGrow: 1 }}>
          <QuantityText variant="heading" quantity={volume} />
          <Text variant="caption" color="textMuted">
            {pourCount === 0 ? t('jobEditor.noOrder') : summary}
          </Text>
        </Column>
        <Column style={{ flexGrow: 3 }}>
          <Button
            variant="primary"
            label={t('jobEditor.results')}
            trailingIcon={ArrowRight}
            isDisabled={pourCount === 0}
            onPress={onOpenResults}
          />
        </Column>
      </Row>
    </ScreenFooter>
  );
}
