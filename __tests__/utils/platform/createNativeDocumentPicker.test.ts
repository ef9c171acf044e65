import { NativeModules } from 'react-native';
import { mockNativeFileSystem } from '../../support/mockNativeFileSystem';

const { files } = mockNativeFileSystem();
const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };
NativeModules.RNDocumentPicker = nativeModule;
const { pickTextFile } = jest
  .requireActual('../../../src/utils/platform/createNativeDocumentPicker')
  .createNativeDocumentPicker();

function setPickedFile(contents: Buffer, reportedSize: number | null = contents.length) {
  nativeModule.pick.mockResolvedValue([{ uri: 'content://job', size: reportedSize }]);
  nativeModule.keepLocalCopy.mockImplementation(async () => {
    files.set('/cache/a b/import', contents.toString('base64'));
    return [{ status: 'success', localUri: 'file:///cache/a%20b/import' }];
  });
}

it('decodes the file as UTF-8', async () => {
  setPickedFile(Buffer.from('Peña 🚧'));
  expect(await pickTextFile(100)).toEqual({ status: 'picked', text: 'Peña 🚧' });
});

it('decodes invalid UTF-8 as Latin-1', async () => {
  setPickedFile(Buffer.from([0xff, 0xd8]));
  expect(await pickTextFile(100)).toEqual({ status: 'picked', text: 'ÿØ' });
});

it('removes its copy of the file', async () => {
  setPickedFile(Buffer.from('{}'));
  await pickTextFile(100);
  expect(files.size).toBe(0);
});

it.each([101, null])('rejects a file over maxBytes whose reported size is %s', async (size) => {
  setPickedFile(Buffer.alloc(101), size);
  expect(await pickTextFile(100)).toEqual({ status: 'tooLarge' });
});

it.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('maps error code %s to %s', async (code, status) => {
  nativeModule.pick.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await pickTextFile(100)).toEqual({ status });
});

it.each(['ENOSPC', 'Permission Denial'])('maps the copy error %s to failed', async (copyError) => {
  setPickedFile(Buffer.from('{}'));
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
  expect(await pickTextFile(100)).toEqual({ status: 'failed' });
});
