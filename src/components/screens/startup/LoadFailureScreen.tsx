import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { LoadFailure } from '../../../state/persistence/loadStoredSlices';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { Button } from '../../ui/Button';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';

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
    <Screen>
      <TabHeader title={t('startup.appName')} leading={<Logo size={36} />} />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          padding: SCREEN_MARGIN,
          paddingBottom: 120,
        }}
      >
        <StatusView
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
        </StatusView>
      </ScrollView>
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
    </Screen>
  );
}
