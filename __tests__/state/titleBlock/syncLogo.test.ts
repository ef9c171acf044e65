import { deleteAccount, signOut } from '../../../src/state/session/sessionThunks';
import { selectUnsentCount } from '../../../src/state/sync/syncSelectors';
import {
  selectLogo,
  selectUserTitleBlock,
} from '../../../src/state/titleBlock/titleBlockSelectors';
import { pickLogo, removeLogo } from '../../../src/state/titleBlock/titleBlockThunks';
import { waitForWrites } from '../support/stateFixtures';
import { BEN_EMAIL, createPhone, createServer, type TestPhone } from '../support/syncFixtures';

const FIRST_PNG = [0x89, 0x50, 0x4e, 0x47, 1];
const SECOND_PNG = [0x89, 0x50, 0x4e, 0x47, 2];
const INVALID_IMAGE = [1, 2, 3];

function pickBytes(phone: TestPhone, bytes: number[]) {
  jest
    .spyOn(phone.services.imagePicker, 'pickImage')
    .mockResolvedValue({ status: 'picked', bytes: Uint8Array.from(bytes), mimeType: 'image/png' });
  return phone.store.dispatch(pickLogo());
}

function getFileName(phone: TestPhone) {
  return selectLogo(phone.store.getState())?.fileName ?? '';
}

/** Returns null if the file does not exist. */
async function readLogoFile(phone: TestPhone, fileName = getFileName(phone)) {
  await waitForWrites();
  return phone.services.fileStore.readFile(fileName).then(
    (bytes) => [...bytes],
    () => null,
  );
}

async function createPhonesWithSyncedLogo() {
  const server = createServer();
  const first = await createPhone(server);
  const second = await createPhone(server);
  await pickBytes(first, FIRST_PNG);
  await first.runSync();
  await second.runSync();
  return { server, first, second };
}

test('a logo picked before a restart reaches a second phone', async () => {
  const { first, second } = await createPhonesWithSyncedLogo();
  await pickBytes(first, SECOND_PNG);
  await first.restartApp();
  await first.runSync();
  await second.runSync();
  expect(await readLogoFile(second)).toEqual(SECOND_PNG);
});

test('the image is not in stored state', async () => {
  const { first } = await createPhonesWithSyncedLogo();
  await waitForWrites();
  expect([...first.records.values()].join()).not.toContain('iVBOR');
});

test('an unchanged logo is downloaded once', async () => {
  const { server, first, second } = await createPhonesWithSyncedLogo();
  await first.runSync();
  await second.runSync();
  expect(server.requests.filter(({ route }) => route === 'GET /media/logo')).toHaveLength(1);
});

test('a removal deletes the file on a second phone', async () => {
  const { first, second } = await createPhonesWithSyncedLogo();
  const fileName = getFileName(second);
  first.store.dispatch(removeLogo());
  await first.runSync();
  await second.runSync();
  expect(await readLogoFile(second, fileName)).toBeNull();
});

test('a rejected logo is reported, and the earlier logo returns', async () => {
  const { first } = await createPhonesWithSyncedLogo();
  await pickBytes(first, INVALID_IMAGE);
  await first.runSync();
  expect(selectUserTitleBlock(first.store.getState()).isLogoRejected).toBe(true);
  expect(await readLogoFile(first)).toEqual(FIRST_PNG);
});

test('a failed upload stays unsent', async () => {
  const { server, first } = await createPhonesWithSyncedLogo();
  await pickBytes(first, SECOND_PNG);
  server.injectFault('POST /media/logo', 'timeout');
  await first.runSync();
  expect(selectUnsentCount(first.store.getState())).toBe(1);
});

test('a logo picked during an upload replaces the uploaded one', async () => {
  const { server, first } = await createPhonesWithSyncedLogo();
  await pickBytes(first, FIRST_PNG);
  const request = server.holdRequest('POST /media/logo', 'afterCommit');
  const cycle = first.runSync();
  await request.waitUntilHeld();
  await pickBytes(first, SECOND_PNG);
  request.release();
  await cycle;
  expect(await readLogoFile(first)).toEqual(SECOND_PNG);
});

test('a failed file write keeps the earlier logo', async () => {
  const { first } = await createPhonesWithSyncedLogo();
  jest.spyOn(first.services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  expect(await pickBytes(first, SECOND_PNG)).toEqual({ status: 'writeFailed' });
  expect(await readLogoFile(first)).toEqual(FIRST_PNG);
});

test('a replaced file stays while storage still references it', async () => {
  const phone = await createPhone();
  await pickBytes(phone, FIRST_PNG);
  await waitForWrites();
  const fileName = getFileName(phone);
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await pickBytes(phone, SECOND_PNG);
  expect(await readLogoFile(phone, fileName)).toEqual(FIRST_PNG);
});

test('an unsent logo is neither shown nor sent under another account', async () => {
  const phone = await createPhone();
  await pickBytes(phone, FIRST_PNG);
  await phone.store.dispatch(signOut());
  await phone.signInAs(BEN_EMAIL);
  await phone.runSync();
  expect(selectLogo(phone.store.getState())).toBeNull();
});

test('deleting the account removes the synced and the unsent file', async () => {
  const { first } = await createPhonesWithSyncedLogo();
  const syncedFileName = getFileName(first);
  await pickBytes(first, SECOND_PNG);
  const unsentFileName = getFileName(first);
  await first.store.dispatch(deleteAccount());
  expect(await readLogoFile(first, syncedFileName)).toBeNull();
  expect(await readLogoFile(first, unsentFileName)).toBeNull();
});

test('a failed file removal is repeated at the next launch', async () => {
  const { first } = await createPhonesWithSyncedLogo();
  await waitForWrites();
  const fileName = getFileName(first);
  jest.spyOn(first.services.fileStore, 'removeFile').mockRejectedValueOnce(new Error('EBUSY'));
  await first.store.dispatch(deleteAccount());
  await first.restartApp();
  expect(await readLogoFile(first, fileName)).toBeNull();
});
