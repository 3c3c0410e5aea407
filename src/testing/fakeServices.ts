import type { DeviceServices, TokenStore } from '../services/device/types';

export const CAPTURED_IMAGE = 'data:image/png;base64,AAAA';

export function createFakeTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    loadToken: jest.fn(async () => storedToken),
    saveToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

/** Device services whose functions are Jest mocks. */
export function createFakeServices(token: string | null, locale = 'en-IN') {
  return jest.mocked<DeviceServices>({
    apiUrl: 'https://api.bohni.test',
    tokenStore: createFakeTokenStore(token),
    signedOutTokenStore: createFakeTokenStore(null),
    deviceInfo: {
      getId: async () => 'test-device',
      getName: () => 'Test phone',
      getLocale: () => locale,
      getAppVersion: () => '1.0.0',
    },
    share: {
      shareImage: jest.fn(async () => {}),
      shareRemoteFile: jest.fn(async () => {}),
      removeFiles: jest.fn(async () => {}),
    },
    captureView: jest.fn(async () => CAPTURED_IMAGE),
    clipboard: { copyText: jest.fn() },
    speech: { speak: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    pickImage: jest.fn(async () => null),
    DatePickerModal: jest.fn(() => null),
    Confetti: jest.fn(() => null),
  });
}
