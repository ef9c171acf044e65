import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import type { ShareFailure } from './useShareTask';

export function ShareFailureNotice({
  failure,
}: {
  failure: ShareFailure | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    failure && (
      <Banner
        tone="error"
        message={t(`share.failure.${failure.reason}`)}
        actions={[{ label: t('common.retry'), onPress: failure.retry }]}
      />
    )
  );
}
