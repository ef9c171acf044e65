import type { KeyValueStorage, TokenStore } from '../../src/utils/platform/services';
import { DEV_KEY_PREFIX, TOKEN_KEY } from './storageKeys';

function getAppKeys(): string[] {
  return Object.keys(localStorage).filter((key) => !key.startsWith(DEV_KEY_PREFIX));
}

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => getAppKeys(),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, localStorage.getItem(key)])),
  clear: async () => getAppKeys().forEach((key) => localStorage.removeItem(key)),
};

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
