import { createNativeHaptics } from './createNativeHaptics';
import { createNativeStorage } from './createNativeStorage';
import { generateNativeId } from './generateNativeId';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    configuration: { textScale: 1 },
    storage: createNativeStorage(),
    haptics: createNativeHaptics(),
    generateId: generateNativeId,
  };
}
