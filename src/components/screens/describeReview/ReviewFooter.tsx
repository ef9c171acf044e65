import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addSelectedDrafts } from '../../../state/editor/reviewThunks';
import { useAppDispatch } from '../../../state/hooks';
import type { Job } from '../../../utils/api/generated/types.gen';
import { readElementDraft } from '../../../utils/job/forms/readElementDraft';
import type { ReviewDraft } from '../../../utils/job/spoken/reviewDraft';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { useServices } from '../../shared/ServicesContext';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface ReviewFooterProps {
  job: Job;
  reviewDrafts: ReviewDraft[];
  onEdit: (elementId: string) => void;
  onAdded: () => void;
}

/** Offers Add once every selected draft is valid, so that none is left out unnoticed. */
export function ReviewFooter({
  job,
  reviewDrafts,
  onEdit,
  onAdded,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatVolume } = useFormatter();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const requireEditable = useRequireEditable(job.id);
  const [refusal, setRefusal] = useState<{ reviewDrafts: ReviewDraft[]; message: string } | null>(
    null,
  );

  const { count, invalidDraft, exactYd } = useMemo(() => {
    const readings = reviewDrafts
      .filter(({ isSelected }) => isSelected)
      .map(({ draft }) => ({ draft, element: readElementDraft(draft).element }));
    const elements = readings.flatMap(({ element }) => element ?? []);
    return {
      count: readings.length,
      invalidDraft: readings.find(({ element }) => !element)?.draft,
      exactYd: calculateOrder({ ...job, elements }).exactYd,
    };
  }, [job, reviewDrafts]);

  function addDrafts(): void {
    const result = dispatch(addSelectedDrafts(job.id));
    if (result.status === 'added') onAdded();
    if (result.status !== 'overLimit') return;
    haptics.playCue('limit');
    const { code, limit } = result.issue;
    const message = t(`describeReview.limits.${code}`, { limit: formatCount(limit) });
    setRefusal({ reviewDrafts, message });
  }

  function getCaption(): string {
    if (invalidDraft) return t('describeReview.fixOrUncheck', { name: invalidDraft.name });
    if (count === 0) return t('describeReview.noneSelected');
    return t('describeReview.total', { volume: formatVolume(exactYd).text });
  }

  return (
    <ScreenFooter>
      {refusal?.reviewDrafts === reviewDrafts ? (
        <Banner tone="error" message={refusal.message} />
      ) : (
        <Text role="status" variant="caption" color="textMuted" align="center" numberOfLines={2}>
          {getCaption()}
        </Text>
      )}
      {invalidDraft ? (
        <Button
          variant="primary"
          label={t('describeReview.fix')}
          onPress={() => onEdit(invalidDraft.id)}
        />
      ) : (
        <Button
          variant="primary"
          label={count === 0 ? t('describeReview.addNone') : t('describeReview.add', { count })}
          isDisabled={count === 0}
          onPress={() => requireEditable(addDrafts)}
        />
      )}
    </ScreenFooter>
  );
}
