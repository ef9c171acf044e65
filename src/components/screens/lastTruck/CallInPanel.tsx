import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PourOrder } from '../../../utils/takeoff/order/order';
import { describeOrder } from '../../shared/describeOrder';
import { CanvasPanel } from '../../ui/CanvasPanel';
import { useFormatter } from '../../ui/FormatterContext';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LoadBars } from '../results/LoadBars';
import { OrderFigures } from '../results/OrderFigures';

const EMPTY_TRUCK = [{ loadYd: 0, truckCount: 1 }];

interface CallInPanelProps {
  /** Null until every field is valid. */
  order: PourOrder | null;
  /** What to do while `order` is null. */
  prompt: string;
  truckCapacityYd: number;
}

export function CallInPanel({ order, prompt, truckCapacityYd }: CallInPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = t('lastTruck.callIn');

  return (
    <CanvasPanel>
      <Text role="heading" variant="label" color="canvasMuted">
        {title}
      </Text>
      {order ? (
        <OrderFigures title={title} orderedYd={order.orderedYd} truckCount={order.truckCount} />
      ) : (
        <Text aria-hidden variant="hero" color="canvasTrack">
          {formatter.formatOrderedVolume(0).value}
        </Text>
      )}
      <Column gap={10}>
        <Text variant="caption" color="canvasMuted">
          {order ? describeOrder(order, formatter, t) : prompt}
        </Text>
        <LoadBars loads={order?.loads ?? EMPTY_TRUCK} truckCapacityYd={truckCapacityYd} />
      </Column>
    </CanvasPanel>
  );
}
