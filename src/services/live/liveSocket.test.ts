import { FakeWebSocket } from '../../testing/FakeWebSocket';
import { createLiveSocket } from './liveSocket';

function connect() {
  const callbacks = {
    onMessage: jest.fn(),
    onDisconnected: jest.fn(),
    onSessionEnded: jest.fn(),
  };
  const socket = createLiveSocket({
    apiUrl: 'https://api.bohni.test',
    token: 'token',
    ...callbacks,
  });
  socket.connect();
  return { socket, ...callbacks };
}

function measureReconnectDelay(): number {
  const start = Date.now();
  FakeWebSocket.getLatest().disconnect();
  jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeWebSocket.install();
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the reconnect delay doubles up to 15 seconds', () => {
  connect();

  const actual = Array.from({ length: 7 }, measureReconnectDelay);

  expect(actual).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a successful connection resets the delay', () => {
  connect();
  Array.from({ length: 3 }, measureReconnectDelay);

  FakeWebSocket.getLatest().accept();

  expect(measureReconnectDelay()).toBe(500);
});

test('a connection that misses its heartbeat is dropped', () => {
  const { onDisconnected } = connect();
  FakeWebSocket.getLatest().accept();

  jest.advanceTimersByTime(30_000);

  expect(onDisconnected).toHaveBeenCalledTimes(1);
});

test('heartbeats keep a connection open', () => {
  const { onDisconnected } = connect();
  FakeWebSocket.getLatest().accept();

  jest.advanceTimersByTime(20_000);
  FakeWebSocket.getLatest().push({ type: 'heartbeat' });
  jest.advanceTimersByTime(20_000);

  expect(onDisconnected).not.toHaveBeenCalled();
});

test('close code 4401 ends the session and is not retried', () => {
  const { onSessionEnded } = connect();

  FakeWebSocket.getLatest().disconnect(4401);

  expect(onSessionEnded).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
