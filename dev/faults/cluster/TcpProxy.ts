import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from '../../utils/http';

interface ProxiedConnection {
  client: Socket;
  upstream: Socket;
}

type ChunkHandler = (chunk: Buffer, connection: ProxiedConnection) => void;

/** Replaces forwarding in either direction, on new and open connections alike. */
export interface Interceptor {
  onRequest?: ChunkHandler;
  onResponse?: ChunkHandler;
}

export const forwardRequest: ChunkHandler = (chunk, { upstream }) => {
  upstream.write(chunk);
};

export const forwardResponse: ChunkHandler = (chunk, { client }) => {
  client.write(chunk);
};

/** Stands between the server and one of its dependencies on loopback. */
export class TcpProxy {
  interceptor: Interceptor = {};
  private port = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) =>
    this.connectClient(client)
  );

  static async start(upstreamUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(upstreamUrl);
    proxy.port = await listenOnLoopback(proxy.server, 0);
    return proxy;
  }

  private constructor(private readonly upstreamUrl: string) {}

  /** The upstream URL with the proxy's port. */
  get url(): string {
    const url = new URL(this.upstreamUrl);
    url.port = String(this.port);
    return url.toString();
  }

  async stop(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.sockets.forEach((socket) => socket.destroy());
    await closed;
  }

  private connectClient(client: Socket): void {
    const upstream = connect({
      host: LOOPBACK_HOST,
      port: Number(new URL(this.upstreamUrl).port),
      noDelay: true,
    });
    const connection = { client, upstream };
    client.on('data', (chunk) =>
      (this.interceptor.onRequest ?? forwardRequest)(chunk, connection)
    );
    upstream.on('data', (chunk) =>
      (this.interceptor.onResponse ?? forwardResponse)(chunk, connection)
    );
    this.linkSockets(client, upstream);
    this.linkSockets(upstream, client);
  }

  private linkSockets(socket: Socket, peer: Socket): void {
    this.sockets.add(socket);
    // Resets are the purpose of this proxy, and `close` follows each error.
    socket.on('error', () => {});
    socket.once('close', () => {
      this.sockets.delete(socket);
      peer.destroySoon();
    });
  }
}
