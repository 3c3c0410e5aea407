import { useApi, useSession } from '../../../hooks';

/** Returns a function that signs out at once, whether or not the server can be reached. */
export function useSignOut() {
  const api = useApi();
  const session = useSession();
  return () => {
    // If this fails, the server's session expires unused: the phone held its only token.
    api.post('/auth/logout').catch(() => undefined);
    return session.end();
  };
}
