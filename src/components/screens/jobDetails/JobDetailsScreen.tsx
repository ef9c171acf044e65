import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectInvalidJobInputs } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable, selectJob } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { suggestJobName } from '../../../utils/takeoff/suggestJobName';
import type { JobDetailsField, RootScreenProps } from '../../navigation/routes';
import { KeypadFormLayout } from '../../shared/form/KeypadFormLayout';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { useServices } from '../../shared/ServicesContext';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { JobTextField } from './JobTextField';
import { LocationLink } from './LocationLink';
import { ReadOnlyJobDetails } from './ReadOnlyJobDetails';
import { RebarSection } from './RebarSection';
import { useJobNumberForm } from './useJobNumberForm';

interface JobDetailsFormProps {
  job: Job;
  initialField: JobDetailsField | undefined;
  onClose: () => void;
}

function JobDetailsForm({ job, initialField, onClose }: JobDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const invalidInputs = useAppSelector((state) => selectInvalidJobInputs(state, job.id));
  const numberForm = useJobNumberForm(job, initialField);
  const [firstElement] = job.elements;
  const hasAutomaticName =
    job.name === t('jobs.defaultName') ||
    (firstElement !== undefined && job.name === suggestJobName(job, firstElement, formatter, t));

  function handleDone(): void {
    const [invalidPath] = Object.keys(invalidInputs);
    if (invalidPath === undefined) {
      onClose();
    } else {
      haptics.playCue('error');
      numberForm.focusField(invalidPath);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('jobEditor.details.title')} onBack={onClose}>
        <Button variant="text" label={t('common.done')} onPress={handleDone} />
      </ScreenHeader>
      <KeypadFormLayout keypadForm={numberForm}>
        <JobTextField job={job} fieldName="name" selectTextOnFocus={hasAutomaticName} />
        <JobTextField job={job} fieldName="customerName" autoCapitalize="words" />
        <JobTextField job={job} fieldName="address" autoCapitalize="words" />
        <LocationLink job={job} />
        <SectionTitle>{t('jobEditor.details.concrete')}</SectionTitle>
        <NumberFieldRow
          fields={[
            { path: 'waste', label: t('jobEditor.details.waste') },
            { path: 'truck', label: t('jobEditor.details.truck') },
          ]}
        />
        <JobTextField
          job={job}
          fieldName="strengthNote"
          placeholder={t('jobEditor.details.strengthNoteExample')}
          autoFocus={initialField === 'mix'}
        />
        <RebarSection job={job} onResetFields={numberForm.resetFields} />
        <JobTextField job={job} fieldName="notes" multiline />
      </KeypadFormLayout>
    </Screen>
  );
}

export function JobDetailsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'JobDetails'>): ReactElement | null {
  const job = useAppSelector((state) => selectJob(state, params.jobId));
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, params.jobId));
  if (!job) return null;
  if (!isEditable) return <ReadOnlyJobDetails job={job} onClose={navigation.goBack} />;
  return <JobDetailsForm job={job} initialField={params.field} onClose={navigation.goBack} />;
}
