import type { ReactElement } from 'react';
import { Icon, type IconGlyph } from './Icon';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon glyph={icon} color={color} size={24} />
    </Touchable>
  );
}
