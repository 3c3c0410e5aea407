import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { storage } from '../../storage';
import type { DeviceServices } from '../types';

const service = 'com.bohni.merchant.session';
const INSTALL_MARKER_KEY = 'hasLaunched';

export const tokenStore: DeviceServices['tokenStore'] = {
  async loadToken() {
    // Keychain items survive a reinstall on iOS; app storage does not.
    if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
      await resetGenericPassword({ service });
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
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
