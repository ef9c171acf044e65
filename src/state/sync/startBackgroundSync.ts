import type { AppStore } from '../createStore';
import { selectUserJobs } from '../jobs/jobSelectors';
import type { RootState } from '../rootState';
import { selectIsOnline, selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { createSyncScheduler, type SyncScheduler } from './createSyncScheduler';
import { syncInBackground } from './syncThunks';

function hasAccessChanged(previous: RootState, current: RootState): boolean {
  return (
    selectUserId(current) !== selectUserId(previous) ||
    (selectIsOnline(current) && !selectIsOnline(previous)) ||
    (selectIsPaid(current) && !selectIsPaid(previous))
  );
}

function hasNewChange(previous: RootState, current: RootState): boolean {
  const previousEntries = selectUserJobs(previous).entries;
  const { entries } = selectUserJobs(current);
  return (
    entries !== previousEntries &&
    Object.entries(entries).some(
      ([jobId, { unsent, failure }]) =>
        unsent && !failure && unsent !== previousEntries[jobId]?.unsent,
    )
  );
}

/** Syncs at once, and then after an edit, a sign-in, a new subscription or a regained network. */
export function startBackgroundSync(store: AppStore): SyncScheduler {
  const scheduler = createSyncScheduler(() => store.dispatch(syncInBackground()));
  let previous = store.getState();
  const unsubscribe = store.subscribe(() => {
    const current = store.getState();
    if (hasAccessChanged(previous, current)) scheduler.syncNow();
    else if (hasNewChange(previous, current)) scheduler.syncSoon();
    previous = current;
  });
  scheduler.syncNow();

  return {
    ...scheduler,
    stop() {
      unsubscribe();
      scheduler.stop();
    },
  };
}
