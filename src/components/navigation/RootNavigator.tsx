import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import { useAppStore } from '../../state/hooks';
import { selectRestorableRoutes, stackChanged } from '../../state/navigation/navigationSlice';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { CutListScreen } from '../screens/cutList/CutListScreen';
import { DescribeScreen } from '../screens/describe/DescribeScreen';
import { DescribeReviewScreen } from '../screens/describeReview/DescribeReviewScreen';
import { ElementEditorScreen } from '../screens/elementEditor/ElementEditorScreen';
import { JobDetailsScreen } from '../screens/jobDetails/JobDetailsScreen';
import { JobEditorScreen } from '../screens/jobEditor/JobEditorScreen';
import { LastTruckScreen } from '../screens/lastTruck/LastTruckScreen';
import { LocationScreen } from '../screens/location/LocationScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PlanSheetScreen } from '../screens/planSheet/PlanSheetScreen';
import { PourScreen } from '../screens/pour/PourScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SketchPadScreen } from '../screens/sketchPad/SketchPadScreen';
import { TitleBlockScreen } from '../screens/titleBlock/TitleBlockScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { useSessionLifecycle } from '../shared/useSessionLifecycle';
import { useSyncLifecycle } from '../shared/useSyncLifecycle';
import type { Theme } from '../ui/theme';
import { useReducedMotion } from '../ui/useReducedMotion';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const store = useAppStore();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => ({
    routes: [{ name: 'Tabs' }, ...selectRestorableRoutes(store.getState())],
  }));
  useSessionLifecycle();
  useSyncLifecycle();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => store.dispatch(stackChanged(state?.routes ?? []))}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="JobEditor" component={JobEditorScreen} />
        <Stack.Screen name="JobDetails" component={JobDetailsScreen} />
        <Stack.Screen name="Location" component={LocationScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="ElementEditor" component={ElementEditorScreen} />
        <Stack.Screen name="Describe" component={DescribeScreen} />
        <Stack.Screen name="DescribeReview" component={DescribeReviewScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="CutList" component={CutListScreen} />
        <Stack.Screen name="Pour" component={PourScreen} />
        <Stack.Screen name="TitleBlock" component={TitleBlockScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="PlanSheet" component={PlanSheetScreen} />
        <Stack.Screen name="LastTruck" component={LastTruckScreen} />
        <Stack.Screen
          name="SketchPad"
          component={SketchPadScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
