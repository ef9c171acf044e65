import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** For a tab with a keypad: the tab bar occupies the bottom inset, which a keypad would add again. */
function KeypadTabLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        layout={({ children }) => <KeypadTabLayout>{children}</KeypadTabLayout>}
      />
    </Tab.Navigator>
  );
}
