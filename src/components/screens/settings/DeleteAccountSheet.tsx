import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import type { SessionResult } from '../../../state/session/sessionResult';
import { selectIsOnline } from '../../../state/session/sessionSelectors';
import { deleteAccount } from '../../../state/session/sessionThunks';
import { AccountRequestNotice } from '../../shared/AccountRequestNotice';
import { useAccountRequest } from '../../shared/useAccountRequest';
import { useSubscription } from '../../shared/useSubscription';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface DeleteAccountSheetProps {
  email: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({
  email,
  onDeleted,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPro = useSubscription().status === 'pro';

  async function requestDeletion(): Promise<SessionResult> {
    const result = await dispatch(deleteAccount());
    if (result.status === 'succeeded') onDeleted();
    return result;
  }

  const request = useAccountRequest({ deletion: requestDeletion });
  const isBusy = request.pendingName !== null;

  // A sent deletion cannot be cancelled, so the sheet stays open to report its result.
  function handleClose(): void {
    if (!isBusy) onClose();
  }

  return (
    <Sheet title={t('settings.deletion.title')} onClose={handleClose}>
      <Text color="textMuted">{t('settings.deletion.message', { email })}</Text>
      <Card style={{ padding: 14, gap: 14 }}>
        <DetailRow
          icon={Trash}
          title={t('settings.deletion.deletedTitle')}
          description={t('settings.deletion.deleted')}
        />
        <DetailRow
          icon={KeyRound}
          title={t('settings.deletion.keptTitle')}
          description={t('settings.deletion.kept')}
        />
      </Card>
      {isPro && <Banner message={t('settings.deletion.subscription')} />}
      {isOnline ? (
        <AccountRequestNotice request={request} />
      ) : (
        <Banner tone="warning" message={t('settings.deletion.offline')} />
      )}
      <Button
        variant="destructive"
        label={t(isBusy ? 'settings.deletion.working' : 'settings.deletion.confirm')}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={() => request.sendRequest('deletion')}
      />
      <Button label={t('settings.deletion.cancel')} isDisabled={isBusy} onPress={onClose} />
    </Sheet>
  );
}
