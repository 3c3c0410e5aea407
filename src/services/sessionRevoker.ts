import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ApiClient } from './api/apiClient';
import { ApiError } from './api/ApiError';
import type { TokenStore } from './device/types';

const TOKEN_SEPARATOR = ' ';

/** Ends signed-out sessions on the server. It keeps each token in `store` until the server has answered. */
export function createSessionRevoker(api: ApiClient, store: TokenStore) {
  const pendingTokens = new Set<string>();

  async function savePendingTokens() {
    const write =
      pendingTokens.size > 0
        ? store.saveToken([...pendingTokens].join(TOKEN_SEPARATOR))
        : store.clearToken();
    // A failing keystore must not block a sign-out. The tokens remain in memory.
    await write.catch(() => undefined);
  }

  async function revokeToken(token: string) {
    try {
      await api.revokeSession(token);
    } catch (error) {
      const hasAlreadyEnded = error instanceof ApiError && error.status === 401;
      if (!hasAlreadyEnded) {
        return;
      }
    }
    pendingTokens.delete(token);
    await savePendingTokens();
  }

  function revokePendingTokens() {
    pendingTokens.forEach(revokeToken);
  }

  async function addPendingToken(token: string) {
    pendingTokens.add(token);
    await savePendingTokens();
  }

  async function restorePendingTokens() {
    const storedText = await store.loadToken().catch(() => null);
    storedText
      ?.split(TOKEN_SEPARATOR)
      .forEach((token) => pendingTokens.add(token));
    revokePendingTokens();
  }

  /** Retries on launch, on reconnection and on foreground. Returns the function that stops it. */
  function start() {
    const retryIfActive = (isActive: boolean) =>
      isActive && revokePendingTokens();
    const unsubscribeOnline = onlineManager.subscribe(retryIfActive);
    const unsubscribeFocus = focusManager.subscribe(retryIfActive);
    void restorePendingTokens();
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
    };
  }

  return { start, addPendingToken, revokePendingTokens };
}
