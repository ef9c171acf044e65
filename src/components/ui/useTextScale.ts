import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Returns the rendered text size relative to the default: 1.3 at 130%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useTheme().textScale;
}

/** Returns the window width divided by the text scale, for layouts that depend on how much text fits. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useTextScale();
}
