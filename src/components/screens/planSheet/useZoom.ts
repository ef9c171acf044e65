import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  MIN_SCALE,
  scaleTransform,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_FACTOR = 4;
const MAX_TAP_DISTANCE = 16;
const ZOOM_DURATION_MS = 200;

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Updated on the UI thread in every frame of a gesture. */
  liveTransform: SharedValue<ZoomTransform>;
  /** The transform at the end of the last gesture or animation. */
  settledTransform: ZoomTransform;
  multiplyScale: (factor: number) => void;
}

export function useZoom(layout: ZoomLayout): Zoom {
  const liveTransform = useSharedValue(IDENTITY_TRANSFORM);
  const [settledTransform, setSettledTransform] = useState(IDENTITY_TRANSFORM);

  function settleTransform(): void {
    'worklet';
    scheduleOnRN(setSettledTransform, liveTransform.get());
  }

  function animateTransform(target: ZoomTransform): void {
    'worklet';
    liveTransform.set(withTiming({ ...target }, { duration: ZOOM_DURATION_MS }));
    scheduleOnRN(setSettledTransform, target);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = { x: focalX, y: focalY };
      liveTransform.set(scaleTransform(liveTransform.get(), scaleChange, focus, layout));
    },
    onDeactivate: settleTransform,
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = liveTransform.get();
      liveTransform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    },
    onDeactivate: settleTransform,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const current = liveTransform.get();
      animateTransform(
        current.scale > MIN_SCALE
          ? IDENTITY_TRANSFORM
          : scaleTransform(current, DOUBLE_TAP_FACTOR, { x, y }, layout),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  function multiplyScale(factor: number): void {
    const center = { x: layout.viewport.width / 2, y: layout.viewport.height / 2 };
    animateTransform(scaleTransform(settledTransform, factor, center, layout));
  }

  return { gesture, liveTransform, settledTransform, multiplyScale };
}
