import type { GoogleSignInResult, Services, ShareResult } from '../../src/utils/platform/services';
import { MICROPHONE_RESULTS, type MicrophoneResult } from '../fakes/createAudioRecorderFake';
import { BILLING_FAULTS, type BillingFault } from '../fakes/createBillingFake';
import { STORAGE_FAULTS, type StorageFault } from '../fakes/createFaultyStorage';
import { GEOLOCATION_OUTCOMES, type GeolocationOutcome } from '../fakes/createGeolocationFake';
import { DEFAULT_EMAIL, SIGN_IN_OUTCOMES } from '../fakes/createGoogleSignInFake';
import { ACCOUNT_STATES, requireToken, setSignedInAccountState } from '../fakes/setAccountState';
import { AI_OUTCOMES, postAiOutcome, postAiReadsUsed } from '../fakes/setAiState';
import {
  BILLING_FAULT_KEY,
  GEOLOCATION_OUTCOME_KEY,
  MICROPHONE_RESULT_KEY,
  NETWORK_CHANGE_EVENT,
  NETWORK_KEY,
  PICKER_FAULT_KEY,
  RENDER_FAULT_KEY,
  SHARE_RESULT_KEY,
  SIGN_IN_EMAIL_KEY,
  SIGN_IN_OUTCOME_KEY,
  STORAGE_FAULT_KEY,
} from './storageKeys';

/** Returns the value of `key` if it is among `options`, and otherwise the first option. */
function readOption<Option extends string>(
  key: string,
  options: readonly [Option, ...Option[]],
): Option {
  const storedValue = localStorage.getItem(key);
  return options.find((option) => option === storedValue) ?? options[0];
}

export function getStorageFault(): StorageFault {
  return readOption(STORAGE_FAULT_KEY, STORAGE_FAULTS);
}

export function getBillingFault(): BillingFault {
  return readOption(BILLING_FAULT_KEY, BILLING_FAULTS);
}

export function getRenderFault(): 'none' | 'datePicker' {
  return readOption(RENDER_FAULT_KEY, ['none', 'datePicker']);
}

export function getNetworkStatus(): 'online' | 'offline' {
  return readOption(NETWORK_KEY, ['online', 'offline']);
}

export function getSignInOutcome(): GoogleSignInResult['status'] {
  return readOption(SIGN_IN_OUTCOME_KEY, SIGN_IN_OUTCOMES);
}

export function getGeolocationOutcome(): GeolocationOutcome {
  return readOption(GEOLOCATION_OUTCOME_KEY, GEOLOCATION_OUTCOMES);
}

export function getMicrophoneResult(): MicrophoneResult {
  return readOption(MICROPHONE_RESULT_KEY, MICROPHONE_RESULTS);
}

export function getShareStatus(): ShareResult['status'] {
  return readOption(SHARE_RESULT_KEY, ['shared', 'cancelled', 'diskFull', 'failed']);
}

export function getPickerFault(): 'none' | 'cancelled' | 'denied' | 'failed' {
  return readOption(PICKER_FAULT_KEY, ['none', 'cancelled', 'denied', 'failed']);
}

export function getSignInEmail(): string {
  return localStorage.getItem(SIGN_IN_EMAIL_KEY) || DEFAULT_EMAIL;
}

export function getTextScale(): number {
  const textScale = Number(new URLSearchParams(location.search).get('textScale'));
  return textScale > 0 ? textScale : 1;
}

function bindField(id: string, value: string, onChange: (value: string) => void): void {
  const field = document.getElementById(id);
  if (!(field instanceof HTMLSelectElement || field instanceof HTMLInputElement)) {
    throw new Error(`index.html has no select or input with id "${id}".`);
  }
  field.value = value;
  field.addEventListener('change', () => onChange(field.value));
}

function bindStoredField(id: string, key: string, value: string): void {
  bindField(id, value, (nextValue) => localStorage.setItem(key, nextValue));
}

function bindAiFields(services: Services): void {
  bindField('ai-outcome', '', (value) => {
    const outcome = AI_OUTCOMES.find((option) => option === value);
    if (outcome === undefined) return;
    requireToken(services)
      .then((token) => postAiOutcome(services.http, token, outcome))
      .catch((error: unknown) => alert(String(error)));
  });
  bindField('ai-reads-used', '', (value) => {
    void requireToken(services)
      .then((token) => postAiReadsUsed(services.http, token, Number(value)))
      .catch((error: unknown) => alert(String(error)))
      .then(() => location.reload());
  });
}

/** Connects the panel that index.html shows beside the app in a wide window. */
export function bindDevControls(services: Services): void {
  bindStoredField('sign-in-email', SIGN_IN_EMAIL_KEY, getSignInEmail());
  bindStoredField('sign-in-outcome', SIGN_IN_OUTCOME_KEY, getSignInOutcome());
  bindStoredField('geolocation-outcome', GEOLOCATION_OUTCOME_KEY, getGeolocationOutcome());
  bindStoredField('billing-fault', BILLING_FAULT_KEY, getBillingFault());
  bindStoredField('storage-fault', STORAGE_FAULT_KEY, getStorageFault());
  bindStoredField('render-fault', RENDER_FAULT_KEY, getRenderFault());
  bindStoredField('share-result', SHARE_RESULT_KEY, getShareStatus());
  bindStoredField('picker-fault', PICKER_FAULT_KEY, getPickerFault());
  bindStoredField('microphone-result', MICROPHONE_RESULT_KEY, getMicrophoneResult());
  bindAiFields(services);
  bindField('network', getNetworkStatus(), (status) => {
    localStorage.setItem(NETWORK_KEY, status);
    dispatchEvent(new Event(NETWORK_CHANGE_EVENT));
  });
  bindField('account-state', '', (value) => {
    const state = ACCOUNT_STATES.find((option) => option === value);
    if (state === undefined) return;
    void setSignedInAccountState(services, state)
      .catch((error: unknown) => alert(String(error)))
      .then(() => location.reload());
  });
  bindField('text-scale', String(getTextScale()), (textScale) => {
    location.search = `textScale=${textScale}`;
  });
  document.getElementById('clear-storage')?.addEventListener('click', () => {
    localStorage.clear();
    location.reload();
  });
}
