import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import type { AccountRequest } from './useAccountRequest';

/** Reports a cancelled or failed request, with Retry where a second attempt can succeed. */
export function AccountRequestNotice<Name extends string>({
  request: { outcome, sendRequest },
}: {
  request: AccountRequest<Name>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!outcome) return null;

  const { name, result } = outcome;
  if (result.status === 'cancelled') return <Banner message={t('signIn.cancelled')} />;
  if (result.status !== 'failed') return null;

  const retryAction = { label: t('common.retry'), onPress: () => sendRequest(name) };
  return (
    <Banner
      tone="error"
      message={t(`signIn.failure.${result.reason}`)}
      actions={result.reason === 'trialUsed' ? [] : [retryAction]}
    />
  );
}
