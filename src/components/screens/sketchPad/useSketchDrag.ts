import { useRef, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertToModel, type Frame } from '../../../utils/drawing/frame';
import type { Point } from '../../../utils/geometry/point';
import { applyEdit } from '../../../utils/sketch/applyEdit';
import type { Sketch } from '../../../utils/sketch/sketch';
import { useServices } from '../../shared/ServicesContext';
import {
  createDragEdit,
  findDragTarget,
  type DragEdit,
  type DragTarget,
  type SketchTool,
} from './sketchDrag';

export const HIT_RADIUS_PT = 24;
const SPRING_CONFIG = { duration: 400, dampingRatio: 0.6 };

interface DragPreview {
  edit: DragEdit;
  sketch: Sketch;
  isValid: boolean;
  snapId: string;
}

interface HandleDrag {
  type: 'handle';
  target: DragTarget;
  startPt: Point;
  preview: DragPreview | null;
}

type Drag = HandleDrag | { type: 'stroke'; pointsPt: Point[] };

interface SketchDragOptions {
  sketch: Sketch;
  tool: SketchTool;
  frame: Frame;
  stepFt: number;
  onEdit: (edit: DragEdit) => void;
  /** `points` are in model feet. */
  onStroke: (points: Point[]) => void;
}

interface SketchDrag {
  drag: Drag | null;
  isSpringingBack: boolean;
  fingerPosition: SharedValue<Point>;
  startDrag: (pointPt: Point) => void;
  moveDrag: (pointPt: Point) => void;
  endDrag: (isCanceled: boolean) => void;
}

/** Previews a drag in component state, and calls `onEdit` or `onStroke` once, on release. */
export function useSketchDrag({
  sketch,
  tool,
  frame,
  stepFt,
  onEdit,
  onStroke,
}: SketchDragOptions): SketchDrag {
  const { haptics } = useServices();
  const fingerPosition = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const [isSpringingBack, setIsSpringingBack] = useState(false);
  // Several touch events can arrive between two renders.
  const latestDrag = useRef<Drag | null>(null);

  function updateDrag(nextDrag: Drag | null): void {
    latestDrag.current = nextDrag;
    setDrag(nextDrag);
  }

  function startDrag(startPt: Point): void {
    if (tool === 'draw') {
      updateDrag({ type: 'stroke', pointsPt: [startPt] });
      return;
    }
    const radiusFt = HIT_RADIUS_PT / frame.pointsPerFoot;
    const target = findDragTarget(sketch, tool, convertToModel(startPt, frame), radiusFt);
    updateDrag(target && { type: 'handle', target, startPt, preview: null });
  }

  function moveHandle(current: HandleDrag, pointPt: Point): void {
    const start = convertToModel(current.startPt, frame);
    const end = convertToModel(pointPt, frame);
    const translationFt = { x: end.x - start.x, y: end.y - start.y };
    const { edit, snapId } = createDragEdit(sketch, current.target, translationFt, stepFt);
    if (snapId !== current.preview?.snapId) haptics.playCue('selection');
    updateDrag({ ...current, preview: { edit, snapId, ...applyEdit(sketch, edit) } });
  }

  function moveDrag(pointPt: Point): void {
    const current = latestDrag.current;
    if (current?.type === 'handle') moveHandle(current, pointPt);
    if (current?.type === 'stroke')
      updateDrag({ ...current, pointsPt: [...current.pointsPt, pointPt] });
  }

  function returnHandle({ x, y }: Point): void {
    setIsSpringingBack(true);
    fingerPosition.set(
      withSpring({ x, y }, SPRING_CONFIG, () => {
        'worklet';
        scheduleOnRN(setIsSpringingBack, false);
      }),
    );
  }

  function endDrag(isCanceled: boolean): void {
    const current = latestDrag.current;
    updateDrag(null);
    if (!current || isCanceled) return;
    if (current.type === 'stroke') {
      onStroke(current.pointsPt.map((pointPt) => convertToModel(pointPt, frame)));
    } else if (current.preview) {
      if (!current.preview.isValid) returnHandle(current.startPt);
      onEdit(current.preview.edit);
    }
  }

  return { drag, isSpringingBack, fingerPosition, startDrag, moveDrag, endDrag };
}
