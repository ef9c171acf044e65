import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useFormatter } from './FormatterContext';
import { QuantityText } from './QuantityText';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px ${SCREEN_MARGIN}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface OrderedVolumeBarProps {
  /** Undefined shows `caption` alone. */
  orderedYd: number | undefined;
  caption: string;
  bottomInset: number;
}

/** A form's footer that shows the order as it changes. */
export function OrderedVolumeBar({
  orderedYd,
  caption,
  bottomInset,
}: OrderedVolumeBarProps): ReactElement {
  const { formatOrderedVolume } = useFormatter();
  return (
    <Bar accessible style={{ paddingBottom: 8 + bottomInset }}>
      {orderedYd !== undefined && (
        <QuantityText
          variant="heading"
          color="canvasLine"
          unitColor="canvasMuted"
          quantity={formatOrderedVolume(orderedYd)}
        />
      )}
      <Text color="canvasMuted">{caption}</Text>
    </Bar>
  );
}
