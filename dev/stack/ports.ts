import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenOnLoopback } from '../utils/http';

/** Binds and releases `port`, and returns the bound port. Throws if it is in use. */
export async function probePort(port: number): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}
