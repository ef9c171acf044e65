import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountRequest } from '../../shared/useAccountRequest';
import type { SubscriptionSummary } from '../../shared/useSubscription';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { GoogleButton } from '../signIn/GoogleButton';

interface PaywallActionsProps {
  status: SubscriptionSummary['status'];
  request: AccountRequest<'trial' | 'purchase' | 'restore'>;
  onClose: () => void;
}

function Terms({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}

export function PaywallActions({
  status,
  request: { pendingName, sendRequest },
  onClose,
}: PaywallActionsProps): ReactElement {
  const { t } = useTranslation();

  switch (status) {
    case 'signedOut':
      return (
        <>
          <Text variant="title" align="center">
            {t('paywall.signInTitle')}
          </Text>
          <GoogleButton
            labelKey="signIn.continueWithGoogle"
            isBusy={pendingName === 'trial'}
            onPress={() => sendRequest('trial')}
          />
          <Terms>{t('paywall.trialTerms')}</Terms>
        </>
      );
    case 'trialAvailable':
      return (
        <>
          <Button
            variant="primary"
            label={t(pendingName === 'trial' ? 'paywall.startingTrial' : 'paywall.startTrial')}
            isBusy={pendingName === 'trial'}
            onPress={() => sendRequest('trial')}
          />
          <Terms>{t('paywall.trialTerms')}</Terms>
        </>
      );
    case 'trial':
    case 'expired':
    case 'trialUsed':
      return (
        <>
          <Button
            variant="primary"
            label={t(pendingName === 'purchase' ? 'paywall.subscribing' : 'paywall.subscribe')}
            isBusy={pendingName === 'purchase'}
            onPress={() => sendRequest('purchase')}
          />
          <Terms>{t('paywall.priceTerms')}</Terms>
          <Button
            variant="text"
            label={t('paywall.restore')}
            isBusy={pendingName === 'restore'}
            onPress={() => sendRequest('restore')}
          />
        </>
      );
    case 'pro':
      return <Button variant="primary" label={t('common.done')} onPress={onClose} />;
  }
}
