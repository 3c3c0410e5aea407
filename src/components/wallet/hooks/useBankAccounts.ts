import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiQueries, useFallbackPollInterval } from '../../../hooks';
import type { BankAccount } from '../../../types';

/** The owner's accounts. A verification's result is polled for while the socket is down. */
export function useBankAccounts() {
  const pollInterval = useFallbackPollInterval();
  return useQuery({
    ...useApiQueries().bankAccounts(),
    select: (page) => page.items,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'verifying')
        ? pollInterval
        : false,
  });
}

/** Returns a function that changes the cached list at once, and then refetches it. */
export function useBankAccountsUpdater() {
  const queryClient = useQueryClient();
  const { queryKey } = useApiQueries().bankAccounts();

  return (update: (accounts: BankAccount[]) => BankAccount[]) => {
    queryClient.setQueryData(
      queryKey,
      (page) => page && { ...page, items: update(page.items) }
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}
