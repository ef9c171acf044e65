import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectDescription,
  selectIsReadBlocked,
  selectReadStatus,
} from '../../../state/describe/describeSelectors';
import { readDescription } from '../../../state/describe/readDescription';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectAccount } from '../../../state/session/sessionSelectors';
import type { RootScreenProps } from '../../navigation/routes';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { InputView } from './InputView';
import { LimitView } from './LimitView';
import { PendingReadView } from './PendingReadView';
import { ReadingView } from './ReadingView';

export function DescribeScreen({ navigation, route }: RootScreenProps<'Describe'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requirePaid = useRequirePaid();
  const description = useAppSelector((state) => selectDescription(state, jobId));
  const isReading = useAppSelector((state) => selectReadStatus(state, jobId) === 'reading');
  const isBlocked = useAppSelector((state) => selectIsReadBlocked(state, jobId));
  const resetAt = useAppSelector((state) => selectAccount(state)?.aiReadsResetAt);

  function openReview(): void {
    navigation.replace('DescribeReview', { jobId });
  }

  async function submitDescription(): Promise<void> {
    const outcome = await dispatch(readDescription(jobId));
    if (!navigation.isFocused()) return;
    if (outcome === 'succeeded') openReview();
    else if (outcome === 'notPaid') navigation.navigate('Paywall', { feature: 'describeJob' });
  }

  function renderContent(): ReactElement {
    if (description.pendingRead) {
      return <PendingReadView read={description.pendingRead} onReview={openReview} />;
    }
    if (isReading) return <ReadingView description={description} />;
    if (isBlocked && resetAt) {
      return <LimitView description={description} resetAt={resetAt} onBack={navigation.goBack} />;
    }
    return (
      <InputView
        jobId={jobId}
        onRead={() => requirePaid('describeJob', () => void submitDescription())}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('describe.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
