import type { AudioRecorder } from '../../src/utils/platform/services';
import { SILENT_M4A_BYTES } from './silentM4a';

export const MICROPHONE_RESULTS = ['started', 'denied', 'failed'] as const;

export type MicrophoneResult = (typeof MICROPHONE_RESULTS)[number];

const PROGRESS_INTERVAL_MS = 100;

function simulateSpeechLevel(durationMs: number): number {
  return 0.1 + 0.85 * Math.abs(Math.sin(durationMs / 170) * Math.sin(durationMs / 730));
}

/** Uses no microphone. Every recording uploads as the same silent file. */
export function createAudioRecorderFake(
  getResult: () => MicrophoneResult = () => 'started',
): AudioRecorder {
  let session: { startTimeMs: number; timer: ReturnType<typeof setInterval> } | null = null;

  return {
    async startRecording(onProgress) {
      const status = session === null ? getResult() : 'failed';
      if (status !== 'started') return { status };
      const startTimeMs = Date.now();
      const timer = setInterval(() => {
        const durationMs = Date.now() - startTimeMs;
        onProgress({ durationMs, level: simulateSpeechLevel(durationMs) });
      }, PROGRESS_INTERVAL_MS);
      session = { startTimeMs, timer };
      return { status };
    },
    async stopRecording() {
      if (session === null) return null;
      const { startTimeMs, timer } = session;
      session = null;
      clearInterval(timer);
      return { fileName: `recording-${startTimeMs}.m4a`, durationMs: Date.now() - startTimeMs };
    },
    async appendRecording(formData, fieldName, { fileName }) {
      formData.append(fieldName, new File([SILENT_M4A_BYTES], fileName, { type: 'audio/mp4' }));
    },
    removeRecording: async () => undefined,
  };
}
