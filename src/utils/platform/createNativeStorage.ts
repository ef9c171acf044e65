import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './services';

/** Names the database file on the device. Changing it orphans all stored data. */
const DATABASE_NAME = 'quarteryard';

export function createNativeStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
