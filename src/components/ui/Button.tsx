import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, type ColorName } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'canvas';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  destructive: { content: 'riskHigh', fill: 'riskHighFill' },
  text: { content: 'accentText' },
  canvas: { content: 'canvasLine', fill: 'canvasTrack' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Replaces `icon` with a spinner and ignores presses. */
  isBusy?: boolean;
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isDisabled,
  isBusy = false,
  flex,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      style={[
        { flex, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
        !isText && { minHeight: 54, paddingHorizontal: 12, paddingVertical: 8 },
        fill && { backgroundColor: colors[fill], borderRadius: CORNER_RADIUS },
        border && { borderColor: colors[border], borderWidth: 1 },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon glyph={icon} color={content} size={20} />}
      <Text variant={variant === 'primary' ? 'button' : 'title'} color={content} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} color={content} size={20} />}
    </Touchable>
  );
}
