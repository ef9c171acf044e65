import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppStore } from '../../../state/hooks';
import type { SessionResult } from '../../../state/session/sessionResult';
import { selectSubscription, selectUserId } from '../../../state/session/sessionSelectors';
import {
  purchaseSubscription,
  restorePurchases,
  signIn,
  startTrial,
} from '../../../state/session/sessionThunks';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountRequestNotice } from '../../shared/AccountRequestNotice';
import { BlueprintScreen } from '../../shared/BlueprintScreen';
import { useAccountRequest } from '../../shared/useAccountRequest';
import { useSubscription } from '../../shared/useSubscription';
import { Banner } from '../../ui/Banner';
import { DetailRow } from '../../ui/DetailRow';
import { listPaidFeatures, PAID_FEATURES } from './paidFeatures';
import { PaywallActions } from './PaywallActions';
import { SubscriptionTerms } from './SubscriptionTerms';
import { TrialTimeline } from './TrialTimeline';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const subscription = useSubscription();

  /** A returning account that is paid or has used its trial is only signed in. */
  async function signInAndStartTrial(): Promise<SessionResult> {
    if (selectUserId(store.getState()) === null) {
      const result = await dispatch(signIn());
      if (selectSubscription(store.getState()).status !== 'trialAvailable') return result;
    }
    return dispatch(startTrial());
  }

  const request = useAccountRequest({
    trial: signInAndStartTrial,
    purchase: () => dispatch(purchaseSubscription()),
    restore: () => dispatch(restorePurchases()),
  });
  const { status } = subscription;
  const succeededName =
    request.outcome?.result.status === 'succeeded' ? request.outcome.name : null;
  const isUnlocked =
    (status === 'pro' && succeededName !== null) ||
    (status === 'trial' && succeededName === 'trial');

  useEffect(() => {
    if (isUnlocked) navigation.goBack();
  }, [isUnlocked, navigation]);

  const openingFeature = route.params.feature;
  const { Illustration } = PAID_FEATURES[openingFeature];

  return (
    <BlueprintScreen
      brand={t('paywall.brand')}
      title={t(`paywall.features.${openingFeature}.headline`)}
      message={t(`paywall.features.${openingFeature}.pitch`)}
      illustration={<Illustration />}
      onClose={navigation.goBack}
      footer={
        isUnlocked ? (
          <Banner tone="success" message={t('paywall.unlocked')} />
        ) : (
          <>
            <AccountRequestNotice request={request} />
            {succeededName === 'restore' && <Banner message={t('paywall.nothingToRestore')} />}
            <PaywallActions status={status} request={request} onClose={navigation.goBack} />
          </>
        )
      }
    >
      <SubscriptionTerms subscription={subscription} />
      {listPaidFeatures(openingFeature).map((feature) => (
        <DetailRow
          key={feature}
          icon={PAID_FEATURES[feature].icon}
          title={t(`paywall.features.${feature}.title`)}
          description={t(`paywall.features.${feature}.description`)}
        />
      ))}
      {(status === 'signedOut' || status === 'trialAvailable') && <TrialTimeline />}
    </BlueprintScreen>
  );
}
