import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from './theme';

const MIN_SIZE_STYLE = { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE };
const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, the minimum target size and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        MIN_SIZE_STYLE,
        style,
        pressed && PRESSED_STYLE,
        props.disabled && DISABLED_STYLE,
      ]}
    />
  );
}
