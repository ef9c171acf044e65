import { PermissionsAndroid, Platform } from 'react-native';
import type { AudioRecorder } from '../../../src/utils/platform/services';
import { mockNativeFileSystem } from '../../support/mockNativeFileSystem';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));
jest.mock('../../../src/utils/platform/generateNativeId', () => ({ generateNativeId: () => '1' }));
const { files } = mockNativeFileSystem();
const { createNativeFileStore } = jest.requireActual(
  '../../../src/utils/platform/createNativeFileStore',
);
const { createNativeAudioRecorder } = jest.requireActual(
  '../../../src/utils/platform/createNativeAudioRecorder',
);

const RECORDING = { fileName: 'recording-1.m4a', durationMs: 1200 };
const RECORDING_PATH = '/documents/recording-1.m4a';
const onProgress = jest.fn();
const reportError = jest.fn();
let recorder: AudioRecorder;

function emitProgress(currentPosition: number, currentMetering = -20) {
  const [listener] = mockSound.addRecordBackListener.mock.lastCall;
  listener({ currentPosition, currentMetering });
}

function mockAndroidPermission(result: 'granted' | 'denied' | 'never_ask_again') {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockSound.startRecorder.mockImplementation(async (path: string) => files.set(path, 'AAAA'));
  recorder = createNativeAudioRecorder(createNativeFileStore(), { reportError });
});

describe('startRecording', () => {
  it('records to an m4a file in the document directory, with metering', async () => {
    await recorder.startRecording(onProgress);
    expect(mockSound.startRecorder).toHaveBeenCalledWith(
      RECORDING_PATH,
      { AudioQuality: 'low' },
      true,
    );
  });

  it.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('reports %i dBFS as level %d', async (dbfs, level) => {
    await recorder.startRecording(onProgress);
    emitProgress(300.4, dbfs);
    expect(onProgress).toHaveBeenCalledWith({ durationMs: 300, level });
  });

  it('starts after Android grants the permission', async () => {
    mockAndroidPermission('granted');
    expect(await recorder.startRecording(onProgress)).toEqual({ status: 'started' });
  });

  it.each(['denied', 'never_ask_again'] as const)(
    'does not record if Android answers %s',
    async (result) => {
      mockAndroidPermission(result);
      expect(await recorder.startRecording(onProgress)).toEqual({ status: 'denied' });
      expect(mockSound.startRecorder).not.toHaveBeenCalled();
    },
  );

  it('maps the iOS permission error to denied', async () => {
    mockSound.startRecorder.mockRejectedValueOnce(
      new Error('Recording permission denied. Please enable microphone access in Settings.'),
    );
    expect(await recorder.startRecording(onProgress)).toEqual({ status: 'denied' });
  });

  it('fails and reports any other native error', async () => {
    const error = new Error('Audio session setup failed');
    mockSound.startRecorder.mockRejectedValueOnce(error);
    expect(await recorder.startRecording(onProgress)).toEqual({ status: 'failed' });
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('starts after an earlier failure', async () => {
    mockSound.startRecorder.mockRejectedValueOnce(new Error('start failed.'));
    await recorder.startRecording(onProgress);
    expect(await recorder.startRecording(onProgress)).toEqual({ status: 'started' });
  });

  it('fails while another start is pending', async () => {
    const results = await Promise.all([
      recorder.startRecording(onProgress),
      recorder.startRecording(onProgress),
    ]);
    expect(results).toEqual([{ status: 'started' }, { status: 'failed' }]);
  });
});

describe('stopRecording', () => {
  it('returns null without a recording in progress', async () => {
    expect(await recorder.stopRecording()).toBeNull();
  });

  it('returns the file name and the last reported duration', async () => {
    await recorder.startRecording(onProgress);
    emitProgress(1200);
    expect(await recorder.stopRecording()).toEqual(RECORDING);
  });

  it('ignores progress events that arrive later', async () => {
    await recorder.startRecording(onProgress);
    await recorder.stopRecording();
    emitProgress(1300);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('discards a recording of zero duration', async () => {
    await recorder.startRecording(onProgress);
    expect(await recorder.stopRecording()).toBeNull();
    expect(files.size).toBe(0);
  });

  it('discards the file if the native recorder rejects', async () => {
    mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
    await recorder.startRecording(onProgress);
    emitProgress(100);
    expect(await recorder.stopRecording()).toBeNull();
    expect(files.size).toBe(0);
  });
});

describe('appendRecording', () => {
  it('appends the file URI with its name and type', async () => {
    files.set(RECORDING_PATH, 'AAAA');
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');
    await recorder.appendRecording(formData, 'audio', RECORDING);
    expect(append).toHaveBeenCalledWith('audio', {
      uri: 'file:///documents/recording-1.m4a',
      name: 'recording-1.m4a',
      type: 'audio/mp4',
    });
  });

  it('rejects if the file does not exist', async () => {
    await expect(recorder.appendRecording(new FormData(), 'audio', RECORDING)).rejects.toThrow(
      'Recording file "recording-1.m4a" does not exist.',
    );
  });
});

it('removeRecording deletes the file', async () => {
  files.set(RECORDING_PATH, 'AAAA');
  await recorder.removeRecording(RECORDING);
  expect(files.size).toBe(0);
});

it("fails if Android's permission request rejects", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockRejectedValue(new Error('No current activity.'));
  expect(await recorder.startRecording(onProgress)).toEqual({ status: 'failed' });
});
