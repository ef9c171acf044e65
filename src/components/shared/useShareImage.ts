import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ShareResult } from '../../utils/platform/services';
import { useServices } from './ServicesContext';

type ShareImage = (
  viewRef: RefObject<View | null>,
  fileName: string,
  widthPx: number,
) => Promise<ShareResult>;

/** Returns a function that captures a view as a PNG and opens the system's share sheet. */
export function useShareImage(): ShareImage {
  const { captureView, share } = useServices();

  return async function shareImage(viewRef, fileName, widthPx) {
    // The view is unmounted if the user left the screen before the capture started.
    if (!viewRef.current) return { status: 'cancelled' };
    const bytes = await captureView(viewRef.current, { widthPx });
    return share.shareFile({ fileName, mimeType: 'image/png', bytes });
  };
}
