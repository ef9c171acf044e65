import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '../../../utils/api/generated/types.gen';
import { createFileName } from '../../../utils/export/createFileName';
import { ShareFailureNotice } from '../../shared/ShareFailureNotice';
import { useShareImage } from '../../shared/useShareImage';
import { useShareTask } from '../../shared/useShareTask';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { SummaryCard } from './SummaryCard';

const CARD_WIDTH_PX = 1080;

export function SummaryCardSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const shareImage = useShareImage();
  const cardRef = useRef<View>(null);
  const { activeKey, failure, startTask } = useShareTask<'card'>();
  const fileName = createFileName(job.name, t('share.card.fileName'));

  const footer = (
    <>
      <ShareFailureNotice failure={failure} />
      <Button
        variant="primary"
        icon={Share}
        label={t('share.card.share')}
        isBusy={activeKey !== null}
        onPress={() => startTask('card', () => shareImage(cardRef, fileName, CARD_WIDTH_PX))}
      />
    </>
  );

  return (
    <Sheet title={t('share.card.title')} footer={footer} onClose={onClose}>
      <Card>
        <View ref={cardRef} collapsable={false}>
          <SummaryCard job={job} />
        </View>
      </Card>
    </Sheet>
  );
}
