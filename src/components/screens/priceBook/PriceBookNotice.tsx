import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsPriceBookRejected } from '../../../state/priceBook/priceBookSelectors';
import { selectIsOnline, selectIsPaid } from '../../../state/session/sessionSelectors';
import { selectHasPullFailed } from '../../../state/sync/syncSelectors';
import { syncAccountData } from '../../../state/sync/syncThunks';
import { Banner } from '../../ui/Banner';

export function PriceBookNotice({ onSubscribe }: { onSubscribe: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPaid = useAppSelector(selectIsPaid);
  const isOnline = useAppSelector(selectIsOnline);
  const isRejected = useAppSelector(selectIsPriceBookRejected);
  const hasSyncFailed = useAppSelector(selectHasPullFailed);

  if (!isPaid) {
    return (
      <Banner
        tone="warning"
        icon={Lock}
        message={t('priceBook.notices.expired')}
        actions={[{ label: t('jobs.subscribe'), onPress: onSubscribe }]}
      />
    );
  }
  if (!isOnline) return <Banner icon={WifiOff} message={t('priceBook.notices.offline')} />;
  if (!isRejected && !hasSyncFailed) return null;
  return (
    <Banner
      tone="error"
      message={t(isRejected ? 'priceBook.notices.rejected' : 'priceBook.notices.syncFailed')}
      actions={[{ label: t('common.retry'), onPress: () => void dispatch(syncAccountData()) }]}
    />
  );
}
