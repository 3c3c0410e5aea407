import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isPagedData, truncatePages } from './pages';
import { updateQuery } from './updateQuery';

const MAX_REFETCHED_ITEM_COUNT = 300;

/**
 * Refetches what is on screen and marks the rest stale. A refetch requests
 * every loaded page, so very long lists are shortened first.
 */
export function refreshQueries(
  queryClient: QueryClient,
  queryKey?: QueryKey
): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(queryClient, query.queryKey, (data) =>
      isPagedData(data) ? truncatePages(data, MAX_REFETCHED_ITEM_COUNT) : data
    );
  }
  return queryClient.invalidateQueries({ queryKey });
}
