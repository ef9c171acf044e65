import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from './services';

/** Names the keychain item. Changing it signs every user out. */
const SERVICE = 'com.quarteryard.app.session';
const USERNAME = 'session';

export function createNativeTokenStore(): TokenStore {
  return {
    getToken: async () => {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },
    setToken: async (token) => {
      const result = await setGenericPassword(USERNAME, token, {
        service: SERVICE,
        // iOS: readable by a sync that outlasts the screen lock, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // Android: no biometric prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) throw new Error(`The keychain did not store the item "${SERVICE}".`);
    },
    clearToken: async () => {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
