import type { AppThunk } from '../rootState';
import { updateClock } from './callApi';
import { checkSession } from './checkSession';
import { selectIsPaid } from './sessionSelectors';
import { networkChanged } from './sessionSlice';

export const CLOCK_TICK_INTERVAL_MS = 60_000;

export interface SessionMonitor {
  checkNow(): void;
  stop(): void;
}

/**
 * Checks the session at start and on each change of network, and ticks the clock. A tick repeats a
 * failed check, and starts one when it closes the paid gate, since the device clock can be wrong.
 */
export function monitorSession(): AppThunk<SessionMonitor> {
  return (dispatch, getState, { services }) => {
    let hasCheckFailed = false;

    function checkNow(): void {
      void dispatch(checkSession()).then(({ status }) => {
        hasCheckFailed = status === 'failed';
      });
    }

    const timer = setInterval(() => {
      const wasPaid = selectIsPaid(getState());
      dispatch(updateClock());
      if (hasCheckFailed || wasPaid !== selectIsPaid(getState())) checkNow();
    }, CLOCK_TICK_INTERVAL_MS);

    const unsubscribe = services.network.subscribe((isOnline) => {
      dispatch(networkChanged({ isOnline }));
      checkNow();
    });

    return {
      checkNow,
      stop() {
        clearInterval(timer);
        unsubscribe();
      },
    };
  };
}
