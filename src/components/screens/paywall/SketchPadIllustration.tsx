import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const STROKE_PATH =
  'M14 138C12 112 17 84 13 62C24 28 66 26 78 58C82 70 76 82 81 92C96 95 110 89 121 93C125 108 119 124 122 140C88 136 52 143 8 136';
const ARROW_PATH = 'M136 92h22m-8 -8l8 8l-8 8';
const STRAIGHT_EDGES_PATH = 'M176 60V140H282V92H242V60';
const ARC_PATH = 'A40 40 0 0 0 176 60';
const CORNERS = [
  [176, 60],
  [176, 140],
  [282, 140],
  [282, 92],
  [242, 92],
  [242, 60],
];

/** A rough stroke beside the outline that it becomes. */
export function SketchPadIllustration(): ReactElement {
  const { colors } = useTheme();
  const line = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  return (
    <Svg width={292} height={160}>
      <Path d={STROKE_PATH} stroke={colors.canvasMuted} {...line} />
      <Path d={ARROW_PATH} stroke={colors.rebar} {...line} />
      <Path d={STRAIGHT_EDGES_PATH + ARC_PATH} fill={colors.canvasTrack} />
      <Path d={STRAIGHT_EDGES_PATH} stroke={colors.canvasLine} {...line} />
      <Path d={`M242 60${ARC_PATH}`} stroke={colors.accent} {...line} />
      {CORNERS.map(([x, y]) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={5}
          fill={colors.canvas}
          stroke={colors.canvasLine}
          strokeWidth={2}
        />
      ))}
      <Circle cx={209} cy={42.6} r={14} fill={colors.accent} opacity={0.3} />
      <Circle cx={209} cy={42.6} r={7} fill={colors.accent} />
    </Svg>
  );
}
