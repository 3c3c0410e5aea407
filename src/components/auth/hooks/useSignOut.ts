import { useRuntime } from '../../../hooks';
import { useSessionStore } from '../../../stores';

/** Returns a function that signs out at once. The server is told as soon as it can be reached. */
export function useSignOut() {
  const { session, sessionRevoker } = useRuntime();
  return async () => {
    const { token } = useSessionStore.getState();
    if (token) {
      await sessionRevoker.addPendingToken(token);
    }
    await session.end().finally(sessionRevoker.revokePendingTokens);
  };
}
