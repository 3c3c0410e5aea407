import { useQuery } from '@tanstack/react-query';
import { useApiQueries, useFallbackPollInterval } from '../../../hooks';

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
