import Speech from '@mhpdev/react-native-speech';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';
import DeviceInfo from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { parseApiUrl } from '../apiUrl';
import type { DeviceServices } from '../types';
import { captureView } from './captureView';
import { Confetti } from './Confetti';
import { DatePickerModal } from './DatePickerModal';
import { pickImage } from './pickImage';
import { share } from './share';
import { createTokenStore } from './tokenStore';

export const nativeServices: DeviceServices = {
  apiUrl: parseApiUrl(Config.API_URL, __DEV__),
  tokenStore: createTokenStore('com.bohni.merchant.session'),
  signedOutTokenStore: createTokenStore('com.bohni.merchant.signed-out'),
  deviceInfo: {
    // On iOS, getUniqueId returns a copy that a restored backup carries to another phone.
    getId: () => DeviceInfo.syncUniqueId(),
    getName: () => `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}`,
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    getAppVersion: () => DeviceInfo.getVersion(),
  },
  share,
  captureView,
  clipboard: { copyText: (text) => Clipboard.setString(text) },
  speech: {
    async speak(text, language) {
      // Ducking lowers the shop's music, and on iOS speaks despite the mute switch.
      await Speech.speak(text, { language: `${language}-IN`, ducking: true });
    },
    stop: () => Speech.stop(),
  },
  haptics: {
    playTap: () => trigger('selection'),
    playSuccess: () =>
      trigger('notificationSuccess', { enableVibrateFallback: true }),
  },
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  pickImage,
  DatePickerModal,
  Confetti,
};
