import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types/device';

/** A keychain service holds one value, so each key is a service. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // A sync may still be running when the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the value of key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
