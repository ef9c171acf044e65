import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnfinishedDrafts } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { Job } from '../../../utils/api/generated/types.gen';
import { createOrderText } from '../../../utils/export/createOrderText';
import { getPourName } from '../../../utils/job/pours';
import { useServices } from '../../shared/ServicesContext';
import { ShareFailureNotice } from '../../shared/ShareFailureNotice';
import { useShareTask } from '../../shared/useShareTask';
import { useSheetContext } from '../../shared/useSheetContext';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface DispatchButtonProps {
  job: Job;
  pourNumber: number;
  /** Set on the first pour, whose button is the screen's main action. */
  isPrimary: boolean;
}

/** Shares the order of one pour as text. It is disabled while an element is unfinished. */
export function DispatchButton({ job, pourNumber, isPrimary }: DispatchButtonProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const context = useSheetContext();
  const drafts = useAppSelector((state) => selectUnfinishedDrafts(state, job.id));
  const { failure, startTask } = useShareTask<number>();
  const [firstDraft] = drafts;

  function shareOrder(): void {
    startTask(pourNumber, async () => share.shareText(createOrderText(job, pourNumber, context)));
  }

  return (
    <Column gap={8}>
      <Button
        variant={isPrimary && !firstDraft ? 'primary' : 'canvas'}
        icon={MessageSquareText}
        label={t('results.dispatch.send')}
        accessibilityLabel={t('results.dispatch.sendPour', {
          name: getPourName(job, pourNumber, t),
        })}
        isDisabled={firstDraft !== undefined}
        onPress={shareOrder}
      />
      {firstDraft && (
        <Text variant="caption" color="rebar" align="center">
          {t('results.dispatch.waiting', { count: drafts.length, name: firstDraft.name })}
        </Text>
      )}
      <ShareFailureNotice failure={failure} />
    </Column>
  );
}
