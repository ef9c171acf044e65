import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectReadsLeft } from '../../../state/describe/describeSelectors';
import { useAppSelector } from '../../../state/hooks';
import { MAX_RECORDING_DURATION_MS } from '../../../utils/api/readLimits';
import type { Recording } from '../../../utils/platform/services';
import { CanvasDivider, CanvasPanel } from '../../ui/CanvasPanel';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatDuration } from './formatDuration';
import { LevelMeter } from './LevelMeter';
import type { Recorder } from './useRecorder';

interface RecorderPanelProps {
  recorder: Recorder;
  recording: Recording | null;
}

export function RecorderPanel({ recorder, recording }: RecorderPanelProps): ReactElement {
  const { t } = useTranslation();
  const readsLeft = useAppSelector(selectReadsLeft);
  const isRecording = recorder.status === 'recording';
  const restingPhase = recording ? 'recorded' : 'idle';
  const phase = isRecording ? 'recording' : restingPhase;
  const { samples } = recorder;
  const durationMs = (recording ?? samples[samples.length - 1])?.durationMs ?? 0;
  const titleColor = isRecording ? 'rebar' : 'canvasMuted';

  return (
    <CanvasPanel>
      <Row gap={6}>
        <Icon glyph={recording ? CircleCheck : Mic} color={titleColor} size={16} />
        <Text variant="label" color={titleColor} aria-live="polite">
          {t(`describe.recorder.${phase}.title`)}
        </Text>
      </Row>
      <Row gap={10} align="baseline">
        <Text
          role="timer"
          variant="hero"
          color="canvasLine"
          maxFontSizeMultiplier={1.3}
          style={{ flexShrink: 0 }}
        >
          {formatDuration(durationMs)}
        </Text>
        <Text variant="title" color="canvasMuted">
          {t('describe.recorder.maxDuration', {
            duration: formatDuration(MAX_RECORDING_DURATION_MS),
          })}
        </Text>
      </Row>
      {!recording && <LevelMeter levels={samples.map(({ level }) => level)} />}
      <Text variant="caption" color="canvasMuted" style={{ marginTop: 4, marginBottom: 12 }}>
        {t(`describe.recorder.${phase}.hint`)}
      </Text>
      <CanvasDivider />
      <Text variant="bodyStrong" color="canvasLine" style={{ marginTop: 10 }}>
        {t('describe.readsLeft', { count: readsLeft })}
      </Text>
    </CanvasPanel>
  );
}
