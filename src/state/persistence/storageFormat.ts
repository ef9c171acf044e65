/** Version of every stored slice. A change of shape needs a migration and a new fixture. */
export const FORMAT_VERSION = 1;

/**
 * Persisted slices in write order. A slice that receives data precedes the slice that gives it up,
 * so a crash between two writes leaves an element in both `jobs` and `editor`, never in neither.
 */
export const PERSISTED_SLICE_NAMES = [
  'jobs',
  'editor',
  'describe',
  'settings',
  'priceBook',
  'titleBlock',
  'sync',
  'session',
  'navigation',
  'forecast',
] as const;

export type PersistedSliceName = (typeof PERSISTED_SLICE_NAMES)[number];

export const STORAGE_KEY_PREFIX = 'persist:';

export function getStorageKey(sliceName: PersistedSliceName): string {
  return STORAGE_KEY_PREFIX + sliceName;
}
