import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../state/hooks';
import { startBackgroundSync } from '../../state/sync/startBackgroundSync';

/** Keeps saved jobs in sync while the calling component is mounted. Call it once. */
export function useSyncLifecycle(): void {
  const store = useAppStore();

  useEffect(() => {
    const scheduler = startBackgroundSync(store);
    // The foreground pulls changes, and the background sends edits before the app is suspended.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') scheduler.syncNow();
    });
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [store]);
}
