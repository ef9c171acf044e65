import { styled } from 'styled-components/native';
import { CORNER_RADIUS } from './theme';

/** A block with the size of content that is loading. */
export const Skeleton = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;
