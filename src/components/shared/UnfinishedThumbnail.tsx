import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from '../ui/Icon';

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  border: 1.5px dashed ${({ theme }) => theme.colors.textMuted};
  border-radius: 10px;
`;

/** The thumbnail of a job or element that has no valid outline yet. */
export function UnfinishedThumbnail({ size }: { size: number }): ReactElement {
  return (
    <Tile style={{ width: size, height: size }}>
      <Icon glyph={PencilRuler} color="textMuted" />
    </Tile>
  );
}
