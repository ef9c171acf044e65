import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { zBarSize } from '../../../utils/api/generated/zod.gen';
import { getDefaultLapIn } from '../../../utils/takeoff/rebar/laps';
import { ReadOnlyFields } from '../../shared/ReadOnlyFields';
import { ReadOnlyNotice } from '../../shared/ReadOnlyNotice';
import { useFormatter } from '../../ui/FormatterContext';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { LocationLink } from './LocationLink';

const TEXT_FIELD_NAMES = ['name', 'customerName', 'address', 'notes'] as const;

export function ReadOnlyJobDetails({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatSectionLength, formatTruckCapacity } = useFormatter();
  const textFields = TEXT_FIELD_NAMES.map((fieldName) => ({
    label: t(`jobEditor.details.${fieldName}`),
    value: job[fieldName],
  }));
  const concreteFields = [
    { label: t('jobEditor.details.waste'), value: formatPercent(job.wastePct) },
    { label: t('jobEditor.details.truck'), value: formatTruckCapacity(job.truckCapacityYd).text },
    { label: t('jobEditor.details.strengthNote'), value: job.strengthNote },
  ];
  const rebarFields = [
    {
      label: t('jobEditor.details.gradeGroup'),
      value: t('jobEditor.details.grade', { grade: job.rebarGrade }),
    },
    ...zBarSize.options.map((barSize) => ({
      label: t('jobEditor.details.lap', { barSize }),
      value: formatSectionLength(
        job.lapOverridesIn[barSize] ?? getDefaultLapIn(barSize, job.rebarGrade),
      ),
    })),
  ];

  return (
    <Screen>
      <ScreenHeader title={t('jobEditor.details.title')} onBack={onClose} />
      <ScreenContent hasBottomInset>
        <ReadOnlyNotice jobId={job.id} />
        <ReadOnlyFields fields={textFields} />
        <LocationLink job={job} />
        <SectionTitle>{t('jobEditor.details.concrete')}</SectionTitle>
        <ReadOnlyFields fields={concreteFields} />
        <SectionTitle>{t('jobEditor.details.rebar')}</SectionTitle>
        <ReadOnlyFields fields={rebarFields} />
      </ScreenContent>
    </Screen>
  );
}
