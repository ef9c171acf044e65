import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { JobElement } from '../../utils/api/generated/types.gen';
import { SAMPLE_ELEMENTS } from '../../utils/drawing/sampleElements';
import { ElementThumbnail } from '../drawing/ElementThumbnail';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CORNER_RADIUS } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useScaledWindowWidth } from '../ui/useTextScale';

const ELEMENT_TYPES = ['slab', 'foundation', 'steps', 'pier'] as const;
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
  onSelect: (type: JobElement['type']) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  return (
    <Row isWrapping gap={10} align="stretch">
      {ELEMENT_TYPES.map((type) => (
        <Tile
          key={type}
          $isCompact={isCompact}
          label={t(`elementEditor.typeNames.${type}`)}
          onPress={() => onSelect(type)}
        >
          <ElementThumbnail element={SAMPLE_ELEMENTS[type]} size={isCompact ? 40 : 48} />
          <Text variant="title">{t(`elementEditor.typeNames.${type}`)}</Text>
        </Tile>
      ))}
    </Row>
  );
}
