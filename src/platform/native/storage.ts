import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../storage';
import { createTokenStorage } from '../tokenStorage';

/** The keychain holds one value per service. */
function getServiceName(key: string): string {
  return `com.lanebell.app.${key}`;
}

export const tokenStorage = createTokenStorage({
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      // Tokens also rotate while the phone is locked, for example during a call.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
});

export const keyValueStorage: KeyValueStorage = createAsyncStorage('lanebell');
