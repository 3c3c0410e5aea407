import uuid from 'react-native-uuid';

// On phones, index.js installs this through react-native-get-random-values.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

/** A random UUID as 32 hex digits: UPI's `tr` takes at most 35 alphanumeric characters. */
export function createRequestId(): string {
  // Without `random`, the library uses Math.random.
  const random = Array.from(crypto.getRandomValues(new Uint8Array(16)));
  return uuid.v4({ random }).replace(/-/g, '');
}
