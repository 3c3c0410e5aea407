import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { AddressInfo, Server as TcpServer } from 'node:net';

/** Every development listener binds here, so none is reachable from the network. */
export const LOOPBACK_HOST = '127.0.0.1';

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Starts listening and returns the bound port. Port 0 selects a free one. */
export async function listenOnLoopback(
  server: TcpServer,
  port: number
): Promise<number> {
  server.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Closes the listener together with its keep-alive connections. */
export async function closeHttpServer(server: Server): Promise<void> {
  const closed = once(server, 'close');
  server.close();
  server.closeAllConnections();
  await closed;
}

export function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown
): void {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}
