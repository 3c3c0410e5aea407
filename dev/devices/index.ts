import { version } from '../../package.json';
import { parseApiUrl } from '../../src/services/device/apiUrl';
import type {
  DeviceServices,
  TokenStore,
} from '../../src/services/device/types';
import { createRequestId } from '../../src/utils';
import { captureView } from './captureView';
import { Confetti } from './Confetti';
import { DatePickerModal } from './DatePickerModal';
import type { DeviceLog } from './deviceLog';
import { pickImage } from './pickImage';
import { createShare } from './share';
import { storageKeys } from './storageKeys';

async function getDeviceId(): Promise<string> {
  const id = localStorage.getItem(storageKeys.deviceId) ?? createRequestId();
  localStorage.setItem(storageKeys.deviceId, id);
  return id;
}

function createTokenStore(key: string): TokenStore {
  return {
    loadToken: async () => localStorage.getItem(key),
    saveToken: async (token) => localStorage.setItem(key, token),
    clearToken: async () => localStorage.removeItem(key),
  };
}

/** Browser fakes of the phone's services. They record their calls in `window.deviceLog`. */
export function createBrowserServices(
  apiUrl: string | undefined
): DeviceServices {
  const log: DeviceLog = {
    shares: [],
    speech: [],
    clipboard: [],
    haptics: [],
    isKeptAwake: false,
  };
  window.deviceLog = log;

  return {
    apiUrl: parseApiUrl(apiUrl, true),
    tokenStore: createTokenStore(storageKeys.token),
    signedOutTokenStore: createTokenStore(storageKeys.signedOutTokens),
    deviceInfo: {
      getId: getDeviceId,
      getName: () => 'Browser preview',
      getLocale: () =>
        localStorage.getItem(storageKeys.locale) ?? navigator.language,
      getAppVersion: () => version,
    },
    share: createShare(log),
    captureView,
    clipboard: {
      copyText(text) {
        log.clipboard.push(text);
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    speech: {
      async speak(text, language) {
        log.speech.push({ text, language });
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {
            lang: `${language}-IN`,
          })
        );
      },
      stop: async () => speechSynthesis.cancel(),
    },
    haptics: {
      playTap: () => log.haptics.push('tap'),
      playSuccess: () => log.haptics.push('success'),
    },
    keepAwake: {
      activate: () => (log.isKeptAwake = true),
      deactivate: () => (log.isKeptAwake = false),
    },
    pickImage,
    DatePickerModal,
    Confetti,
  };
}
