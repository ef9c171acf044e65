import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The mark: a three-quarter disc with a square as the fourth quarter. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 36 36" aria-hidden>
      <Rect width={36} height={36} rx={8} fill={colors.canvas} />
      <Path d="M17.5 28A10.5 10.5 0 1 1 28 17.5H17.5Z" fill={colors.canvasLine} />
      <Rect x={19} y={19} width={10} height={10} rx={1} fill={colors.accent} />
    </Svg>
  );
}
