import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types/device';

const service = 'com.khanak.session';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    // The key needs no user authentication, because sync runs while the phone is locked.
    await setGenericPassword('session', token, {
      service,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
