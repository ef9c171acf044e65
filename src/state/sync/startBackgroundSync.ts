import type { AppStore } from '../createStore';
import { selectUserJobs } from '../jobs/jobSelectors';
import { selectUserPriceBook } from '../priceBook/priceBookSelectors';
import { countPriceChanges } from '../priceBook/priceChanges';
import type { RootState } from '../rootState';
import { selectIsOnline, selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { selectUserTitleBlock } from '../titleBlock/titleBlockSelectors';
import { createSyncScheduler, type SyncScheduler } from './createSyncScheduler';
import { syncInBackground } from './syncThunks';

function hasAccessChanged(previous: RootState, current: RootState): boolean {
  return (
    selectUserId(current) !== selectUserId(previous) ||
    (selectIsOnline(current) && !selectIsOnline(previous)) ||
    (selectIsPaid(current) && !selectIsPaid(previous))
  );
}

function hasNewJobChange(previous: RootState, current: RootState): boolean {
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

function hasNewPriceChange(previous: RootState, current: RootState): boolean {
  const { unsent, isRejected } = selectUserPriceBook(current);
  return (
    unsent !== selectUserPriceBook(previous).unsent && countPriceChanges(unsent) > 0 && !isRejected
  );
}

function hasNewFieldChange(previous: RootState, current: RootState): boolean {
  const { unsent, isRejected } = selectUserTitleBlock(current);
  return (
    unsent !== selectUserTitleBlock(previous).unsent &&
    Object.keys(unsent).length > 0 &&
    !isRejected
  );
}

function hasNewLogoChange(previous: RootState, current: RootState): boolean {
  const { logoChange } = selectUserTitleBlock(current);
  return logoChange !== null && logoChange !== selectUserTitleBlock(previous).logoChange;
}

const CHANGE_DETECTORS = [hasNewJobChange, hasNewPriceChange, hasNewFieldChange, hasNewLogoChange];

/** Syncs at once, and then after an edit, a sign-in, a new subscription or a regained network. */
export function startBackgroundSync(store: AppStore): SyncScheduler {
  const scheduler = createSyncScheduler(() => store.dispatch(syncInBackground()));
  let previous = store.getState();
  const unsubscribe = store.subscribe(() => {
    const current = store.getState();
    if (hasAccessChanged(previous, current)) scheduler.syncNow();
    else if (CHANGE_DETECTORS.some((hasNewChange) => hasNewChange(previous, current)))
      scheduler.syncSoon();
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
