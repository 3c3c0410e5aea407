import type { LiveMessage } from '../types';

/** Replaces the global WebSocket. The test calls the server-side methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('The app has opened no WebSocket');
    }
    return socket;
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  /** Opens the connection and confirms the subscription. */
  accept() {
    this.onopen?.();
    this.push({ type: 'ready' });
  }

  push(message: LiveMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  disconnect(code = 1006) {
    this.onclose?.({ code });
  }
}
