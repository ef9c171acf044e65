import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Tag from 'lucide-react-native/icons/tag';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { name: 'Jobs', labelKey: 'jobs.title', icon: HardHat },
  { name: 'PriceBook', labelKey: 'priceBook.title', icon: Tag },
  { name: 'Settings', labelKey: 'settings.title', icon: Settings },
] as const;

const Bar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Replaces the default bar, whose fixed height clips its labels at large text sizes. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bar role="tablist" style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={{ flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 2 }}
          >
            <Icon glyph={icon} color={color} size={24} />
            <Text variant="captionStrong" color={color}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Bar>
  );
}
