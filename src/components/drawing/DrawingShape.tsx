import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Entity, TextEntity } from '../../utils/drawing/drawing';
import { convertToViewport, type Frame } from '../../utils/drawing/frame';
import { createContourPath, createLineSetPath } from '../../utils/drawing/svgPath';
import { LAYER_STYLES } from './layerStyles';

interface DrawingShapeProps {
  entity: Exclude<Entity, TextEntity>;
  frame: Frame;
  isHighlighted: boolean;
  strokeScale: number;
}

const HIGHLIGHT_STROKE_SCALE = 1.6;
const HIGHLIGHT_RADIUS_SCALE = 2.2;

export const DrawingShape = memo(function DrawingShape({
  entity,
  frame,
  isHighlighted,
  strokeScale,
}: DrawingShapeProps): ReactElement {
  const { colors } = useTheme();
  const style = LAYER_STYLES[entity.layer];
  const color = isHighlighted ? colors.accent : colors[style.color];

  if (entity.type === 'circle') {
    const { x, y } = convertToViewport(entity.center, frame);
    const radiusPt = entity.radiusFt * frame.pointsPerFoot;
    const radiusScale = isHighlighted ? HIGHLIGHT_RADIUS_SCALE : 1;
    return <Circle cx={x} cy={y} r={radiusPt * radiusScale} fill={color} />;
  }

  if (entity.type === 'region') {
    const path = entity.contours.map((contour) => createContourPath(contour, true, frame)).join('');
    return <Path d={path} fill={color} fillOpacity={style.opacity} fillRule="evenodd" />;
  }

  return (
    <Path
      d={
        entity.type === 'lineSet'
          ? createLineSetPath(entity.lines, frame)
          : createContourPath(entity.contour, entity.isClosed, frame)
      }
      fill="none"
      stroke={color}
      strokeOpacity={style.opacity}
      strokeWidth={style.strokeWidthPt * strokeScale * (isHighlighted ? HIGHLIGHT_STROKE_SCALE : 1)}
      strokeDasharray={style.dashPattern?.map((lengthPt) => lengthPt * strokeScale)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
