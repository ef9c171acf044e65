import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourName } from '../../../utils/job/pours';
import { describePourDetails } from '../../shared/describePourDetails';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PourDetailsLinkProps {
  job: Job;
  pourNumber: number;
  onPress: () => void;
}

/** A pour's name, date and mix on the canvas color. It grows to fill its row. */
export function PourDetailsLink({ job, pourNumber, onPress }: PourDetailsLinkProps): ReactElement {
  const { t, i18n } = useTranslation();
  const name = getPourName(job, pourNumber, t);
  const details = describePourDetails(job, pourNumber, i18n.language) || t('pours.addDetails');

  return (
    <Touchable
      label={t('pours.edit', { name, details })}
      onPress={onPress}
      style={{ flex: 1, justifyContent: 'center' }}
    >
      <Row gap={6}>
        <Text variant="title" color="canvasLine" numberOfLines={2}>
          {name}
        </Text>
        <Icon glyph={Pencil} color="canvasMuted" size={14} />
      </Row>
      <Text variant="caption" color="canvasMuted" numberOfLines={3}>
        {details}
      </Text>
    </Touchable>
  );
}
