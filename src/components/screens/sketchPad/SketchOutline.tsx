import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { convertToViewport, type Frame } from '../../../utils/drawing/frame';
import { createContourPath, createLineSetPath } from '../../../utils/drawing/svgPath';
import { listEdges } from '../../../utils/geometry/contour';
import { getEdgeMidpoint, type Edge } from '../../../utils/geometry/edge';
import type { Sketch } from '../../../utils/sketch/sketch';
import { LAYER_STYLES } from '../../drawing/layerStyles';

export interface SketchFocus {
  type: 'corner' | 'edge';
  index: number;
}

interface SketchOutlineProps {
  sketch: Sketch;
  frame: Frame;
  focus: SketchFocus | null;
  isValid: boolean;
  hasBowHandles: boolean;
}

function createEdgePath({ start, end, bulge }: Edge, frame: Frame): string {
  return createContourPath(
    { outline: [start, end], arcs: [{ edgeIndex: 0, bulge }] },
    false,
    frame,
  );
}

export function SketchOutline({
  sketch,
  frame,
  focus,
  isValid,
  hasBowHandles,
}: SketchOutlineProps): ReactElement {
  const { colors } = useTheme();
  const edges = listEdges(sketch);
  const lineColor = isValid ? colors.canvasLine : colors.canvasError;
  const focusColor = isValid ? colors.accent : colors.canvasError;
  const cutoutsPath = sketch.cutouts
    .map((cutout) => createContourPath(cutout, true, frame))
    .join('');
  const chordsPath = createLineSetPath(
    edges.filter(({ arc }) => arc),
    frame,
  );

  function getColor(type: SketchFocus['type'], index: number): string {
    return focus?.type === type && focus.index === index ? focusColor : lineColor;
  }

  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d={createContourPath(sketch, true, frame) + cutoutsPath}
        fill={lineColor}
        fillOpacity={LAYER_STYLES.concrete.opacity}
        fillRule="evenodd"
      />
      <Path d={cutoutsPath} stroke={lineColor} strokeWidth={1.5} />
      <Path d={chordsPath} stroke={colors.canvasMuted} strokeDasharray={[4, 5]} />
      {edges.map((edge, index) => (
        <Path
          key={index}
          d={createEdgePath(edge, frame)}
          stroke={getColor('edge', index)}
          strokeWidth={sketch.thickEdges.some(({ edgeIndex }) => edgeIndex === index) ? 5 : 2.5}
          strokeDasharray={sketch.unformedEdgeIndexes.includes(index) ? [0.1, 7] : undefined}
        />
      ))}
      {hasBowHandles &&
        edges.map((edge, index) => {
          const { x, y } = convertToViewport(getEdgeMidpoint(edge), frame);
          return <Circle key={index} cx={x} cy={y} r={5} fill={getColor('edge', index)} />;
        })}
      {sketch.outline.map((corner, index) => {
        const { x, y } = convertToViewport(corner, frame);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={8}
            fill={colors.canvas}
            stroke={getColor('corner', index)}
            strokeWidth={2.5}
          />
        );
      })}
    </G>
  );
}
