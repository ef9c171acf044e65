import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { JobDescription } from '../../../state/describe/describeState';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import type { Recorder } from './useRecorder';

interface InputActionsProps {
  description: JobDescription;
  recorder: Recorder;
  isRetry: boolean;
  onRead: () => void;
  onDeleteRecording: () => void;
}

export function InputActions({
  description: { text, recording },
  recorder,
  isRetry,
  onRead,
  onDeleteRecording,
}: InputActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRecord(): void {
    Keyboard.dismiss();
    void recorder.startRecording();
  }

  if (recorder.status === 'recording') {
    return (
      <Button
        variant="primary"
        icon={Square}
        label={t('describe.actions.stop')}
        onPress={() => void recorder.stopRecording()}
      />
    );
  }
  if (!recording && text.trim() === '') {
    return (
      <Button
        variant="primary"
        icon={Mic}
        label={t('describe.actions.start')}
        onPress={handleRecord}
      />
    );
  }
  return (
    <Row gap={10} align="stretch">
      {recording ? (
        <Button
          icon={Trash}
          label={t('describe.actions.delete')}
          accessibilityLabel={t('describe.actions.deleteRecording')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button icon={Mic} label={t('describe.actions.record')} onPress={handleRecord} />
      )}
      <Button
        variant="primary"
        flex={1}
        label={isRetry ? t('common.retry') : t('describe.actions.read')}
        trailingIcon={isRetry ? RotateCw : ArrowRight}
        onPress={onRead}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('describe.deleteRecording.title')}
          message={t('describe.deleteRecording.message')}
          confirmLabel={t('describe.actions.delete')}
          cancelLabel={t('describe.deleteRecording.cancel')}
          onConfirm={onDeleteRecording}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
