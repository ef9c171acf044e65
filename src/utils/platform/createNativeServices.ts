import { createNativeHaptics } from './createNativeHaptics';
import { createNativeStorage } from './createNativeStorage';
import { generateNativeId } from './generateNativeId';
import { NativeDatePicker } from './NativeDatePicker';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    configuration: { textScale: 1 },
    storage: createNativeStorage(),
    haptics: createNativeHaptics(),
    clock: { getTimeMs: () => Date.now() },
    DatePicker: NativeDatePicker,
    generateId: generateNativeId,
  };
}
