import { focusManager, onlineManager } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useLiveStore } from '../../stores';
import type { LiveMessage, Transaction } from '../../types';
import { ApiError } from '../api/ApiError';
import { queryKeys } from '../cache/queryKeys';
import { refreshQueries } from '../cache/refresh';
import type { Runtime } from '../runtime';
import { createCacheUpdater } from './cacheUpdater';
import { createLiveSocket } from './liveSocket';
import { createTransactionTracker } from './transactionTracker';

export const POLL_INTERVAL_MS = 3000;
const POLL_PAGE_SIZE = 20;

interface LiveUpdatesOptions {
  runtime: Runtime;
  queryClient: QueryClient;
  token: string;
  /** Called once for each payment that arrives while the app is open. */
  onPayment: (payment: Transaction) => void;
}

/** Keeps the cache current by socket, or by polling while that is down. Returns the function that stops it. */
export function startLiveUpdates({
  runtime,
  queryClient,
  token,
  onPayment,
}: LiveUpdatesOptions) {
  const { api, connectivity, services, session } = runtime;
  const updater = createCacheUpdater(queryClient, api);
  const tracker = createTransactionTracker(onPayment);
  const stopController = new AbortController();
  let isPolling = false;
  // Set until a poll has covered the time before the socket became ready.
  let hasGap = true;

  const socket = createLiveSocket({
    apiUrl: services.apiUrl,
    token,
    onMessage: handleMessage,
    onDisconnected: () => {
      useLiveStore.setState({ isConnected: false });
      connectivity.recheck();
    },
    onSessionEnded: () => session.end('unauthenticated'),
  });

  function isActive() {
    return onlineManager.isOnline() && focusManager.isFocused();
  }

  async function fetchLatest() {
    const { signal } = stopController;
    const [wallet, page] = await Promise.all([
      api.get('/wallet', { signal }),
      api.get('/transactions', { query: { limit: POLL_PAGE_SIZE }, signal }),
    ]);
    const changed = tracker.trackPolled(page.items);
    updater.applyEvent({ type: 'wallet.updated', data: wallet });
    changed.forEach((data) =>
      updater.applyEvent({ type: 'transaction.updated', data })
    );
    if (changed.length === POLL_PAGE_SIZE) {
      updater.markStale(queryKeys.transactionLists);
    }
  }

  async function pollIfNeeded() {
    if (
      isPolling ||
      !isActive() ||
      (useLiveStore.getState().isConnected && !hasGap)
    ) {
      return;
    }
    isPolling = true;
    hasGap = false;
    try {
      await fetchLatest();
    } catch (error) {
      // The next interval tries again, and the offline banner reports a lasting failure.
      hasGap = true;
      if (!(error instanceof ApiError)) {
        throw error;
      }
    } finally {
      isPolling = false;
    }
  }

  function handleMessage(message: LiveMessage) {
    if ('data' in message) {
      updater.applyEvent(message);
      if (message.type === 'transaction.updated') {
        tracker.trackPushed(message.data);
      }
      return;
    }
    useLiveStore.setState({ isConnected: true, lastHeartbeatAt: Date.now() });
    if (message.type === 'ready') {
      hasGap = true;
      void pollIfNeeded();
      void refreshQueries(queryClient);
    }
  }

  /** A socket that was open in the background, or on another network, may be dead without knowing it. */
  function handleActivityChange() {
    if (!focusManager.isFocused()) {
      // Android delivers messages in the background but pauses timers, so payments would be announced late.
      useLiveStore.setState({ isConnected: false });
      socket.close();
    } else if (onlineManager.isOnline()) {
      useLiveStore.setState({ isConnected: false });
      socket.connect();
      void pollIfNeeded();
      void refreshQueries(queryClient);
    }
  }

  const unsubscribeOnline = onlineManager.subscribe(handleActivityChange);
  const unsubscribeFocus = focusManager.subscribe(handleActivityChange);
  const pollTimer = setInterval(pollIfNeeded, POLL_INTERVAL_MS);
  socket.connect();
  void pollIfNeeded();

  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    clearInterval(pollTimer);
    stopController.abort();
    socket.close();
    updater.stop();
    useLiveStore.setState({ isConnected: false, lastHeartbeatAt: 0 });
  };
}
