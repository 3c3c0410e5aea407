import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { storage } from '../../storage';
import type { TokenStore } from '../types';

/** One Keychain or Keystore item, named by `service`. */
export function createTokenStore(service: string): TokenStore {
  const installMarkerKey = `installed:${service}`;

  return {
    async loadToken() {
      // Keychain items survive a reinstall on iOS; app storage does not.
      if ((await storage.getItem(installMarkerKey)) === null) {
        await resetGenericPassword({ service });
        await storage.setItem(installMarkerKey, 'true');
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async saveToken(token) {
      await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
