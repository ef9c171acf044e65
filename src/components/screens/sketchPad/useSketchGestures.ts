import { useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../utils/geometry/point';
import { useStableCallback } from './useStableCallback';

const DRAG_THRESHOLD_PT = 6;

/** Every point is in viewport coordinates. */
interface SketchGestureHandlers {
  onDragStart: (point: Point) => void;
  onDragMove: (point: Point) => void;
  onDragEnd: (isCanceled: boolean) => void;
  onTap: (point: Point) => void;
  onZoom: (factor: number, focus: Point) => void;
  onPan: (changePt: Point) => void;
}

/** Writes `fingerPosition` on the UI thread. The worklets capture no geometry and send only points. */
export function useSketchGestures(
  fingerPosition: SharedValue<Point>,
  handlers: SketchGestureHandlers,
): ReturnType<typeof useCompetingGestures> {
  const onDragStart = useStableCallback(handlers.onDragStart);
  const onDragMove = useStableCallback(handlers.onDragMove);
  const onDragEnd = useStableCallback(handlers.onDragEnd);
  const onTap = useStableCallback(handlers.onTap);
  const onZoom = useStableCallback(handlers.onZoom);
  const onPan = useStableCallback(handlers.onPan);
  const startPosition = useSharedValue({ x: 0, y: 0 });

  // Memoized because the canvas renders in every frame of a drag.
  const dragConfig = useMemo(
    (): PanGestureConfig => ({
      maxPointers: 1,
      minDistance: DRAG_THRESHOLD_PT,
      onBegin: ({ x, y }) => {
        'worklet';
        startPosition.set({ x, y });
      },
      onActivate: ({ x, y }) => {
        'worklet';
        fingerPosition.set({ x, y });
        scheduleOnRN(onDragStart, startPosition.get());
        scheduleOnRN(onDragMove, { x, y });
      },
      onUpdate: ({ x, y }) => {
        'worklet';
        fingerPosition.set({ x, y });
        scheduleOnRN(onDragMove, { x, y });
      },
      onDeactivate: ({ canceled, numberOfPointers }) => {
        'worklet';
        scheduleOnRN(onDragEnd, canceled || numberOfPointers > 1);
      },
    }),
    [fingerPosition, startPosition, onDragStart, onDragMove, onDragEnd],
  );
  const drag = usePanGesture(dragConfig);
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD_PT,
    // Otherwise the tap cancels the press of a dimension label on Android and iOS.
    cancelsJSResponder: false,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y });
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      scheduleOnRN(onZoom, scaleChange, { x: focalX, y: focalY });
    },
  });
  const pan = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      scheduleOnRN(onPan, { x: changeX, y: changeY });
    },
  });
  // A tap measures the centroid of its pointers, so a symmetric pinch must cancel it.
  return useCompetingGestures(tap, useSimultaneousGestures(drag, pinch, pan));
}
