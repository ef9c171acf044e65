import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable, selectJob } from '../../../state/jobs/jobSelectors';
import { pourChanged } from '../../../state/jobs/jobsSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import { zPourDetails } from '../../../utils/api/generated/zod.gen';
import { WASTE } from '../../../utils/job/forms/fieldRules';
import { getPourDetails, getPourName } from '../../../utils/job/pours';
import type { PourChanges } from '../../../utils/job/updatePourDetails';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import type { RootScreenProps } from '../../navigation/routes';
import { KeypadFormLayout } from '../../shared/form/KeypadFormLayout';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { useLiveNumberForm } from '../../shared/useLiveNumberForm';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { OrderedVolumeBar } from '../../ui/OrderedVolumeBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { InvalidWasteGuard } from './InvalidWasteGuard';
import { PourContents } from './PourContents';
import { PourDateField } from './PourDateField';
import { PourTextField } from './PourTextField';
import { ReadOnlyPour } from './ReadOnlyPour';

interface PourFormProps {
  job: Job;
  pourNumber: number;
  onClose: () => void;
}

function PourForm({ job, pourNumber, onClose }: PourFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatPercent } = useFormatter();
  const details = getPourDetails(job.pours, pourNumber);
  const order = useMemo(() => calculateOrder(job), [job]);
  const pour = order.pours.find((candidate) => candidate.pourNumber === pourNumber);
  const numberForm = useLiveNumberForm({
    fields: [{ path: 'waste', rule: WASTE, value: details.wastePct, isOptional: true }],
    onChange: ({ value }) => changePour({ wastePct: value }),
  });
  const isWasteInvalid = numberForm.getVisibleError('waste') !== undefined;

  function changePour(changes: PourChanges): void {
    dispatch(pourChanged({ jobId: job.id, pourNumber, changes }));
  }

  function handleDone(): void {
    if (isWasteInvalid) numberForm.revealErrors();
    else onClose();
  }

  function renderOrderBar(bottomInset: number): ReactElement | undefined {
    return (
      pour && (
        <OrderedVolumeBar
          orderedYd={pour.orderedYd}
          caption={t('jobEditor.toOrder', {
            trucks: t('common.truckCount', { count: pour.truckCount }),
          })}
          bottomInset={bottomInset}
        />
      )
    );
  }

  return (
    <Screen>
      <ScreenHeader title={getPourName(job, pourNumber, t)} onBack={onClose}>
        <Button variant="text" label={t('common.done')} onPress={handleDone} />
      </ScreenHeader>
      <KeypadFormLayout keypadForm={numberForm} renderFooter={renderOrderBar}>
        <PourTextField
          label={t('pours.name')}
          placeholder={t('pours.nameExample')}
          initialText={details.name}
          schema={zPourDetails.shape.name}
          onChange={(name) => changePour({ name })}
        />
        <PourDateField date={details.date} onChange={(date) => changePour({ date })} />
        <SectionTitle>{t('jobEditor.details.concrete')}</SectionTitle>
        <PourTextField
          label={t('pours.mixNote')}
          placeholder={job.strengthNote || t('jobEditor.details.strengthNoteExample')}
          initialText={details.mixNote ?? ''}
          schema={zPourDetails.shape.mixNote.unwrap()}
          onChange={(mixNote) => changePour({ mixNote: mixNote || null })}
        />
        <NumberFieldRow
          fields={[
            { path: 'waste', label: t('pours.waste'), placeholder: formatPercent(job.wastePct) },
          ]}
        />
        <Text variant="caption" color="textMuted">
          {t('pours.inheritHint')}
        </Text>
        {pour && <PourContents elements={order.elements} pourNumber={pourNumber} />}
      </KeypadFormLayout>
      <InvalidWasteGuard
        isInvalid={isWasteInvalid}
        storedWastePct={details.wastePct ?? job.wastePct}
        onEdit={() => numberForm.focusField('waste')}
      />
    </Screen>
  );
}

export function PourScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Pour'>): ReactElement | null {
  const job = useAppSelector((state) => selectJob(state, params.jobId));
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, params.jobId));
  if (!job) return null;
  const PourView = isEditable ? PourForm : ReadOnlyPour;
  return <PourView job={job} pourNumber={params.pourNumber} onClose={navigation.goBack} />;
}
