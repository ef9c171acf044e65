import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Path, Polyline, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import { convertToModel, type Viewport } from '../../../utils/drawing/frame';
import { createContourPath } from '../../../utils/drawing/svgPath';
import type { Bounds } from '../../../utils/geometry/bounds';
import type { Point } from '../../../utils/geometry/point';
import { getSnapStepFt } from '../../../utils/sketch/snap';
import { BlueprintGrid } from '../../drawing/BlueprintGrid';
import { useFormatter } from '../../ui/FormatterContext';
import { AreaLabel } from './AreaLabel';
import { DimensionLabel } from './DimensionLabel';
import { listDimensions } from './dimensionLayout';
import { DragOverlay } from './DragOverlay';
import { EmptySketch } from './EmptySketch';
import { ScaleBar } from './ScaleBar';
import { createTapEdit, describeDragEdit, findDragTarget } from './sketchDrag';
import { SketchOutline, type SketchFocus } from './SketchOutline';
import { createSketchFrame, panBounds, zoomBounds } from './sketchView';
import { HIT_RADIUS_PT, useSketchDrag } from './useSketchDrag';
import { useSketchGestures } from './useSketchGestures';
import type { SketchPad } from './useSketchPad';

interface SketchCanvasProps {
  pad: SketchPad;
  job: Job;
  element: JobElement | null;
  viewport: Viewport;
}

export function SketchCanvas({ pad, job, element, viewport }: SketchCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { tool, refusedSketch } = pad;
  const frame = createSketchFrame(pad.visibleBounds, viewport);
  const stepFt = getSnapStepFt(frame.pointsPerFoot, formatter.unitSystem);
  const { drag, isSpringingBack, fingerPosition, startDrag, moveDrag, endDrag } = useSketchDrag({
    sketch: pad.sketch,
    tool,
    frame,
    stepFt,
    onEdit: pad.commitEdit,
    onStroke: pad.commitStroke,
  });

  function handleTap(pointPt: Point): void {
    const point = convertToModel(pointPt, frame);
    const radiusFt = HIT_RADIUS_PT / frame.pointsPerFoot;
    if (tool === 'draw') {
      pad.commitStroke([point]);
    } else if (tool === 'curve') {
      const target = findDragTarget(pad.sketch, tool, point, radiusFt);
      if (target) pad.openEdge(target.index);
    } else if (tool !== 'move') {
      const edit = createTapEdit(pad.sketch, tool, point, radiusFt);
      if (edit) pad.commitEdit(edit);
    }
  }

  /** On iOS a one-finger drag stays active when a second finger lands, so it is canceled here. */
  function changeView(transformBounds: (bounds: Bounds) => Bounds): void {
    endDrag(true);
    pad.changeView(transformBounds);
  }

  const gesture = useSketchGestures(fingerPosition, {
    onDragStart: startDrag,
    onDragMove: moveDrag,
    onDragEnd: endDrag,
    onTap: handleTap,
    onZoom: (factor, focusPt) =>
      changeView((bounds) => zoomBounds(bounds, factor, convertToModel(focusPt, frame))),
    onPan: (changePt) => changeView((bounds) => panBounds(bounds, changePt, frame.pointsPerFoot)),
  });

  const handleDrag = drag?.type === 'handle' ? drag : null;
  const preview = handleDrag?.preview;
  const sketch = preview?.sketch ?? pad.sketch;
  const isValid = preview?.isValid ?? true;
  const isOutlineVisible = sketch.outline.length > 0 && drag?.type !== 'stroke';
  const focus: SketchFocus | null = handleDrag
    ? {
        type: handleDrag.target.type === 'moveCorner' ? 'corner' : 'edge',
        index: handleDrag.target.index,
      }
    : pad.focus;
  const focusedEdgeIndex = focus?.type === 'edge' ? focus.index : null;
  const dimensions =
    isOutlineVisible && isValid
      ? listDimensions(sketch, frame, focusedEdgeIndex).filter(
          ({ edgeIndex }) => !preview || edgeIndex !== focusedEdgeIndex,
        )
      : [];
  const areDimensionsPressable = tool === 'move' || tool === 'curve';
  const size = { width: viewport.widthPt, height: viewport.heightPt };

  function describePreview(): string | null {
    if (!preview) return null;
    return isValid
      ? describeDragEdit(preview.edit, sketch, t, formatter)
      : t('sketchPad.readout.invalid');
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[size, styles.surface]}>
          <View accessible role="img" aria-label={t('sketchPad.canvas')} style={styles.passive}>
            <Svg {...size}>
              <BlueprintGrid {...viewport} />
              <Path
                d={dimensions.map(({ linePath }) => linePath).join('')}
                stroke={colors.canvasMuted}
              />
              {isOutlineVisible && (
                <SketchOutline
                  sketch={sketch}
                  frame={frame}
                  focus={focus}
                  isValid={isValid}
                  hasBowHandles={tool === 'curve'}
                />
              )}
              {refusedSketch && !drag && (
                <Path
                  d={createContourPath(refusedSketch, true, frame)}
                  fill="none"
                  stroke={colors.canvasError}
                  strokeWidth={2.5}
                  strokeDasharray={[6, 5]}
                />
              )}
              {drag?.type === 'stroke' && (
                <Polyline
                  points={drag.pointsPt.flatMap(({ x, y }) => [x, y])}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={4}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
            </Svg>
          </View>
          <View
            style={[
              StyleSheet.absoluteFill,
              areDimensionsPressable ? styles.container : styles.passive,
            ]}
          >
            {dimensions.map((dimension) => (
              <DimensionLabel
                key={dimension.edgeIndex}
                dimension={dimension}
                isFocused={dimension.edgeIndex === focusedEdgeIndex}
                onPress={() => pad.openEdge(dimension.edgeIndex)}
              />
            ))}
          </View>
          {isOutlineVisible && isValid && (
            <AreaLabel
              sketch={sketch}
              job={job}
              element={element}
              frame={frame}
              viewport={viewport}
            />
          )}
          <ScaleBar pointsPerFoot={frame.pointsPerFoot} stepFt={stepFt} />
          {pad.isEmpty && !drag && <EmptySketch />}
        </View>
      </GestureDetector>
      {(preview || isSpringingBack) && (
        <DragOverlay
          fingerPosition={fingerPosition}
          isValid={preview?.isValid ?? false}
          readout={describePreview()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  container: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
