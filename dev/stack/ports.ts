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

/** Returns the port in the environment variable `variable`, or `defaultPort`. */
export function readPort(variable: string, defaultPort: number): number {
  const value = process.env[variable];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `${variable} must be a port from 1 to 65535, not "${value}"`
    );
  }
  return port;
}
