import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BarAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

const Bar = styled.View`
  flex-direction: row;
  gap: 6px;
  padding: 0 6px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Actions at the bottom edge of a screen, each an icon over its label. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { fonts } = useTheme();
  return (
    <Bar style={{ paddingBottom: Math.max(bottom - 8, 4) }}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={{
            flexGrow: 1,
            flexShrink: 1,
            alignItems: 'center',
            gap: 2,
            paddingTop: 9,
            paddingBottom: 2,
          }}
        >
          <Icon glyph={icon} size={24} />
          <Text variant="captionStrong" align="center" style={{ fontFamily: fonts.numberSemiBold }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Bar>
  );
}
