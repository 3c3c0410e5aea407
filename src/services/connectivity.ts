import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createThrottle } from '../utils';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_WHILE_OFFLINE_MS = 2000;

/** Tells TanStack Query whether our server is reachable and the app is in the foreground. */
export function createConnectivity(apiUrl: string) {
  // A refresh cancels the probe in flight, so it must leave that one time to finish.
  const recheck = createThrottle(() => {
    void NetInfo.refresh();
  }, PROBE_TIMEOUT_MS + 500);

  function start() {
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/healthz`,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
      reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
      reachabilityShortTimeout: PROBE_INTERVAL_WHILE_OFFLINE_MS,
      useNativeReachability: false,
    });
    const unsubscribe = NetInfo.addEventListener(
      ({ isConnected, isInternetReachable }) => {
        if (isConnected === false) {
          onlineManager.setOnline(false);
        } else if (typeof isInternetReachable === 'boolean') {
          onlineManager.setOnline(isInternetReachable);
        }
      }
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        // iOS is 'inactive' under a share sheet, where payments must keep arriving.
        focusManager.setFocused(state !== 'background');
        if (state === 'active') {
          recheck.run();
        }
      }
    );

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      recheck.cancel();
    };
  }

  return { start, recheck: recheck.run };
}
