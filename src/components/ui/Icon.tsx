import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  /** Import from `lucide-react-native/icons/<name>`: the package root adds 1.9 MB to the bundle. */
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
});
