import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import {
  selectIsOnline,
  selectIsSessionExpired,
  selectIsTrialEnding,
  selectSubscription,
  selectUserId,
} from '../../../state/session/sessionSelectors';
import { selectHasPullFailed } from '../../../state/sync/syncSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Stack';

interface JobsNoticesProps {
  /** The job that was deleted on another phone while it was open here. */
  deletedJobName: string | null;
  onDismissDeletion: () => void;
  isRefreshing: boolean;
  onRetry: () => void;
}

export function JobsNotices({
  deletedJobName,
  onDismissDeletion,
  isRefreshing,
  onRetry,
}: JobsNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isTrialEnding = useAppSelector(selectIsTrialEnding);
  const hasPullFailed = useAppSelector(selectHasPullFailed);
  const { daysLeft } = useAppSelector(selectSubscription);

  const notices = [
    deletedJobName !== null && (
      <Banner
        key="jobDeleted"
        message={t('jobs.notices.jobDeleted', { name: deletedJobName })}
        actions={[{ label: t('common.close'), onPress: onDismissDeletion }]}
      />
    ),
    isSessionExpired && (
      <Banner
        key="sessionExpired"
        tone="warning"
        message={t('jobs.notices.sessionExpired')}
        actions={[
          { label: t('jobs.notices.signInAgain'), onPress: () => navigation.navigate('SignIn') },
        ]}
      />
    ),
    isSignedIn && !isOnline && (
      <Banner key="offline" icon={WifiOff} message={t('jobs.notices.offline')} />
    ),
    isSignedIn && isOnline && hasPullFailed && !isRefreshing && (
      <Banner
        key="refreshFailed"
        tone="error"
        message={t('jobs.notices.refreshFailed')}
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    ),
    isTrialEnding && (
      <Banner
        key="trialEnding"
        tone="warning"
        message={t('jobs.notices.trialEnding', { count: daysLeft })}
        actions={[
          {
            label: t('jobs.subscribe'),
            onPress: () => navigation.navigate('Paywall', { feature: 'savedJobs' }),
          },
        ]}
      />
    ),
  ].filter(Boolean);

  if (notices.length === 0) return null;
  return (
    <Column gap={10} style={{ paddingBottom: 10 }}>
      {notices}
    </Column>
  );
}
