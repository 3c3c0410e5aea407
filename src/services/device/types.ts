import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { Day, Language } from '../../types';

/** One value in the phone's secure storage. */
export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

export interface PickedImage {
  /** For a preview in an Image. */
  uri: string;
  sizeBytes: number | undefined;
  appendTo(form: FormData, fieldName: string): void;
}

export interface DatePickerModalProps {
  title: string;
  value: Day;
  minimumDay?: Day;
  maximumDay?: Day;
  /** Exactly one of the two is called; unmount the picker then. */
  onSelect: (day: Day) => void;
  onCancel: () => void;
}

export interface ConfettiProps {
  colors: string[];
}

/** Everything that only a phone has. index.js passes the native implementations to App. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  /** Holds the tokens of signed-out sessions that the server has yet to end. */
  signedOutTokenStore: TokenStore;
  deviceInfo: {
    getId(): Promise<string>;
    getName(): string;
    /** A language tag such as 'hi-IN'. */
    getLocale(): string;
    getAppVersion(): string;
  };
  /** Sharing resolves when the sheet closes, also when the user cancels. */
  share: {
    /** `fileName` has no extension. */
    shareImage(image: {
      dataUri: string;
      fileName: string;
      message?: string;
    }): Promise<void>;
    /** Downloads `file` to the cache and shares it. `fileName` has an extension. Rejects with an ApiError. */
    shareRemoteFile(options: {
      file: RemoteFile;
      fileName: string;
      mimeType: string;
    }): Promise<void>;
    /** Deletes the copies of shared statements and images. */
    removeFiles(): Promise<void>;
  };
  /** Resolves with a PNG data URI, at the screen's pixel density. */
  captureView(view: RefObject<View | null>): Promise<string>;
  clipboard: { copyText(text: string): void };
  speech: {
    /** Queues `text` behind whatever is being spoken. */
    speak(text: string, language: Language): Promise<void>;
    stop(): Promise<void>;
  };
  haptics: { playTap(): void; playSuccess(): void };
  keepAwake: { activate(): void; deactivate(): void };
  /** Resolves with null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Open for as long as it is mounted. */
  DatePickerModal: ComponentType<DatePickerModalProps>;
  /** Falls once over its parent. */
  Confetti: ComponentType<ConfettiProps>;
}
