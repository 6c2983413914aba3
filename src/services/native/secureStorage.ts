import type * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../deviceServices';

const service = 'com.vanward.app.session';
/** The keychain requires a user name beside each secret. */
const USER_NAME = 'session';

export const createSecureStorage = (
  keychain: typeof Keychain,
): SecureStorage => ({
  async read() {
    const credentials = await keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async write(secret) {
    const result = await keychain.setGenericPassword(USER_NAME, secret, {
      service,
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service=${service}`);
    }
  },

  async clear() {
    await keychain.resetGenericPassword({ service });
  },
});
