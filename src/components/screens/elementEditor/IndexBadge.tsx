import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Text } from '../../ui/Text';

const Tile = styled.View<{ $isActive: boolean }>`
  align-self: center;
  align-items: center;
  min-width: 26px;
  padding: 3px 4px;
  border-radius: 8px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'accent' : 'surfaceMuted']};
`;

/** The number of a list entry, counted from 1 as on the drawing. */
export const IndexBadge = memo(function IndexBadge({
  index,
  isActive,
}: {
  index: number;
  isActive: boolean;
}): ReactElement {
  return (
    <Tile aria-hidden $isActive={isActive}>
      <Text variant="captionStrong" color={isActive ? 'onAccent' : 'text'}>
        {index + 1}
      </Text>
    </Tile>
  );
});
