import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findListedTransaction } from '../services/cache/transactionPages';
import { useApiQueries } from './useRuntime';

/** One transaction. A copy in any cached list shows at once, and offline. */
export function useTransaction(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...useApiQueries().transaction(id),
    initialData: () => findListedTransaction(queryClient, id),
  });
}
