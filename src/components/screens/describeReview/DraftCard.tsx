import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { readElementDraft } from '../../../utils/job/forms/readElementDraft';
import { listDraftNotices } from '../../../utils/job/spoken/listDraftNotices';
import { listDraftValues } from '../../../utils/job/spoken/listDraftValues';
import type { ReviewDraft } from '../../../utils/job/spoken/reviewDraft';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { AdviceList } from '../elementEditor/AdviceList';
import { drawDraft } from './drawDraft';
import { FixList } from './FixList';
import { ValueGrid } from './ValueGrid';

const DRAWING_HEIGHT = 180;

interface DraftCardProps {
  job: Job;
  reviewDraft: ReviewDraft;
  onSelectionChange: (isSelected: boolean) => void;
  onEdit: () => void;
}

export function DraftCard({
  job,
  reviewDraft,
  onSelectionChange,
  onEdit,
}: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const { draft, isSelected } = reviewDraft;
  const { name } = draft;
  const reading = useMemo(() => readElementDraft(draft), [draft]);
  const { element } = reading;
  const values = listDraftValues(reviewDraft, reading);
  const exactYd = useMemo(
    () => element && calculateOrder({ ...job, elements: [element] }).exactYd,
    [job, element],
  );
  const createDrawing = useCallback(
    (context: DrawingContext) => drawDraft(draft, context),
    [draft],
  );

  return (
    <Card role="group" aria-label={name}>
      <Row gap={8} style={{ paddingHorizontal: 14, paddingVertical: 4 }}>
        <Column flex={1}>
          <CheckRow label={name} isChecked={isSelected} onChange={onSelectionChange} />
        </Column>
        {exactYd === null ? (
          <Badge tone="error" label={t('describeReview.needsFix')} />
        ) : (
          <QuantityText quantity={formatVolume(exactYd)} />
        )}
      </Row>
      <Column gap={10} style={{ paddingHorizontal: 8, paddingBottom: 10 }}>
        <DrawingCanvas
          height={DRAWING_HEIGHT}
          accessibilityLabel={t('describeReview.drawing', { name })}
          createDrawing={createDrawing}
        />
        <FixList draft={draft} state={reading} onPress={onEdit} />
        {listDraftNotices(reviewDraft, values).map((notice) => (
          <Banner
            key={notice.code}
            tone="warning"
            message={
              notice.code === 'barSizeReplaced'
                ? t('describeReview.notices.barSizeReplaced', notice)
                : t('describeReview.notices.boltsOmitted')
            }
          />
        ))}
        <ValueGrid draft={draft} values={values} />
        <AdviceList element={element} />
      </Column>
      <Divider />
      <Button
        variant="text"
        icon={Pencil}
        label={t('describeReview.edit')}
        accessibilityLabel={t('describeReview.editName', { name })}
        onPress={onEdit}
      />
    </Card>
  );
}
