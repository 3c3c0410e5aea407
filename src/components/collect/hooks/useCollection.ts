import { useQuery } from '@tanstack/react-query';
import { useApiQueries, useFallbackPollInterval } from '../../../hooks';

// A customer is waiting at this screen, so it does not depend on one event being delivered.
const CONNECTED_POLL_INTERVAL_MS = 10_000;

/** One request, kept current until it is paid. An expired request can still be paid late. */
export function useCollection(requestId: string) {
  const pollInterval = useFallbackPollInterval() || CONNECTED_POLL_INTERVAL_MS;
  return useQuery({
    ...useApiQueries().collection(requestId),
    refetchInterval: ({ state }) =>
      state.data?.status === 'success' || state.data?.kind === 'static'
        ? false
        : pollInterval,
  });
}
