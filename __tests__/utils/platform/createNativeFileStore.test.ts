import { mockNativeFileSystem } from '../../support/mockNativeFileSystem';

const { nativeModule } = mockNativeFileSystem();
const fileStore = jest
  .requireActual('../../../src/utils/platform/createNativeFileStore')
  .createNativeFileStore();

it('reads the bytes that it wrote', async () => {
  await fileStore.writeFile('logo.png', Uint8Array.of(0, 128, 255));
  expect(await fileStore.readFile('logo.png')).toEqual(Uint8Array.of(0, 128, 255));
});

it('rejects a read of a removed file', async () => {
  await fileStore.writeFile('logo.png', Uint8Array.of(1));
  await fileStore.removeFile('logo.png');
  await expect(fileStore.readFile('logo.png')).rejects.toThrow('ENOENT');
});

it('ignores the removal of a missing file', async () => {
  await expect(fileStore.removeFile('logo.png')).resolves.toBeUndefined();
});

it('rejects a write to a full disk', async () => {
  nativeModule.writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await expect(fileStore.writeFile('logo.png', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});

it('returns a file URI in the document directory', () => {
  expect(fileStore.getUri('logo.png')).toBe('file:///documents/logo.png');
});
