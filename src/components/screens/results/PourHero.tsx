import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PourOrder } from '../../../utils/takeoff/order/order';
import { describeOrder } from '../../shared/describeOrder';
import { CanvasDivider, CanvasPanel } from '../../ui/CanvasPanel';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { OrderFigures } from './OrderFigures';
import { TruckLoads } from './TruckLoads';

interface PourHeroProps {
  pour: PourOrder;
  truckCapacityYd: number;
  shortLoadYd: number;
  onFigurePress: () => void;
  onWastePress: () => void;
  onSplitChange: (isSplitEvenly: boolean) => void;
  /** Rendered at the bottom. */
  action: ReactNode;
  /** Rendered above `action`, under a divider. */
  children?: ReactNode;
}

/** The concrete order of one pour, with the calculation that leads to it. */
export function PourHero({
  pour,
  truckCapacityYd,
  shortLoadYd,
  onFigurePress,
  onWastePress,
  onSplitChange,
  action,
  children,
}: PourHeroProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isMetric = formatter.unitSystem === 'metric';
  const hasArea = pour.areaSqFt > 0;
  const area = formatter.formatArea(pour.areaSqFt).text;
  const title = t('results.order.title');
  const working = describeOrder(pour, formatter, t);

  return (
    <CanvasPanel>
      <Text role="heading" variant="label" color="canvasMuted">
        {hasArea ? t('results.order.titleWithArea', { title, area }) : title}
      </Text>
      <OrderFigures
        title={title}
        orderedYd={pour.orderedYd}
        truckCount={pour.truckCount}
        onPress={onFigurePress}
      />
      <Touchable
        label={t('results.order.changeWaste', { working })}
        onPress={onWastePress}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          marginTop: -10,
          paddingVertical: 10,
        }}
      >
        <Text variant="caption" color="canvasMuted">
          {working}
        </Text>
        <Icon glyph={Pencil} color="canvasMuted" size={14} />
      </Touchable>
      <Column gap={12}>
        <TruckLoads
          pour={pour}
          truckCapacityYd={truckCapacityYd}
          shortLoadYd={shortLoadYd}
          onSplitChange={onSplitChange}
        />
        {hasArea && (
          <>
            <CanvasDivider />
            <Text color="canvasLine">
              {t(isMetric ? 'results.order.extraDepthMetric' : 'results.order.extraDepth', {
                volume: formatter.formatVolume(pour.extraHalfInchYd).text,
              })}
            </Text>
          </>
        )}
        {children && (
          <>
            <CanvasDivider />
            <Row>{children}</Row>
          </>
        )}
        {action}
      </Column>
    </CanvasPanel>
  );
}
