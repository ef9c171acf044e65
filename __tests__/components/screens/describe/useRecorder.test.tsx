import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useRecorder } from '../../../../src/components/screens/describe/useRecorder';
import { ServicesContext } from '../../../../src/components/shared/ServicesContext';
import { createStore } from '../../../../src/state/createStore';
import { selectDescription } from '../../../../src/state/describe/describeSelectors';
import { createFakeServices } from '../../../support/createFakeServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRecorder() {
  const services = createFakeServices();
  const store = createStore(services, {});
  const { result, unmount } = renderHook(() => useRecorder('job-1'), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  return {
    result,
    unmount,
    services,
    async recordFor(durationMs: number) {
      await act(() => result.current.startRecording());
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    },
    getStoredDurationMs: () => selectDescription(store.getState(), 'job-1').recording?.durationMs,
  };
}

test('stops by itself at 58 seconds', async () => {
  const { recordFor, getStoredDurationMs } = renderRecorder();
  await recordFor(70_000);
  expect(getStoredDurationMs()).toBe(58_000);
});

test('keeps the recording on unmount', async () => {
  const { recordFor, unmount, getStoredDurationMs } = renderRecorder();
  await recordFor(3000);
  unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredDurationMs()).toBe(3000);
});

test('keeps the recording when the app enters the background', async () => {
  const { recordFor, getStoredDurationMs } = renderRecorder();
  await recordFor(3000);
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.('background'));
  expect(getStoredDurationMs()).toBe(3000);
});

test('discards a recording that starts after unmount', async () => {
  const { result, unmount, services } = renderRecorder();
  const removeRecording = jest.spyOn(services.audioRecorder, 'removeRecording');
  const start = result.current.startRecording();
  unmount();
  await start;
  expect(removeRecording).toHaveBeenCalledTimes(1);
});

test('fails when no audio was captured', async () => {
  const { result, services } = renderRecorder();
  jest.spyOn(services.audioRecorder, 'stopRecording').mockResolvedValue(null);
  await act(() => result.current.startRecording());
  await act(() => result.current.stopRecording());
  expect(result.current.status).toBe('failed');
});
