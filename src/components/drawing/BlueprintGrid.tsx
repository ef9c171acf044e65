import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Viewport } from '../../utils/drawing/frame';

const GRID_PITCH_PT = 18;

function createGridPath({ widthPt, heightPt }: Viewport): string {
  let path = '';
  for (let x = GRID_PITCH_PT; x < widthPt; x += GRID_PITCH_PT) {
    path += `M${x} 0V${heightPt}`;
  }
  for (let y = GRID_PITCH_PT; y < heightPt; y += GRID_PITCH_PT) {
    path += `M0 ${y}H${widthPt}`;
  }
  return path;
}

/** The background pattern of a canvas. Its pitch is unrelated to the scale of the drawing. */
export const BlueprintGrid = memo(function BlueprintGrid(viewport: Viewport): ReactElement {
  const { colors } = useTheme();
  return <Path d={createGridPath(viewport)} stroke={colors.canvasMuted} strokeOpacity={0.07} />;
});
