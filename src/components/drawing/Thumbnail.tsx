import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { styled } from 'styled-components/native';
import type { Drawing } from '../../utils/drawing/drawing';
import { DrawingEntities } from './DrawingEntities';

interface ThumbnailProps {
  drawing: Drawing;
  size: number;
}

const CORNER_RADIUS_RATIO = 0.2;
const STROKE_SCALE = 0.7;

const Tile = styled.View`
  background-color: ${({ theme }) => theme.colors.canvas};
`;

/** Hidden from screen readers: the row or tile that holds it carries the label. */
export function Thumbnail({ drawing, size }: ThumbnailProps): ReactElement {
  return (
    <Tile
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Svg width={size} height={size}>
        <DrawingEntities drawing={drawing} strokeScale={STROKE_SCALE} />
      </Svg>
    </Tile>
  );
}
