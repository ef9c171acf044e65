import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { QUARTERS_PER_YARD } from '../../../utils/takeoff/order/loads';
import type { PourOrder } from '../../../utils/takeoff/takeoff';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { OrderFigures } from './OrderFigures';
import { TruckLoads } from './TruckLoads';

const Panel = styled.View`
  padding: 16px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

const Rule = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;

interface PourHeroProps {
  title: string;
  pour: PourOrder;
  truckCapacityYd: number;
  shortLoadYd: number;
  onWastePress: () => void;
  onSplitChange: (isSplitEvenly: boolean) => void;
}

/** The concrete order of one pour, with the calculation that leads to it. */
export function PourHero({
  title,
  pour,
  truckCapacityYd,
  shortLoadYd,
  onWastePress,
  onSplitChange,
}: PourHeroProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isMetric = formatter.unitSystem === 'metric';
  const hasArea = pour.areaSqFt > 0;
  const area = formatter.formatArea(pour.areaSqFt).text;
  const working = t(isMetric ? 'results.order.workingMetric' : 'results.order.working', {
    exact: formatter.formatVolume(pour.exactYd).value,
    waste: formatter.formatPercent(pour.wastePct),
    withWaste: formatter.formatVolume(pour.withWasteYd).value,
    step: formatter.formatVolume(1 / QUARTERS_PER_YARD).text,
  });

  return (
    <Panel>
      <Text role="heading" variant="label" color="canvasMuted">
        {hasArea ? t('results.order.titleWithArea', { title, area }) : title}
      </Text>
      <OrderFigures title={title} orderedYd={pour.orderedYd} truckCount={pour.truckCount} />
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
            <Rule />
            <Text color="canvasLine">
              {t(isMetric ? 'results.order.extraDepthMetric' : 'results.order.extraDepth', {
                volume: formatter.formatVolume(pour.extraHalfInchYd).text,
              })}
            </Text>
          </>
        )}
      </Column>
    </Panel>
  );
}
