import type { ViewStyle } from 'react-native';
import { CORNER_RADIUS, type Theme } from './theme';

/** Returns the frame of a field. The padding offsets the border, so focus does not move the content. */
export function getFieldFrameStyle(
  { colors }: Theme,
  isFocused: boolean,
  isInvalid: boolean,
): ViewStyle {
  const borderWidth = isFocused || isInvalid ? 2 : 1;
  const validColor = isFocused ? colors.accentBorder : colors.border;
  return {
    borderWidth,
    borderColor: isInvalid ? colors.riskHigh : validColor,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    paddingHorizontal: 12 - borderWidth,
    paddingVertical: 9 - borderWidth,
  };
}
