import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { decodeBase64 } from './base64';

function measureAspectRatio(view: View): Promise<number> {
  return new Promise((resolve) => view.measure((_x, _y, width, height) => resolve(width / height)));
}

export async function captureNativeView(
  view: View,
  { widthPx }: { widthPx: number },
): Promise<Uint8Array> {
  // The library scales only if it receives both `width` and `height`.
  const heightPx = widthPx / (await measureAspectRatio(view));
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: widthPx,
    height: heightPx,
    sizeUnit: 'px',
  });
  return decodeBase64(base64);
}
