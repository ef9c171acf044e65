import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectInvalidJobInputs } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { JobDetailsField } from '../../navigation/routes';
import { Badge } from '../../ui/Badge';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { LocationRow } from './LocationRow';

const COMPACT_WINDOW_WIDTH = 340;

interface JobSummaryCardProps {
  job: Job;
  onOpen: (field?: JobDetailsField) => void;
}

export function JobSummaryCard({ job, onOpen }: JobSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const invalidInputs = useAppSelector((state) => selectInvalidJobInputs(state, job.id));
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const invalidCount = Object.keys(invalidInputs).length;
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const cells: { field: JobDetailsField; value: string; unit?: string }[] = [
    { field: 'waste', value: formatter.formatPercent(job.wastePct) },
    { field: 'truck', ...formatter.formatTruckCapacity(job.truckCapacityYd) },
    { field: 'rebar', value: t('jobEditor.shortGrade', { grade: job.rebarGrade }) },
    { field: 'mix', value: job.strengthNote },
  ];
  const contact = [job.customerName, job.address].filter(Boolean).join(' · ');

  return (
    <ListCard>
      <LocationRow job={job} isCompact={isCompact} />
      <ListRow
        title={t('jobEditor.details.title')}
        subtitle={contact || t('jobEditor.detailsHint')}
        leading={<Icon glyph={ClipboardList} color="textMuted" />}
        trailing={<Icon glyph={ChevronRight} color="textMuted" />}
        onPress={() => onOpen()}
      >
        {invalidCount > 0 && (
          <Badge tone="error" label={t('jobEditor.invalidCount', { count: invalidCount })} />
        )}
      </ListRow>
      <Row isWrapping style={{ paddingHorizontal: 8, paddingVertical: 4 }}>
        {cells.map(({ field, value, unit }) => {
          const caption = t(`jobEditor.summary.${field}`);
          const valueText = value || t(isEditable ? 'jobEditor.addMix' : 'common.none');
          return (
            <Touchable
              key={field}
              label={`${caption}, ${unit ? `${valueText} ${unit}` : valueText}`}
              onPress={() => onOpen(field)}
              style={{ width: isCompact ? '50%' : '25%', padding: 6, paddingRight: 0, gap: 2 }}
            >
              <Text variant="label" color="textMuted">
                {caption}
              </Text>
              <Text
                variant="button"
                color={value || !isEditable ? 'text' : 'accentText'}
                numberOfLines={1}
              >
                {valueText}
                {unit && <Text variant="captionStrong" color="textMuted">{` ${unit}`}</Text>}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ListCard>
  );
}
