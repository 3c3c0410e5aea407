import { once } from 'node:events';
import WebSocket from 'ws';
import type { Merchant } from '../../api/Merchant';
import type { Schemas } from '../../api/client';
import { waitUntil } from '../../utils/waitUntil';
import type { Instance } from '../cluster/Cluster';

const OPEN_TIMEOUT_MS = 60_000;

interface Message {
  type: string;
  data?: Partial<Schemas['Transaction']>;
}

/** An authenticated socket that records the credits announced on it. */
export class LiveSocket {
  readonly creditedReferences = new Set<string>();
  closeCode: number | undefined;
  private isReady = false;

  /** Reconnects, as the app does, until the instance answers `ready`. */
  static open(instance: Instance, merchant: Merchant): Promise<LiveSocket> {
    return waitUntil(
      `${instance.apiUrl} accepts a socket`,
      async () => {
        const connection = new WebSocket(
          `${instance.apiUrl.replace('http', 'ws')}/live`
        );
        const socket = new LiveSocket(connection);
        await once(connection, 'open');
        connection.send(
          JSON.stringify({ type: 'auth', token: merchant.sessionToken })
        );
        await waitUntil(
          'the socket is ready or closed',
          () => socket.isReady || socket.isClosed
        );
        return socket.isReady && socket;
      },
      OPEN_TIMEOUT_MS
    );
  }

  private constructor(readonly connection: WebSocket) {
    connection.on('message', (frame: Buffer) =>
      this.recordMessage(JSON.parse(frame.toString()) as Message)
    );
    connection.on('close', (code) => {
      this.closeCode = code;
    });
    // Faults reset connections, and `close` follows each error.
    connection.on('error', () => {});
  }

  get isClosed(): boolean {
    return this.closeCode !== undefined;
  }

  /** Returns false if the socket closes before it announces the credit of `upiRef`. */
  async waitForCredit(upiRef: string): Promise<boolean> {
    const isAnnounced = () => this.creditedReferences.has(upiRef);
    await waitUntil(
      `payment ${upiRef} is announced`,
      () => isAnnounced() || this.isClosed
    );
    return isAnnounced();
  }

  private recordMessage({ type, data }: Message): void {
    this.isReady ||= type === 'ready';
    if (
      type === 'transaction.updated' &&
      data?.type === 'collection' &&
      data.status === 'success' &&
      data.upiRef
    ) {
      this.creditedReferences.add(data.upiRef);
    }
  }
}
