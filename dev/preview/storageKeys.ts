/** Marks the localStorage keys that are not part of the app's storage. Dev controls and tests write them. */
export const DEV_KEY_PREFIX = 'dev:';

export const STORAGE_FAULT_KEY = `${DEV_KEY_PREFIX}storageFault`;
export const BILLING_FAULT_KEY = `${DEV_KEY_PREFIX}billingFault`;
export const SIGN_IN_EMAIL_KEY = `${DEV_KEY_PREFIX}signInEmail`;
export const SIGN_IN_OUTCOME_KEY = `${DEV_KEY_PREFIX}signInOutcome`;
export const GEOLOCATION_OUTCOME_KEY = `${DEV_KEY_PREFIX}geolocationOutcome`;
export const MICROPHONE_RESULT_KEY = `${DEV_KEY_PREFIX}microphoneResult`;
export const NETWORK_KEY = `${DEV_KEY_PREFIX}network`;
export const RENDER_FAULT_KEY = `${DEV_KEY_PREFIX}renderFault`;
export const TOKEN_KEY = `${DEV_KEY_PREFIX}token`;
export const SHARE_RESULT_KEY = `${DEV_KEY_PREFIX}shareResult`;
export const SHARED_TEXT_KEY = `${DEV_KEY_PREFIX}sharedText`;
export const PICKER_FAULT_KEY = `${DEV_KEY_PREFIX}pickerFault`;
export const FILE_KEY_PREFIX = `${DEV_KEY_PREFIX}file:`;

/** Dispatched on `window` after a write to NETWORK_KEY. */
export const NETWORK_CHANGE_EVENT = 'devnetworkchange';
