import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { createThrottle } from '../utils';

const PROBE_TIMEOUT_MS = 8000;
export const PROBE_INTERVAL_MS = 2000;

/** Tells TanStack Query whether our server is reachable and the app is in the foreground. */
export function createConnectivity(apiUrl: string) {
  // Set while a probe is in flight.
  let probeController: AbortController | undefined;
  // A refresh calls handleNetworkState, whether or not the state has changed.
  const recheck = createThrottle(() => {
    void NetInfo.refresh();
  }, PROBE_INTERVAL_MS);

  function cancelProbe() {
    probeController?.abort();
    probeController = undefined;
  }

  async function probeServer() {
    probeController = new AbortController();
    const { signal } = probeController;
    const isReachable = await axios
      .get('/healthz', { baseURL: apiUrl, timeout: PROBE_TIMEOUT_MS, signal })
      .then(
        () => true,
        () => false
      );
    if (signal.aborted) {
      return;
    }
    probeController = undefined;
    onlineManager.setOnline(isReachable);
    if (!isReachable) {
      recheck.run();
    }
  }

  function handleNetworkState({ isConnected }: NetInfoState) {
    if (isConnected === false) {
      cancelProbe();
      onlineManager.setOnline(false);
    } else if (!probeController) {
      void probeServer();
    }
  }

  function handleAppState(state: AppStateStatus) {
    // iOS is 'inactive' under a share sheet, where payments must keep arriving.
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      // A probe suspended in the background would time out now, whatever the server's state.
      cancelProbe();
      recheck.run();
    }
  }

  /** Returns the function that stops it. */
  function start() {
    // On Android, isInternetReachable repeats the system's verdict even when
    // the library is told to probe our server, so its probe is turned off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(handleNetworkState);
    const subscription = AppState.addEventListener('change', handleAppState);

    return () => {
      unsubscribe();
      subscription.remove();
      recheck.cancel();
      cancelProbe();
    };
  }

  return { start, recheck: recheck.run };
}
