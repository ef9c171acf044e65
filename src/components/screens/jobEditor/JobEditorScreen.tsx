import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnfinishedDrafts } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import { hasPourControls } from '../../../utils/job/pours';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import type { RootScreenProps } from '../../navigation/routes';
import { ElementShortcuts } from '../../shared/ElementShortcuts';
import { ReadOnlyNotice } from '../../shared/ReadOnlyNotice';
import { UndoSnackbar } from '../../shared/UndoSnackbar';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { useStartElement } from '../../shared/useStartElement';
import { useVisibleJob } from '../../shared/useVisibleJob';
import { WeatherCredit } from '../../shared/WeatherCredit';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { useTextScale } from '../../ui/useTextScale';
import { DescribeButton } from './DescribeButton';
import { ElementList } from './ElementList';
import { JobSummaryCard } from './JobSummaryCard';
import { LimitNotice } from './LimitNotice';
import { OrderFooter } from './OrderFooter';
import { PourList } from './PourList';
import { SaveStatus } from './SaveStatus';
import { useJobLimits } from './useJobLimits';

/** Two buttons share a row if each gets this width at 100% text. */
const MIN_BUTTON_WIDTH_PT = 156;

export function JobEditorScreen({
  navigation,
  route,
}: RootScreenProps<'JobEditor'>): ReactElement | null {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const job = useVisibleJob(jobId);
  const unfinishedCount = useAppSelector((state) => selectUnfinishedDrafts(state, jobId).length);
  const order = useMemo(() => job && calculateOrder(job), [job]);
  const startElement = useStartElement();
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, jobId));
  const requireEditable = useRequireEditable(jobId);
  const limits = useJobLimits(jobId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const buttonCellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH_PT * useTextScale() };

  if (!job || !order) return null;

  function addElement(type: JobElement['type']): void {
    setIsPickerOpen(false);
    requireEditable(() => startElement({ jobId, type, isShortcut: false }));
  }

  return (
    <Screen>
      <ScreenHeader title={job.name} onBack={navigation.goBack}>
        <SaveStatus jobId={jobId} />
      </ScreenHeader>
      <ScreenContent>
        <ReadOnlyNotice jobId={jobId} />
        <JobSummaryCard
          job={job}
          onOpen={(field) => navigation.navigate('JobDetails', { jobId, field })}
        />
        {job.elements.length + unfinishedCount === 0 ? (
          <>
            <StatusView title={t('jobEditor.emptyTitle')} message={t('jobEditor.emptyMessage')} />
            <ElementShortcuts onSelect={addElement} />
            <DescribeButton jobId={jobId} checkAddition={limits.checkAddition} />
          </>
        ) : (
          <>
            <SectionTitle>{t('jobEditor.elements')}</SectionTitle>
            <ElementList job={job} order={order} checkAddition={limits.checkAddition} />
            <Row gap={10} isWrapping>
              <Column style={buttonCellStyle}>
                <Button
                  icon={isEditable ? Plus : Lock}
                  label={t('jobEditor.addElement')}
                  onPress={() => requireEditable(() => setIsPickerOpen(limits.checkAddition()))}
                />
              </Column>
              <Column style={buttonCellStyle}>
                <DescribeButton jobId={jobId} checkAddition={limits.checkAddition} />
              </Column>
            </Row>
            {hasPourControls(job) && (
              <PourList
                job={job}
                pours={order.pours}
                onOpen={(pourNumber) => navigation.navigate('Pour', { jobId, pourNumber })}
              />
            )}
          </>
        )}
        {job.lat !== null && <WeatherCredit />}
      </ScreenContent>
      {limits.message && <LimitNotice message={limits.message} onDismiss={limits.clearMessage} />}
      <UndoSnackbar />
      <OrderFooter
        jobId={jobId}
        order={order}
        onOpenResults={() => navigation.navigate('Results', { jobId })}
      />
      {isPickerOpen && (
        <Sheet title={t('jobEditor.addElement')} onClose={() => setIsPickerOpen(false)}>
          <ElementShortcuts onSelect={addElement} />
        </Sheet>
      )}
    </Screen>
  );
}
