import type { LiveMessage, Schemas } from '../../types';

const SESSION_ENDED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 s. Android's WebSocket has no read timeout of its own.
const SILENCE_TIMEOUT_MS = 30_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface LiveSocketOptions {
  apiUrl: string;
  token: string;
  onMessage: (message: LiveMessage) => void;
  onDisconnected: () => void;
  onSessionEnded: () => void;
}

/** Keeps one authenticated connection to /live open, until `close` is called. */
export function createLiveSocket({
  apiUrl,
  token,
  onMessage,
  onDisconnected,
  onSessionEnded,
}: LiveSocketOptions) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  let socket: WebSocket | undefined;
  // Detects silence while connected, and schedules the next attempt while not.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function schedule(action: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function close() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function reconnectLater() {
    close();
    onDisconnected();
    const delayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** failureCount
    );
    failureCount += 1;
    // Jitter spreads the phones that one server restart disconnected.
    schedule(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect() {
    close();
    const authMessage: Schemas['LiveAuthMessage'] = { type: 'auth', token };
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify(authMessage));
    socket.onmessage = (event) => {
      failureCount = 0;
      schedule(reconnectLater, SILENCE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data));
    };
    socket.onclose = (event) => {
      if (event.code === SESSION_ENDED_CLOSE_CODE) {
        close();
        onSessionEnded();
      } else {
        reconnectLater();
      }
    };
    schedule(reconnectLater, READY_TIMEOUT_MS);
  }

  return { connect, close };
}
