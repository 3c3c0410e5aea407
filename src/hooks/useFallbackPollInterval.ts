import { POLL_INTERVAL_MS } from '../services/live/liveUpdates';
import { useLiveStore } from '../stores';

/** The `refetchInterval` of a query that awaits a live event: 3 s while the socket is down. */
export function useFallbackPollInterval(): number | false {
  return useLiveStore((state) => state.isConnected) ? false : POLL_INTERVAL_MS;
}
