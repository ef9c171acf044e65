import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ReadFailure } from '../../../state/describe/readFailure';
import { useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/session/sessionSelectors';
import { Banner } from '../../ui/Banner';
import type { IconGlyph } from '../../ui/Icon';
import type { Tone } from '../../ui/tones';
import type { RecorderStatus } from './useRecorder';

export type NoticeFailure = Exclude<ReadFailure, 'limitReached'>;

const APPEARANCES: Record<NoticeFailure, { tone: Tone; icon?: IconGlyph }> = {
  offline: { tone: 'error', icon: CloudOff },
  timeout: { tone: 'error', icon: Clock },
  nothingUnderstood: { tone: 'error' },
  tooManyFailures: { tone: 'error', icon: Clock },
  inProgress: { tone: 'warning', icon: Clock },
  inputRejected: { tone: 'error' },
  notPaid: { tone: 'warning', icon: Lock },
  unavailable: { tone: 'error' },
};

interface DescribeNoticeProps {
  failure: NoticeFailure | null;
  recorderStatus: RecorderStatus;
}

export function DescribeNotice({ failure, recorderStatus }: DescribeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const settingsAction = {
    label: t('describe.microphone.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  return (
    <>
      {failure && <Banner {...APPEARANCES[failure]} message={t(`describe.failures.${failure}`)} />}
      {!failure && !isOnline && <Banner icon={CloudOff} message={t('describe.failures.offline')} />}
      {(recorderStatus === 'denied' || recorderStatus === 'failed') && (
        <Banner
          tone="warning"
          icon={MicOff}
          message={t(`describe.microphone.${recorderStatus}`)}
          actions={recorderStatus === 'denied' ? [settingsAction] : []}
        />
      )}
    </>
  );
}
