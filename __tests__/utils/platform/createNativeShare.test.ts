import { NativeModules } from 'react-native';
import { mockNativeFileSystem } from '../../support/mockNativeFileSystem';

const { files, nativeModule: fileSystem } = mockNativeFileSystem();
const open = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), open };
const reportError = jest.fn();
const share = jest
  .requireActual('../../../src/utils/platform/createNativeShare')
  .createNativeShare({ reportError });

const FILE = {
  fileName: 'Peña #2.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1, 2, 3),
};

beforeEach(() => {
  jest.clearAllMocks();
  open.mockResolvedValue({ success: true, message: '' });
});

it('reports a completed share', async () => {
  expect(await share.shareFile(FILE)).toEqual({ status: 'shared' });
});

it('passes a percent-encoded file URL and the MIME type', async () => {
  await share.shareFile(FILE);
  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/exports/Pe%C3%B1a%20%232.pdf'],
    type: 'application/pdf',
  });
});

it('keeps only the latest export in the cache', async () => {
  await share.shareFile({ ...FILE, fileName: 'earlier.pdf' });
  await share.shareFile(FILE);
  expect([...files]).toEqual([['/cache/exports/Peña #2.pdf', 'AQID']]);
});

it('removes the shared file from the cache', async () => {
  await share.shareFile(FILE);
  await share.removeSharedFile();
  expect([...files]).toEqual([]);
});

it('passes a text as the message', async () => {
  await share.shareText('8.00 yd³');
  expect(open.mock.lastCall[0]).toMatchObject({ message: '8.00 yd³' });
});

it('maps a dismissed share sheet to cancelled', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await share.shareFile(FILE)).toEqual({ status: 'cancelled' });
});

it('maps a share sheet error to failed', async () => {
  open.mockRejectedValue(new Error('activityError'));
  expect(await share.shareText('8.00 yd³')).toEqual({ status: 'failed' });
});

it("maps Android's ENOSPC to diskFull", async () => {
  fileSystem.writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  expect(await share.shareFile(FILE)).toEqual({ status: 'diskFull' });
});

it("maps iOS's ENOENT to diskFull if free space is low", async () => {
  fileSystem.writeFile.mockRejectedValueOnce(new Error('ENOENT: no such file or directory'));
  fileSystem.getFSInfo.mockResolvedValueOnce({ freeSpace: 4096 });
  expect(await share.shareFile(FILE)).toEqual({ status: 'diskFull' });
});

it('maps any other write error to failed', async () => {
  fileSystem.writeFile.mockRejectedValueOnce(new Error('EACCES'));
  expect(await share.shareFile(FILE)).toEqual({ status: 'failed' });
});

it('sends an unexpected error to the crash reporter', async () => {
  open.mockRejectedValue(new Error('activityError'));
  await share.shareFile(FILE);
  expect(reportError).toHaveBeenCalledWith(new Error('activityError'));
});
