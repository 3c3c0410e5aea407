import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { useApiQueries, useFallbackPollInterval } from '../../../hooks';
import { flattenPages, queryKeys } from '../../../services';
import type { Page, Withdrawal } from '../../../types';
import { isWithdrawalOpen } from '../utils/describeWithdrawal';

/** The owner's withdrawals. Open ones are polled for while the socket is down. */
export function useWithdrawals({ isEnabled = true } = {}) {
  const pollInterval = useFallbackPollInterval();
  return useInfiniteQuery({
    ...useApiQueries().withdrawals(),
    enabled: isEnabled,
    select: flattenPages,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isWithdrawalOpen) ? pollInterval : false,
  });
}

/** One withdrawal. A copy in the cached list shows at once, and offline. */
export function useWithdrawal(id: string) {
  const queryClient = useQueryClient();
  const pollInterval = useFallbackPollInterval();
  return useQuery({
    ...useApiQueries().withdrawal(id),
    initialData: () => {
      const list = queryClient.getQueryData<InfiniteData<Page<Withdrawal>>>(
        queryKeys.withdrawals
      );
      return list && flattenPages(list).find((item) => item.id === id);
    },
    refetchInterval: ({ state }) =>
      state.data && isWithdrawalOpen(state.data) ? pollInterval : false,
  });
}
