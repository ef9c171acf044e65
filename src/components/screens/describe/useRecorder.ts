import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { recordingChanged } from '../../../state/describe/describeSlice';
import { useAppDispatch } from '../../../state/hooks';
import { MAX_RECORDING_DURATION_MS } from '../../../utils/api/readLimits';
import type { RecordingProgress } from '../../../utils/platform/services';
import { useServices } from '../../shared/ServicesContext';

/** The margin covers a late progress event and the time that the encoder takes to stop. */
const AUTO_STOP_DURATION_MS = MAX_RECORDING_DURATION_MS - 2000;
export const LEVEL_SAMPLE_COUNT = 36;

export type RecorderStatus = 'idle' | 'recording' | 'denied' | 'failed';

export interface Recorder {
  status: RecorderStatus;
  /** The last LEVEL_SAMPLE_COUNT events of the recording in progress, oldest first. */
  samples: RecordingProgress[];
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

/** Records for the job `jobId`. Unmounting or leaving the app stops the recording and keeps it. */
export function useRecorder(jobId: string): Recorder {
  const dispatch = useAppDispatch();
  const { audioRecorder } = useServices();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const [samples, setSamples] = useState<RecordingProgress[]>([]);
  const phaseRef = useRef<'idle' | 'starting' | 'recording' | 'stopping'>('idle');
  const isMountedRef = useRef(false);

  const stopRecording = useCallback(async () => {
    if (phaseRef.current !== 'recording') return;
    phaseRef.current = 'stopping';
    const recording = await audioRecorder.stopRecording();
    phaseRef.current = 'idle';
    if (recording) dispatch(recordingChanged({ jobId, recording }));
    setStatus(recording ? 'idle' : 'failed');
    setSamples([]);
  }, [audioRecorder, dispatch, jobId]);

  function handleProgress(progress: RecordingProgress): void {
    setSamples((previous) => [...previous, progress].slice(-LEVEL_SAMPLE_COUNT));
    if (progress.durationMs >= AUTO_STOP_DURATION_MS) void stopRecording();
  }

  async function startRecording(): Promise<void> {
    if (phaseRef.current !== 'idle') return;
    phaseRef.current = 'starting';
    const result = await audioRecorder.startRecording(handleProgress);
    // The screen can close while the permission prompt is open.
    if (!isMountedRef.current && result.status === 'started') {
      const recording = await audioRecorder.stopRecording();
      if (recording) await audioRecorder.removeRecording(recording);
      return;
    }
    phaseRef.current = result.status === 'started' ? 'recording' : 'idle';
    setStatus(result.status === 'started' ? 'recording' : result.status);
  }

  useEffect(() => {
    isMountedRef.current = true;
    const subscription = AppState.addEventListener('change', (appStatus) => {
      if (appStatus === 'background') void stopRecording();
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      void stopRecording();
    };
  }, [stopRecording]);

  return { status, samples, startRecording, stopRecording };
}
