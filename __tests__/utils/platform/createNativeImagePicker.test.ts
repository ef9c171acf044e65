import { NativeModules } from 'react-native';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { createNativeImagePicker } = jest.requireActual(
  '../../../src/utils/platform/createNativeImagePicker',
);

function pickWithResponse(response: object) {
  launchImageLibrary.mockImplementation((_options, onResponse) => onResponse(response));
  return createNativeImagePicker().pickImage();
}

it.each([
  ['image/jpeg', 'image/jpg', '/9j/', [0xff, 0xd8, 0xff]],
  ['image/jpeg', 'image/webp', '/9j/', [0xff, 0xd8, 0xff]],
  ['image/png', 'image/png', 'iVBO', [0x89, 0x50, 0x4e]],
])('detects %s in an asset of type %s', async (mimeType, type, base64, bytes) => {
  expect(await pickWithResponse({ assets: [{ type, base64 }] })).toEqual({
    status: 'picked',
    mimeType,
    bytes: Uint8Array.from(bytes),
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{ type: 'image/gif', base64: 'R0lG' }] }, 'failed'],
])('maps %j to %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

it('requests at most 600 px a side', async () => {
  await pickWithResponse({ didCancel: true });
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ maxWidth: 600, maxHeight: 600 });
});

it('maps a native exception to failed', async () => {
  launchImageLibrary.mockImplementation(() => {
    throw new Error('No current activity.');
  });
  expect(await createNativeImagePicker().pickImage()).toEqual({ status: 'failed' });
});
