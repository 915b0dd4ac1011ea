import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '@data/gateways/storage';

const service = 'app.mezzala.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // A watch transfer can launch the app while the phone is locked. A backup restored to
      // another phone must not carry the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token of service ${service}`);
    }
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
