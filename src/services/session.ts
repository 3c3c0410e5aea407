import { useSessionStore } from '../stores';
import type { ErrorCode } from '../types';
import { removeStoredCache } from './cache/persistence';
import type { DeviceServices } from './device/types';
import { saveWithdrawalAttempt } from './withdrawalAttempt';

export function createSession({ tokenStore, share }: DeviceServices) {
  function removeUserData() {
    return Promise.all([
      removeStoredCache(),
      saveWithdrawalAttempt(null),
      share.removeFiles(),
    ]);
  }

  async function restore() {
    // An unreadable keystore, as after a restore from backup, means signing in again.
    const token = await tokenStore.loadToken().catch(() => null);
    useSessionStore.setState({ isRestored: true, token });
  }

  /** Signs in with a session token. The navigator then leaves the signed-out screens. */
  async function start(token: string) {
    await removeUserData();
    await tokenStore.saveToken(token);
    useSessionStore.setState({ token, endReason: null });
  }

  /** Removes the token and the user's data from the phone. It does not call the server. */
  async function end(endReason: ErrorCode | null = null) {
    useSessionStore.setState({ token: null, endReason });
    await Promise.all([tokenStore.clearToken(), removeUserData()]);
  }

  return { restore, start, end };
}
