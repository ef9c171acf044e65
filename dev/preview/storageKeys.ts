/** The localStorage key of the active `StorageFault`. Dev controls and tests write it. */
export const STORAGE_FAULT_KEY = 'dev:storageFault';
