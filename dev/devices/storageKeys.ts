/** The localStorage keys of the browser's device fakes. Values are plain strings. */
export const storageKeys = {
  token: 'bohni.device.token',
  signedOutTokens: 'bohni.device.signedOutTokens',
  deviceId: 'bohni.device.id',
  /** A language tag such as 'hi-IN'; without it the browser's language is used. */
  locale: 'bohni.device.locale',
} as const;
