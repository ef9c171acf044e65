import { v4 as generateUuid } from 'uuid';
import type { KeyValueStorage, Services } from '../../src/utils/platform/services';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { getStorageFault, getTextScale } from './devControls';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createBrowserServices(): Services {
  return {
    configuration: { textScale: getTextScale() },
    storage: createFaultyStorage(browserStorage, getStorageFault),
    haptics: { playCue: (cue) => console.debug(`Haptic cue: ${cue}`) },
    clock: { getTimeMs: () => Date.now() },
    DatePicker: BrowserDatePicker,
    generateId: () => generateUuid(),
  };
}
