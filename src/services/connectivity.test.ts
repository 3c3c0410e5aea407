import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { FakeServer, networkFailure } from '../testing/FakeServer';
import { createConnectivity, PROBE_INTERVAL_MS } from './connectivity';

const health = { status: 'ok' } as const;
let server: FakeServer;
let stopConnectivity: () => void;

/** Reports `state` to the listener now, and again on every refresh, as the library does. */
async function reportNetwork(state: {
  isConnected: boolean;
  isInternetReachable: boolean;
}) {
  const notifyListener = async () => {
    const [listener] =
      jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
    listener?.(state as NetInfoState);
    return state as NetInfoState;
  };
  jest.mocked(NetInfo.refresh).mockImplementation(notifyListener);
  await notifyListener();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer().on('get', '/healthz', health);
  axios.defaults.adapter = server.adapter;
  stopConnectivity = createConnectivity('https://api.bohni.test').start();
});

afterEach(() => {
  stopConnectivity();
  jest.useRealTimers();
});

test('is offline without a network', async () => {
  await reportNetwork({ isConnected: false, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('is online when the server answers, although Android has not validated the network', async () => {
  onlineManager.setOnline(false);

  await reportNetwork({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test('stays offline while the server is down, although Android reaches the internet', async () => {
  server.on('get', '/healthz', networkFailure);
  const onChange = jest.fn();
  const unsubscribe = onlineManager.subscribe(onChange);

  await reportNetwork({ isConnected: true, isInternetReachable: true });
  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);
  unsubscribe();

  expect(onChange.mock.calls).toEqual([[false]]);
});

test('is online within one probe interval of the server returning', async () => {
  server.on('get', '/healthz', networkFailure);
  await reportNetwork({ isConnected: true, isInternetReachable: true });
  server.on('get', '/healthz', health);

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(onlineManager.isOnline()).toBe(true);
});

test('ignores the answer to a probe sent before the network was lost', async () => {
  server.on(
    'get',
    '/healthz',
    () =>
      new Promise<typeof health>((resolve) =>
        setTimeout(() => resolve(health), 100)
      )
  );
  await reportNetwork({ isConnected: true, isInternetReachable: true });

  await reportNetwork({ isConnected: false, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(100);

  expect(onlineManager.isOnline()).toBe(false);
});
