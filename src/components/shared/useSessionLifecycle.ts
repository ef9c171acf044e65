import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { updateClock } from '../../state/session/callApi';
import { monitorSession } from '../../state/session/monitorSession';

/** Keeps the session and the paid gate current. Mount it once. */
export function useSessionLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const monitor = dispatch(monitorSession());
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') monitor.checkNow();
      else dispatch(updateClock());
    });
    return () => {
      subscription.remove();
      monitor.stop();
    };
  }, [dispatch]);
}
