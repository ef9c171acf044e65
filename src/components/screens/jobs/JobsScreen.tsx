import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectDraftJobWithContent } from '../../../state/jobs/jobSelectors';
import { startJob } from '../../../state/jobs/jobThunks';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import { EmptyPlan } from '../../drawing/EmptyPlan';
import type { RootNavigation } from '../../navigation/routes';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { ElementShortcuts } from '../../shared/ElementShortcuts';
import { useServices } from '../../shared/ServicesContext';
import { UndoSnackbar } from '../../shared/UndoSnackbar';
import { useStartElement } from '../../shared/useStartElement';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Logo } from '../../ui/Logo';
import { Screen, ScreenContent } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useTextScale } from '../../ui/useTextScale';
import { JobRow } from './JobRow';

type StartTarget = JobElement['type'] | 'jobEditor';

/** The height that the empty state's other parts take at the default text size. */
const EMPTY_STATE_FIXED_HEIGHT = 560;
const MIN_PLAN_HEIGHT = 120;
const MAX_PLAN_HEIGHT = 250;

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const startElement = useStartElement();
  const draftJob = useAppSelector(selectDraftJobWithContent);
  const [pendingTarget, setPendingTarget] = useState<StartTarget | null>(null);
  const freeHeight = useWindowDimensions().height - EMPTY_STATE_FIXED_HEIGHT * useTextScale();

  function startTakeoff(target: StartTarget): void {
    const jobId = services.generateId();
    dispatch(startJob(jobId, t('jobs.defaultName')));
    if (target === 'jobEditor') navigation.navigate('JobEditor', { jobId });
    else startElement({ jobId, type: target, isShortcut: true });
  }

  const requestStart = draftJob ? setPendingTarget : startTakeoff;

  return (
    <Screen>
      <TabHeader title={t('jobs.title')} leading={<Logo size={36} />}>
        <Button
          variant="text"
          icon={Truck}
          label={t('lastTruck.title')}
          onPress={() => navigation.navigate('LastTruck')}
        />
      </TabHeader>
      <ScreenContent>
        {draftJob ? (
          <>
            <Card>
              <JobRow
                job={draftJob}
                onPress={() => navigation.navigate('JobEditor', { jobId: draftJob.id })}
              />
            </Card>
            <SectionTitle>{t('jobs.startTakeoff')}</SectionTitle>
          </>
        ) : (
          <>
            <EmptyPlan height={Math.max(MIN_PLAN_HEIGHT, Math.min(freeHeight, MAX_PLAN_HEIGHT))} />
            <StatusView title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')} />
          </>
        )}
        <ElementShortcuts onSelect={requestStart} />
      </ScreenContent>
      <UndoSnackbar />
      <View style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 }}>
        <Button
          variant="primary"
          icon={Plus}
          label={t('jobs.newJob')}
          onPress={() => requestStart('jobEditor')}
        />
      </View>
      {draftJob && pendingTarget && (
        <ConfirmSheet
          title={t('jobs.replaceTitle')}
          message={t('jobs.replaceMessage', { name: draftJob.name })}
          confirmLabel={t('jobs.replace')}
          cancelLabel={t('jobs.keepDraft')}
          onConfirm={() => startTakeoff(pendingTarget)}
          onClose={() => setPendingTarget(null)}
        />
      )}
    </Screen>
  );
}
