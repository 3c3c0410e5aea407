import { useQueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import { refreshQueries } from '../services/cache/refresh';

/** Returns the `onRefresh` of a screen that shows the queries under `keys`. */
export function useRefresh(...keys: QueryKey[]) {
  const queryClient = useQueryClient();
  return () => Promise.all(keys.map((key) => refreshQueries(queryClient, key)));
}
