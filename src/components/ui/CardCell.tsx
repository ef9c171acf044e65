import { styled } from 'styled-components/native';
import { CORNER_RADIUS } from './theme';

/** One row with its share of a card's border: a virtualized list has no view around its rows. */
export const CardCell = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? CORNER_RADIUS : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? CORNER_RADIUS : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? CORNER_RADIUS : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? CORNER_RADIUS : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
