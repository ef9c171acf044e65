import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { SlabShape } from '../../utils/api/generated/types.gen';
import { ShapeThumbnail } from '../drawing/ShapeThumbnail';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CORNER_RADIUS } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useScaledWindowWidth } from '../ui/useTextScale';

const SLAB_SHAPES: readonly SlabShape[] = ['rectangle', 'lShape', 'circle', 'polygon'];
/** Below this scaled width, a label beside its thumbnail would wrap. */
const COMPACT_WINDOW_WIDTH = 350;

const Tile = styled(Touchable)<{ $isCompact: boolean }>`
  flex-direction: ${({ $isCompact }) => ($isCompact ? 'column' : 'row')};
  flex-grow: 1;
  flex-basis: 40%;
  align-items: center;
  gap: ${({ $isCompact }) => ($isCompact ? 4 : 10)}px;
  padding: 10px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A two-column grid with one tile per element that can be started. */
export function ElementShortcuts({
  onSelect,
}: {
  onSelect: (shape: SlabShape) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  return (
    <Row isWrapping gap={10} align="stretch">
      {SLAB_SHAPES.map((shape) => (
        <Tile
          key={shape}
          $isCompact={isCompact}
          label={t(`jobs.shortcuts.${shape}`)}
          onPress={() => onSelect(shape)}
        >
          <ShapeThumbnail shape={shape} size={isCompact ? 40 : 48} />
          <Text variant="title">{t(`jobs.shortcuts.${shape}`)}</Text>
        </Tile>
      ))}
    </Row>
  );
}
