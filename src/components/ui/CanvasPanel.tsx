import { styled } from 'styled-components/native';
import { CORNER_RADIUS } from './theme';

/** The blueprint-colored card that holds a screen's main figure. */
export const CanvasPanel = styled.View`
  padding: 16px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

export const CanvasDivider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.canvasTrack};
`;
