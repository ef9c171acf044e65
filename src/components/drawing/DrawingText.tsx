import { memo, type ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { TextEntity } from '../../utils/drawing/drawing';
import { convertToViewport, type Frame } from '../../utils/drawing/frame';
import { LAYER_STYLES } from './layerStyles';

interface DrawingTextProps {
  entity: TextEntity;
  frame: Frame;
  isHighlighted: boolean;
}

/** The height of a digit in Barlow, as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.7;
const BOX_RADIUS_PT = 6;

export const DrawingText = memo(function DrawingText({
  entity,
  frame,
  isHighlighted,
}: DrawingTextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const { color, textColor = color } = LAYER_STYLES[entity.layer];
  const { x, y } = convertToViewport(entity.center, frame);
  const rotationDeg = (Math.atan2(-entity.direction.y, entity.direction.x) * 180) / Math.PI;
  return (
    <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${rotationDeg.toFixed(2)})`}>
      <Rect
        x={-entity.boxWidthPt / 2}
        y={-entity.boxHeightPt / 2}
        width={entity.boxWidthPt}
        height={entity.boxHeightPt}
        rx={BOX_RADIUS_PT}
        fill={isHighlighted ? colors.accent : colors.canvas}
      />
      <Text
        y={(entity.fontSizePt * CAP_HEIGHT_RATIO) / 2}
        textAnchor="middle"
        fontFamily={fonts.numberSemiBold}
        fontSize={entity.fontSizePt}
        fill={isHighlighted ? colors.onAccent : colors[textColor]}
      >
        {entity.text}
      </Text>
    </G>
  );
});
