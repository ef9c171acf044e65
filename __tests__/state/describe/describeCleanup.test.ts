import { recordingChanged } from '../../../src/state/describe/describeSlice';
import { readDescription } from '../../../src/state/describe/readDescription';
import { deleteAccount } from '../../../src/state/session/sessionThunks';
import { waitForWrites } from '../support/stateFixtures';
import { createDescribingPhone, jobId, READ_ROUTE, RECORDING } from './describeFixtures';

test('removes the recording after a successful read', async () => {
  const { store, removeRecording } = await createDescribingPhone('recording');
  await store.dispatch(readDescription(jobId));
  await waitForWrites();
  expect(removeRecording).toHaveBeenCalledWith(RECORDING);
});

test('keeps the recording file while the read cannot be stored', async () => {
  const { store, services, removeRecording } = await createDescribingPhone('recording');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
  await store.dispatch(readDescription(jobId));
  await waitForWrites();
  expect(removeRecording).not.toHaveBeenCalled();
});

test('removes a recording that the user deletes', async () => {
  const { store, removeRecording } = await createDescribingPhone('recording');
  store.dispatch(recordingChanged({ jobId, recording: null }));
  await waitForWrites();
  expect(removeRecording).toHaveBeenCalledWith(RECORDING);
});

test('removes the recording on account deletion', async () => {
  const { store, removeRecording } = await createDescribingPhone('recording');
  await store.dispatch(deleteAccount());
  await waitForWrites();
  expect(removeRecording).toHaveBeenCalledWith(RECORDING);
});

test('ignores a read that arrives after account deletion', async () => {
  const { server, store } = await createDescribingPhone();
  const heldRequest = server.holdRequest(READ_ROUTE, 'afterCommit');
  const read = store.dispatch(readDescription(jobId));
  await heldRequest.waitUntilHeld();
  await store.dispatch(deleteAccount());
  heldRequest.release();
  await read;
  expect(store.getState().describe.byJobId).toEqual({});
});

test('removes the recording of a job that no longer exists at the next launch', async () => {
  const { store, restartApp, removeRecording } = await createDescribingPhone();
  store.dispatch(recordingChanged({ jobId: 'deleted-job', recording: RECORDING }));
  await restartApp();
  await waitForWrites();
  expect(removeRecording).toHaveBeenCalledWith(RECORDING);
});
