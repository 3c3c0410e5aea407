import { hashKey } from '@tanstack/react-query';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isPagedData } from './pages';

/** Updates a query that has data. It does nothing when `update` returns its argument. */
export function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data
) {
  const state = queryClient.getQueryState<Data>(queryKey);
  const updated = state?.data && update(state.data);
  if (state && updated !== state.data) {
    // A list is as old as its other rows. That age decides whether a cashier may restore it.
    const updatedAt = isPagedData(updated) ? state.dataUpdatedAt : undefined;
    queryClient.setQueryData(queryKey, updated, { updatedAt });
  }
}

/** Updates a query now, and again after a response in flight has overwritten it. */
export function updateQueryAndResponse<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data
) {
  const applyUpdate = () => updateQuery(queryClient, queryKey, update);
  applyUpdate();
  // `find` would hash the key once for every cached query.
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  // A failed request overwrites nothing, and its query reports the error.
  query?.promise?.then(applyUpdate, () => undefined);
}
