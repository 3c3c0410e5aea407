/** The localStorage keys of the browser's device fakes. Values are plain strings. */
export const storageKeys = {
  token: 'bohni.device.token',
  deviceId: 'bohni.device.id',
  /** A language tag such as 'hi-IN'; without it the browser's language is used. */
  locale: 'bohni.device.locale',
} as const;
