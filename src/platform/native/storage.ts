import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { AuthTokens, KeyValueStorage, TokenStorage } from '../storage';

const service = 'com.lanebell.app.tokens';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? (JSON.parse(credentials.password) as AuthTokens) : null;
  },
  async saveTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // Tokens also rotate while the phone is locked, for example during a call.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await Keychain.resetGenericPassword({ service });
  },
};

export const keyValueStorage: KeyValueStorage = createAsyncStorage('lanebell');
