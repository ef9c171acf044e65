import type { ReactElement } from 'react';
import { Text } from './Text';
import type { ColorName } from './theme';

interface QuantityTextProps {
  quantity: { value: string; unit: string };
  variant?: 'number' | 'heading';
  color?: ColorName;
  unitColor?: ColorName;
}

/** A bold figure with its unit on the same baseline. */
export function QuantityText({
  quantity,
  variant = 'number',
  color,
  unitColor = 'textMuted',
}: QuantityTextProps): ReactElement {
  return (
    <Text variant={variant} color={color} style={{ flexShrink: 0 }}>
      {quantity.value}
      {quantity.unit ? (
        <Text variant="captionStrong" color={unitColor} style={{ lineHeight: undefined }}>
          {` ${quantity.unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
