import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadFailure } from '../../../state/persistence/loadStoredSlices';
import { AppStatusScreen } from '../../shared/AppStatusScreen';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { Button } from '../../ui/Button';

const ICONS = { readFailed: HardDrive, corrupt: FileX, newerVersion: CircleArrowUp };

interface LoadFailureScreenProps {
  status: LoadFailure['status'];
  onRetry: () => void;
  onSkip: () => void;
}

export function LoadFailureScreen({
  status,
  onRetry,
  onSkip,
}: LoadFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppStatusScreen
        icon={ICONS[status]}
        title={t(`startup.${status}.title`)}
        message={t(`startup.${status}.message`)}
      >
        {status !== 'newerVersion' && (
          <Button variant="primary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
        )}
        {status === 'corrupt' && (
          <Button label={t('startup.skip.action')} onPress={() => setIsConfirming(true)} />
        )}
      </AppStatusScreen>
      {isConfirming && (
        <ConfirmSheet
          title={t('startup.skip.title')}
          message={t('startup.skip.message')}
          confirmLabel={t('startup.skip.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={onSkip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
