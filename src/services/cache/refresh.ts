import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isPagedData, truncatePages } from './pages';

const MAX_REFETCHED_ITEM_COUNT = 300;

/**
 * Refetches what is on screen and marks the rest stale. A refetch requests
 * every loaded page, so very long lists are shortened first.
 */
export function refreshQueries(
  queryClient: QueryClient,
  queryKey?: QueryKey
): Promise<void> {
  for (const [key, data] of queryClient.getQueriesData({ queryKey })) {
    const truncated = isPagedData(data)
      ? truncatePages(data, MAX_REFETCHED_ITEM_COUNT)
      : data;
    if (truncated !== data) {
      queryClient.setQueryData(key, truncated);
    }
  }
  return queryClient.invalidateQueries({ queryKey });
}
