import { NativeModules, PixelRatio } from 'react-native';

const captureRef = jest.fn();
NativeModules.RNViewShot = { captureRef };
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 7);
jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
const { captureNativeView } = jest.requireActual('../../../src/utils/platform/captureNativeView');

const view = { measure: (onMeasure: (...frame: number[]) => void) => onMeasure(0, 0, 400, 300) };

beforeEach(() => captureRef.mockResolvedValue('iVBO'));

it('returns the bytes of the capture', async () => {
  expect(await captureNativeView(view, { widthPx: 2400 })).toEqual(Uint8Array.of(0x89, 0x50, 0x4e));
});

it('requests 2400 × 1800 px as 800 × 600 pt on a 3x iPhone', async () => {
  await captureNativeView(view, { widthPx: 2400 });
  expect(captureRef.mock.lastCall[1]).toMatchObject({ format: 'png', width: 800, height: 600 });
});

it('rejects if the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));
  await expect(captureNativeView(view, { widthPx: 2400 })).rejects.toThrow('Failed to capture');
});
