import path from 'node:path';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../utils/http';
import { STATE_DIRECTORY } from './paths';
import { runCommand, Service } from './processes';
import type { Environment, OutputListener } from './processes';

// A fixed path lets `go build` skip the link step when nothing has changed.
const SERVER_BINARY = path.join(STATE_DIRECTORY, 'bin', 'bohni');

export async function buildServer(): Promise<void> {
  await runCommand({
    executable: 'go',
    args: ['-C', 'server', 'build', '-o', SERVER_BINARY, './cmd/bohni'],
  });
}

/** Runs a subcommand of the server binary, such as `migrate`, and returns its output. */
export function runServerCommand(
  environment: Environment,
  args: string[]
): Promise<string> {
  return runCommand({ executable: SERVER_BINARY, args, environment });
}

/** Starts one instance of `bohni serve`. Any number can share one environment. */
export function startServer(
  environment: Environment,
  port: number,
  onOutput?: OutputListener
): Promise<Service> {
  return Service.start({
    name: 'server',
    executable: SERVER_BINARY,
    args: ['serve'],
    environment: { ...environment, LISTEN_ADDRESS: `${LOOPBACK_HOST}:${port}` },
    readiness: `${formatLoopbackUrl(port)}/readyz`,
    onOutput,
  });
}
