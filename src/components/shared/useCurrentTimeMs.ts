import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

const UPDATE_INTERVAL_MS = 60_000;

/** The device clock's reading, updated every minute and on return to the foreground. */
export function useCurrentTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') updateTime();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return timeMs;
}
