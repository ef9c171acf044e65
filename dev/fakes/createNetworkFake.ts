import type { Network } from '../../src/utils/platform/services';

export interface NetworkFake extends Network {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createNetworkFake(isInitiallyOnline = true): NetworkFake {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    isOnline: () => isCurrentlyOnline,
    setOnline: (isOnline) => {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
