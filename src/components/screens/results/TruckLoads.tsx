import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { hasShortLoad } from '../../../utils/takeoff/order/loads';
import type { LoadGroup, PourOrder } from '../../../utils/takeoff/order/order';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LoadBars } from './LoadBars';

/** Up to this many equal loads read "10 + 10"; more read "3 × 10". */
const MAX_LISTED_LOAD_COUNT = 2;

const SplitButton = styled(Touchable)`
  justify-content: center;
  margin-top: 2px;
  padding: 6px 12px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;

interface TruckLoadsProps {
  pour: PourOrder;
  truckCapacityYd: number;
  shortLoadYd: number;
  /** Set where no figure above the loads gives the number of trucks. */
  hasTruckCount?: boolean;
  onSplitChange: (isSplitEvenly: boolean) => void;
}

export function TruckLoads({
  pour,
  truckCapacityYd,
  shortLoadYd,
  hasTruckCount,
  onSplitChange,
}: TruckLoadsProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderedVolume, formatTruckCapacity, formatCount } = useFormatter();

  function formatLoads(loads: readonly LoadGroup[]): string {
    return loads
      .flatMap(({ loadYd, truckCount }) => {
        const load = formatTruckCapacity(loadYd).value;
        return truckCount > MAX_LISTED_LOAD_COUNT
          ? t('results.loads.repeated', { truckCount: formatCount(truckCount), load })
          : Array.from({ length: truckCount }, () => load);
      })
      .join(' + ');
  }

  const capacity = formatTruckCapacity(truckCapacityYd);
  const isSingleTruck = pour.truckCount === 1;
  const isShort = hasShortLoad(pour.loads, shortLoadYd);
  const currentLoads = formatLoads(pour.loads);
  const otherLoads = formatLoads(pour.isSplitEvenly ? pour.fullLoads : pour.evenLoads);
  const isSplitOffered = (isShort || pour.isSplitEvenly) && otherLoads !== currentLoads;
  const splitLabel = t(
    pour.isSplitEvenly ? 'results.loads.fillTrucks' : 'results.loads.splitEvenly',
    { loads: otherLoads },
  );

  return (
    <Column gap={8}>
      <LoadBars loads={pour.loads} truckCapacityYd={truckCapacityYd} />
      <Row gap={8}>
        <Icon glyph={Truck} color="canvasMuted" size={16} />
        <Text variant="caption" color="canvasMuted">
          {hasTruckCount && `${t('common.truckCount', { count: pour.truckCount })} · `}
          {isSingleTruck
            ? t('results.loads.single', {
                load: formatOrderedVolume(pour.orderedYd).value,
                capacity: capacity.text,
              })
            : t('results.loads.split', { loads: currentLoads, unit: capacity.unit })}
        </Text>
      </Row>
      {isShort && (
        <Row gap={8}>
          <Icon glyph={TriangleAlert} color="rebar" size={16} />
          <Text variant="captionStrong" color="rebar">
            {t(isSingleTruck ? 'results.loads.short' : 'results.loads.shortLast', {
              limit: formatTruckCapacity(shortLoadYd).text,
            })}
          </Text>
        </Row>
      )}
      {isSplitOffered && (
        <SplitButton label={splitLabel} onPress={() => onSplitChange(!pour.isSplitEvenly)}>
          <Text variant="bodyStrong" color="canvasLine" align="center">
            {splitLabel}
          </Text>
        </SplitButton>
      )}
    </Column>
  );
}
