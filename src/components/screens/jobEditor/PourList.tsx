import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourName } from '../../../utils/job/pours';
import type { PourOrder } from '../../../utils/takeoff/takeoff';
import { describePourDetails } from '../../shared/describePourDetails';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { QuantityText } from '../../ui/QuantityText';
import { SectionTitle } from '../../ui/SectionTitle';
import { Row } from '../../ui/Stack';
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
        {pours.map(({ pourNumber, orderedYd }) => {
          const name = getPourName(job, pourNumber, t);
          const details =
            describePourDetails(job, pourNumber, i18n.language) || t('pours.addDetails');
          const volume = formatOrderedVolume(orderedYd);
          return (
            <ListRow
              key={pourNumber}
              title={name}
              subtitle={details}
              accessibilityLabel={[name, details, volume.text].join(', ')}
              leading={
                <Text variant="number" color="textMuted">
                  {pourNumber}
                </Text>
              }
              trailing={
                <Row gap={4}>
                  <QuantityText quantity={volume} />
                  <Icon glyph={ChevronRight} color="textMuted" />
                </Row>
              }
              onPress={() => onOpen(pourNumber)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
