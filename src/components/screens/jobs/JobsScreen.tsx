import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { startJob } from '../../../state/jobs/jobThunks';
import { selectIsOnline, selectIsSessionExpired } from '../../../state/session/sessionSelectors';
import { selectHasPullFailed, selectIsFirstPullPending } from '../../../state/sync/syncSelectors';
import { syncAccountData } from '../../../state/sync/syncThunks';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import type { RootNavigation } from '../../navigation/routes';
import { ElementShortcuts } from '../../shared/ElementShortcuts';
import { useServices } from '../../shared/ServicesContext';
import { UndoSnackbar } from '../../shared/UndoSnackbar';
import { useReplaceDraft } from '../../shared/useReplaceDraft';
import { useStartElement } from '../../shared/useStartElement';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { StatusView } from '../../ui/StatusView';
import { EmptyJobs } from './EmptyJobs';
import { JobList } from './JobList';
import { searchJobs } from './jobListItems';
import { JobListSkeleton } from './JobListSkeleton';
import { JobsFooter } from './JobsFooter';
import { JobsHeader } from './JobsHeader';
import { JobsNotices } from './JobsNotices';
import { SearchField } from './SearchField';
import { ShortcutBar } from './ShortcutBar';
import { useJobListItems } from './useJobListItems';
import { useLeaveUnavailableJob } from './useLeaveUnavailableJob';
import { useRefusedSavePaywall } from './useRefusedSavePaywall';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const startElement = useStartElement();
  const { requestReplacement, sheet } = useReplaceDraft();
  const { deletedJobName, clearDeletedJobName } = useLeaveUnavailableJob();
  useRefusedSavePaywall();
  const isLoading = useAppSelector(
    (state) => selectIsFirstPullPending(state) && selectIsOnline(state),
  );
  const mayHaveUnlistedJobs = useAppSelector(
    (state) =>
      selectIsFirstPullPending(state) ||
      selectHasPullFailed(state) ||
      selectIsSessionExpired(state),
  );
  const [queryText, setQueryText] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useJobListItems();
  const hasSavedJobs = items.some(({ syncStatus }) => syncStatus !== 'draft');
  const query = hasSavedJobs ? queryText : '';
  const matches = useMemo(() => searchJobs(items, query), [items, query]);

  function startTakeoff(target: JobElement['type'] | 'jobEditor'): void {
    requestReplacement(() => {
      const jobId = services.generateId();
      dispatch(startJob(jobId, t('jobs.defaultName')));
      setQueryText('');
      if (target === 'jobEditor') navigation.navigate('JobEditor', { jobId });
      else startElement({ jobId, type: target, isShortcut: true });
    });
  }

  async function refreshJobs(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncAccountData());
    setIsRefreshing(false);
  }

  function renderListEnd(): ReactElement | null {
    if (isLoading) return <JobListSkeleton />;
    if (!hasSavedJobs) {
      const isKnownEmpty = items.length === 0 && !mayHaveUnlistedJobs;
      return (
        <>
          {isKnownEmpty ? <EmptyJobs /> : <SectionTitle>{t('jobs.startTakeoff')}</SectionTitle>}
          <ElementShortcuts onSelect={startTakeoff} />
        </>
      );
    }
    if (matches.length > 0) return null;
    return (
      <StatusView icon={Search} title={t('jobs.noMatchTitle')} message={t('jobs.noMatchMessage')} />
    );
  }

  const notices = (
    <JobsNotices
      deletedJobName={deletedJobName}
      onDismissDeletion={clearDeletedJobName}
      isRefreshing={isRefreshing}
      onRetry={refreshJobs}
    />
  );

  return (
    <Screen>
      <JobsHeader />
      {hasSavedJobs && <SearchField query={query} onChange={setQueryText} />}
      <JobList
        query={query}
        items={matches}
        header={notices}
        isRefreshing={isRefreshing}
        onRefresh={refreshJobs}
      >
        {renderListEnd()}
      </JobList>
      <UndoSnackbar />
      {(hasSavedJobs || isLoading) && query === '' && <ShortcutBar onSelect={startTakeoff} />}
      <JobsFooter onNewJob={() => startTakeoff('jobEditor')} />
      {sheet}
    </Screen>
  );
}
