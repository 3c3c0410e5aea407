export interface SharedItem {
  message?: string;
  fileName: string;
  dataUri: string;
}

/** What the app has asked of the device, for browser tests and the preview's panel. */
export interface DeviceLog {
  shares: SharedItem[];
  speech: { text: string; language: string }[];
  clipboard: string[];
  haptics: ('tap' | 'success')[];
  isKeptAwake: boolean;
}

declare global {
  interface Window {
    deviceLog: DeviceLog;
  }
}
