import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourName } from '../../../utils/job/pours';
import type { PourOrder } from '../../../utils/takeoff/order/order';
import { describePourDetails } from '../../shared/describePourDetails';
import { TakeoffRow } from '../../shared/TakeoffRow';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

interface PourListProps {
  job: Job;
  pours: readonly PourOrder[];
  onOpen: (pourNumber: number) => void;
}

export function PourList({ job, pours, onOpen }: PourListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatOrderedVolume } = useFormatter();

  return (
    <>
      <SectionTitle>{t('pours.title')}</SectionTitle>
      <ListCard>
        {pours.map(({ pourNumber, orderedYd }) => (
          <TakeoffRow
            key={pourNumber}
            title={getPourName(job, pourNumber, t)}
            subtitle={describePourDetails(job, pourNumber, i18n.language) || t('pours.addDetails')}
            thumbnail={
              <Text variant="number" color="textMuted">
                {pourNumber}
              </Text>
            }
            volume={formatOrderedVolume(orderedYd)}
            onPress={() => onOpen(pourNumber)}
          />
        ))}
      </ListCard>
    </>
  );
}
