import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { AccountState } from '../../../dev/fakes/setAccountState';
import type { RootStackParamList } from '../../../src/components/navigation/routes';
import { useRequirePaid } from '../../../src/components/shared/useRequirePaid';
import { startTrial } from '../../../src/state/session/sessionThunks';
import { createSignedInPhone } from '../../state/session/createTestPhone';

const Stack = createNativeStackNavigator<RootStackParamList>();

async function requestPaidAction(state: AccountState) {
  const { store } = await createSignedInPhone(state);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
          <Stack.Screen name="Paywall">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );
  const { result } = renderHook(useRequirePaid, { wrapper });
  const action = jest.fn();
  act(() => result.current('savedJobs', action));
  return { store, navigation, action };
}

test('runs the action at once for a paid user', async () => {
  const { action } = await requestPaidAction('trial');
  expect(action).toHaveBeenCalledTimes(1);
});

test('opens the paywall for a free user', async () => {
  const { navigation } = await requestPaidAction('free');
  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
});

test('runs the action on return with a trial', async () => {
  const { store, navigation, action } = await requestPaidAction('free');
  await store.dispatch(startTrial());
  act(() => navigation.goBack());
  expect(action).toHaveBeenCalledTimes(1);
});

test('drops the action on return without a subscription', async () => {
  const { navigation, action } = await requestPaidAction('free');
  act(() => navigation.goBack());
  expect(action).not.toHaveBeenCalled();
});
