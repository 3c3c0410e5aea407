import type { DeviceServices } from '../services';

export const CAPTURED_IMAGE = 'data:image/png;base64,AAAA';

/** Device services whose functions are Jest mocks. */
export function createFakeServices(token: string | null, locale = 'en-IN') {
  return jest.mocked<DeviceServices>({
    apiUrl: 'https://api.bohni.test',
    tokenStore: {
      loadToken: jest.fn(async () => token),
      saveToken: jest.fn(async () => {}),
      clearToken: jest.fn(async () => {}),
    },
    deviceInfo: {
      getId: async () => 'test-device',
      getName: () => 'Test phone',
      getLocale: () => locale,
      getAppVersion: () => '1.0.0',
    },
    share: {
      shareText: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
      shareRemoteFile: jest.fn(async () => {}),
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
