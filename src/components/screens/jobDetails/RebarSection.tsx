import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { jobInputAccepted } from '../../../state/editor/editorSlice';
import { useAppDispatch } from '../../../state/hooks';
import { jobChanged } from '../../../state/jobs/jobsSlice';
import type { BarSize, Job, RebarGrade } from '../../../utils/api/generated/types.gen';
import { zBarSize } from '../../../utils/api/generated/zod.gen';
import { getDefaultLapIn, IRC_LAPS_IN } from '../../../utils/takeoff/rebar/laps';
import { FieldGroup, NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { getLapPath } from './useJobNumberForm';

const GRADES: readonly RebarGrade[] = [40, 60];
const BAR_SIZES = zBarSize.options;
const IRC_BAR_SIZES = BAR_SIZES.filter((barSize) => barSize in IRC_LAPS_IN);
const COMPACT_WINDOW_WIDTH = 350;

interface RebarSectionProps {
  job: Job;
  onResetFields: (paths: readonly string[]) => void;
}

export function RebarSection({ job, onResetFields }: RebarSectionProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatSectionLength } = useFormatter();
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const { id: jobId, rebarGrade, lapOverridesIn } = job;
  const hasIrcLaps = IRC_BAR_SIZES.every((size) => lapOverridesIn[size] === IRC_LAPS_IN[size]);
  const ircLapsText = IRC_BAR_SIZES.map((size) => formatSectionLength(IRC_LAPS_IN[size] ?? 0));
  const barSizeRows: BarSize[][] = isCompact
    ? [BAR_SIZES.slice(0, 2), BAR_SIZES.slice(2)]
    : [BAR_SIZES];

  function setIrcLaps(isApplied: boolean): void {
    const otherLaps = Object.entries(lapOverridesIn).filter(([size]) => !(size in IRC_LAPS_IN));
    const lapsIn = { ...Object.fromEntries(otherLaps), ...(isApplied && IRC_LAPS_IN) };
    const paths = IRC_BAR_SIZES.map(getLapPath);
    onResetFields(paths);
    dispatch(jobChanged({ jobId, changes: { lapOverridesIn: lapsIn } }));
    paths.forEach((fieldName) => dispatch(jobInputAccepted({ jobId, fieldName })));
  }

  function changeGrade(nextGrade: RebarGrade): void {
    if (hasIrcLaps && nextGrade !== 60) setIrcLaps(false);
    dispatch(jobChanged({ jobId, changes: { rebarGrade: nextGrade } }));
  }

  return (
    <FieldGroup fields={[{ path: 'rebar', label: t('jobEditor.details.rebar') }]}>
      <Column gap={10}>
        <SectionTitle>{t('jobEditor.details.rebar')}</SectionTitle>
        <SegmentedControl
          label={t('jobEditor.details.gradeGroup')}
          options={GRADES.map((grade) => ({
            value: grade,
            label: t('jobEditor.details.grade', { grade }),
          }))}
          value={rebarGrade}
          onChange={changeGrade}
        />
        {barSizeRows.map((barSizes) => (
          <NumberFieldRow
            key={barSizes[0]}
            fields={barSizes.map((barSize) => ({
              path: getLapPath(barSize),
              label: t('jobEditor.details.lap', { barSize }),
              placeholder: formatSectionLength(getDefaultLapIn(barSize, rebarGrade)),
            }))}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('jobEditor.details.lapHint')}
        </Text>
        {rebarGrade === 60 && (
          <CheckRow
            label={t('jobEditor.details.ircLaps')}
            hint={t('jobEditor.details.ircLapsHint', { laps: ircLapsText.join(', ') })}
            isChecked={hasIrcLaps}
            onChange={setIrcLaps}
          />
        )}
      </Column>
    </FieldGroup>
  );
}
