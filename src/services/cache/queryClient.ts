import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        // After a 15 s timeout the user gets a retry button, not another wait.
        retry: (failureCount, error) =>
          failureCount < 1 &&
          error instanceof ApiError &&
          error.isTransient &&
          error.code !== 'timeout',
        // services/live refetches on both occasions, after shortening long lists.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      mutations: {
        // The default would hold a withdrawal made offline and send it later, unasked.
        networkMode: 'always',
        // Variables hold PINs and account numbers.
        gcTime: 0,
      },
    },
  });
}
