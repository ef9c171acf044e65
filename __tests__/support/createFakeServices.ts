import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import type { Services } from '../../src/utils/platform/services';

let idCount = 0;

/** Returns a valid UUID that is unique within the test file, also across simulated restarts. */
function generateSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    configuration: { textScale: 1 },
    storage: createMemoryStorage(),
    haptics: { playCue: jest.fn() },
    clock: { getTimeMs: () => Date.UTC(2027, 9, 6, 12) },
    DatePicker: () => null,
    generateId: generateSequentialId,
    ...overrides,
  };
}
