import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { restorePurchases, signOut } from '../../../state/session/sessionThunks';
import { selectUnsentCount } from '../../../state/sync/syncSelectors';
import { AccountRequestNotice } from '../../shared/AccountRequestNotice';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { useAccountRequest } from '../../shared/useAccountRequest';
import { useSubscription } from '../../shared/useSubscription';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

interface AccountCardProps {
  email: string;
  onDeleted: () => void;
}

export function AccountCard({ email, onDeleted }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const isPro = useSubscription().status === 'pro';
  const request = useAccountRequest({ restore: () => dispatch(restorePurchases()) });
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);

  function handleSignOutPress(): void {
    if (unsentCount > 0) setOpenSheet('signOut');
    else dispatch(signOut());
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.account.signedIn')}
          subtitle={email}
          leading={<Icon glyph={CircleUser} />}
        >
          {unsentCount > 0 && (
            <Badge icon={CloudOff} label={t('settings.account.unsent', { count: unsentCount })} />
          )}
        </ListRow>
        <ListRow
          title={t('settings.account.restore')}
          leading={<Icon glyph={RotateCcw} />}
          isBusy={Boolean(request.pendingName)}
          onPress={() => request.sendRequest('restore')}
        />
        <ListRow
          title={t('settings.signOut.action')}
          leading={<Icon glyph={LogOut} />}
          onPress={handleSignOutPress}
        />
        <ListRow
          title={t('settings.deletion.action')}
          titleColor="riskHigh"
          leading={<Icon glyph={Trash} color="riskHigh" />}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      <AccountRequestNotice request={request} />
      {request.outcome?.result.status === 'succeeded' && (
        <Banner
          tone={isPro ? 'success' : 'neutral'}
          message={t(isPro ? 'settings.account.restored' : 'paywall.nothingToRestore')}
        />
      )}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.unsent', { count: unsentCount, email })}
          confirmLabel={t('settings.signOut.action')}
          cancelLabel={t('settings.signOut.cancel')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'deletion' && (
        <DeleteAccountSheet
          email={email}
          onDeleted={onDeleted}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
