import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourName } from '../../../utils/job/pours';
import type { Order } from '../../../utils/takeoff/order/order';
import { explainJobConcrete } from '../../../utils/takeoff/working/explainConcrete';
import { CanvasDivider, CanvasPanel } from '../../ui/CanvasPanel';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { DispatchButton } from './DispatchButton';
import { OrderFigures } from './OrderFigures';
import { PourDetailsLink } from './PourDetailsLink';
import { TruckLoads } from './TruckLoads';
import { WorkingSheet } from './working/WorkingSheet';

/** Below this scaled width, a full-size volume would truncate the name beside it. */
const COMPACT_WINDOW_WIDTH = 310;

interface PourScheduleProps {
  job: Job;
  order: Order;
  shortLoadYd: number;
  onDetailsPress: (pourNumber: number) => void;
  onFigurePress: (pourNumber: number) => void;
  onSplitChange: (pourNumber: number, isSplitEvenly: boolean) => void;
}

/** The order of a job with several pours: the total, then each pour with its loads. */
export function PourSchedule({
  job,
  order,
  shortLoadYd,
  onDetailsPress,
  onFigurePress,
  onSplitChange,
}: PourScheduleProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isTotalOpen, setIsTotalOpen] = useState(false);
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const title = t('results.order.title');

  return (
    <CanvasPanel style={{ gap: 10 }}>
      <Column style={{ marginBottom: -8 }}>
        <Text role="heading" variant="label" color="canvasMuted">
          {t('pours.total', { title, pourCount: order.pours.length })}
        </Text>
        <OrderFigures
          title={title}
          orderedYd={order.orderedYd}
          truckCount={order.truckCount}
          onPress={() => setIsTotalOpen(true)}
        />
        {isTotalOpen && (
          <WorkingSheet
            working={explainJobConcrete(job, order, { t, formatter })}
            onClose={() => setIsTotalOpen(false)}
          />
        )}
      </Column>
      {order.pours.map((pour, index) => {
        const { pourNumber } = pour;
        const volume = formatter.formatOrderedVolume(pour.orderedYd);
        const trucks = t('common.truckCount', { count: pour.truckCount });
        const name = getPourName(job, pourNumber, t);
        return (
          <Column key={pourNumber} gap={6}>
            <CanvasDivider />
            <Row gap={12}>
              <PourDetailsLink
                job={job}
                pourNumber={pourNumber}
                onPress={() => onDetailsPress(pourNumber)}
              />
              <Touchable
                label={t('pours.showWorking', { name, volume: volume.text, trucks })}
                onPress={() => onFigurePress(pourNumber)}
                style={{ justifyContent: 'center' }}
              >
                <QuantityText
                  variant={isCompact ? 'number' : 'heading'}
                  color="canvasLine"
                  unitColor="canvasMuted"
                  quantity={volume}
                />
              </Touchable>
            </Row>
            <TruckLoads
              hasTruckCount
              pour={pour}
              truckCapacityYd={job.truckCapacityYd}
              shortLoadYd={shortLoadYd}
              onSplitChange={(isSplitEvenly) => onSplitChange(pourNumber, isSplitEvenly)}
            />
            <Column style={{ paddingVertical: 4 }}>
              <DispatchButton job={job} pourNumber={pourNumber} isPrimary={index === 0} />
            </Column>
          </Column>
        );
      })}
    </CanvasPanel>
  );
}
