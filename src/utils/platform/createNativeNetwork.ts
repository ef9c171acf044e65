import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from './services';

export function createNativeNetwork(): Network {
  // Reachability polls a Google URL on iOS. The app's own requests show whether the API answers.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => {
      let isOnline: boolean | undefined;
      function publishStatus(nextIsOnline: boolean): void {
        if (nextIsOnline === isOnline) return;
        isOnline = nextIsOnline;
        listener(nextIsOnline);
      }

      // isConnected is null while unknown, which must not block a request.
      const unsubscribe = addEventListener((state) => publishStatus(state.isConnected !== false));
      // NetInfo calls back synchronously only if it already has a state.
      publishStatus(isOnline ?? true);
      return unsubscribe;
    },
  };
}
