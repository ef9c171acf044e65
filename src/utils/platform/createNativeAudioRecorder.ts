import { PermissionsAndroid, Platform } from 'react-native';
import { DocumentDirectoryPath, exists } from 'react-native-fs';
import { type AudioSet, Sound } from 'react-native-nitro-sound';
import { generateNativeId } from './generateNativeId';
import type {
  AudioRecorder,
  CrashReporter,
  FileStore,
  Recording,
  RecordingProgress,
  RecordingStartResult,
} from './services';

/** Both platforms default to AAC in MPEG-4. `low` is mono at 22.05 kHz, about 480 kB a minute. */
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DBFS = -50;
/** On iOS, `startRecorder` requests the permission and reports a denial only in this message. */
const IOS_DENIAL_MESSAGE = 'Recording permission denied';

/** React Native's FormData streams a file from its URI. The DOM's type has no such overload. */
interface NativeFormData {
  append(fieldName: string, value: unknown): void;
}

function getPath(fileName: string): string {
  return `${DocumentDirectoryPath}/${fileName}`;
}

function convertDbfsToLevel(dbfs: number): number {
  return Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS));
}

async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export function createNativeAudioRecorder(
  fileStore: FileStore,
  crashReporter: CrashReporter,
): AudioRecorder {
  let activeRecording: Recording | null = null;
  /** True from the start request until the native recorder has stopped. */
  let isBusy = false;

  async function removeRecording({ fileName }: Recording): Promise<void> {
    await fileStore.removeFile(fileName).catch(crashReporter.reportError);
  }

  async function startNativeRecorder(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<RecordingStartResult['status']> {
    const recording = { fileName: `recording-${generateNativeId()}.m4a`, durationMs: 0 };
    try {
      if (Platform.OS === 'android' && !(await requestAndroidPermission())) return 'denied';
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      Sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DBFS }) => {
        if (activeRecording !== recording) return;
        recording.durationMs = Math.round(currentPosition);
        onProgress({
          durationMs: recording.durationMs,
          level: convertDbfsToLevel(currentMetering),
        });
      });
      await Sound.startRecorder(getPath(recording.fileName), AUDIO_SETTINGS, IS_METERING_ENABLED);
      activeRecording = recording;
      return 'started';
    } catch (error) {
      if (String(error).includes(IOS_DENIAL_MESSAGE)) return 'denied';
      crashReporter.reportError(error);
      await removeRecording(recording);
      return 'failed';
    }
  }

  /** Returns whether the file is complete. Android rejects if it has captured no audio. */
  async function stopNativeRecorder(): Promise<boolean> {
    try {
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    }
  }

  return {
    async startRecording(onProgress) {
      if (isBusy) return { status: 'failed' };
      isBusy = true;
      const status = await startNativeRecorder(onProgress);
      isBusy = status === 'started';
      return { status };
    },
    async stopRecording() {
      const recording = activeRecording;
      if (recording === null) return null;
      activeRecording = null;
      const isComplete = await stopNativeRecorder();
      isBusy = false;
      if (isComplete && recording.durationMs > 0) return recording;
      await removeRecording(recording);
      return null;
    },
    async appendRecording(formData: NativeFormData, fieldName, { fileName }) {
      // React Native reports a missing upload file as a network error.
      if (!(await exists(getPath(fileName)))) {
        throw new Error(`Recording file "${fileName}" does not exist.`);
      }
      formData.append(fieldName, {
        uri: fileStore.getUri(fileName),
        name: fileName,
        type: 'audio/mp4',
      });
    },
    removeRecording,
  };
}
