import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectPendingRead } from '../../../state/describe/describeSelectors';
import { readDismissed } from '../../../state/describe/describeSlice';
import { selectReviewDrafts } from '../../../state/editor/editorSelectors';
import { reviewSelectionChanged } from '../../../state/editor/editorSlice';
import { startReview } from '../../../state/editor/reviewThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import type { RootScreenProps } from '../../navigation/routes';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { useLastDefined } from '../../shared/useLastDefined';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { StatusView } from '../../ui/StatusView';
import { Text } from '../../ui/Text';
import { DraftCard } from './DraftCard';
import { ReviewFooter } from './ReviewFooter';

export function DescribeReviewScreen({
  navigation,
  route: { params },
}: RootScreenProps<'DescribeReview'>): ReactElement | null {
  const { jobId } = params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const read = useLastDefined(
    useAppSelector((state) => selectPendingRead(state, jobId) ?? undefined),
  );
  const reviewDrafts = useLastDefined(useAppSelector((state) => selectReviewDrafts(state, jobId)));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useLayoutEffect(() => {
    dispatch(startReview(jobId, (type) => t(`elementEditor.typeNames.${type}`)));
  }, [dispatch, jobId, read, t]);

  function returnToJob(): void {
    navigation.popTo('JobEditor', { jobId });
  }

  function openEditor(elementId: string): void {
    navigation.navigate('ElementEditor', { elementId, isShortcut: false });
  }

  function discardDrafts(): void {
    dispatch(readDismissed({ jobId }));
    returnToJob();
  }

  if (!job) return null;
  if (!read) {
    return (
      <Screen>
        <ScreenHeader title={t('describeReview.title')} onBack={returnToJob} />
        <ScreenContent hasBottomInset>
          <StatusView
            icon={ClipboardCheck}
            title={t('describeReview.emptyTitle')}
            message={t('describeReview.emptyMessage')}
          >
            <Button variant="primary" label={t('describeReview.backToJob')} onPress={returnToJob} />
          </StatusView>
        </ScreenContent>
      </Screen>
    );
  }
  if (!reviewDrafts) return null;

  return (
    <Screen>
      <ScreenHeader title={t('describeReview.title')} onBack={returnToJob}>
        <Button
          variant="text"
          label={t('describeReview.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </ScreenHeader>
      <ScreenContent>
        <SectionTitle>{t('describeReview.transcript')}</SectionTitle>
        <Card style={{ padding: 14 }}>
          <Text selectable>{read.transcript}</Text>
        </Card>
        <SectionTitle>{t('describeReview.drafts', { count: reviewDrafts.length })}</SectionTitle>
        {reviewDrafts.map((reviewDraft) => {
          const elementId = reviewDraft.draft.id;
          return (
            <DraftCard
              key={elementId}
              job={job}
              reviewDraft={reviewDraft}
              onSelectionChange={(isSelected) =>
                dispatch(reviewSelectionChanged({ jobId, elementId, isSelected }))
              }
              onEdit={() => openEditor(elementId)}
            />
          );
        })}
      </ScreenContent>
      <ReviewFooter
        job={job}
        reviewDrafts={reviewDrafts}
        onEdit={openEditor}
        onAdded={returnToJob}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('describeReview.discardTitle')}
          message={t('describeReview.discardMessage')}
          confirmLabel={t('describeReview.discardConfirm')}
          cancelLabel={t('describeReview.discardCancel')}
          onConfirm={discardDrafts}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
