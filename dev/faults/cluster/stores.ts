import { existsSync } from 'node:fs';
import { chown, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { findFreePort } from '../../stack/ports';
import { runQuery } from '../../stack/postgres';
import { runCommand, Service } from '../../stack/processes';
import { pingRedis } from '../../stack/redis';
import { LOOPBACK_HOST } from '../../utils/http';
import { RestartableService } from './RestartableService';

export interface Store {
  url: string;
  service: RestartableService;
}

/** Creates a cluster under `parentDirectory` and starts it with durable commits. */
export async function startPostgres(parentDirectory: string): Promise<Store> {
  const dataDirectory = path.join(parentDirectory, 'postgres');
  const user = await findUnprivilegedUser();
  await mkdir(dataDirectory);
  if (user) {
    await chown(dataDirectory, user.uid, user.gid);
  }
  const processOptions = { user, workingDirectory: dataDirectory };
  await runCommand({
    ...processOptions,
    executable: await findPostgresProgram('initdb'),
    args: [
      '--pgdata=.',
      '--username=bohni',
      '--auth=trust',
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ],
  });

  const port = await findFreePort();
  const url = `postgres://bohni@${LOOPBACK_HOST}:${port}/postgres?sslmode=disable`;
  const executable = await findPostgresProgram('postgres');
  const service = await RestartableService.start(() =>
    Service.start({
      ...processOptions,
      name: 'PostgreSQL',
      executable,
      args: [
        '-D',
        dataDirectory,
        `--port=${port}`,
        `--listen_addresses=${LOOPBACK_HOST}`,
        '--unix_socket_directories=',
        '--fsync=on',
        '--synchronous_commit=on',
      ],
      readiness: () => runQuery(url, 'SELECT 1'),
      hasOwnProcessGroup: true,
    })
  );
  return { url, service };
}

/** Starts a Redis without persistence, so that a restart loses everything. */
export async function startRedis(directory: string): Promise<Store> {
  const port = await findFreePort();
  const url = `redis://${LOOPBACK_HOST}:${port}`;
  const service = await RestartableService.start(() =>
    Service.start({
      name: 'Redis',
      executable: 'redis-server',
      args: ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', ''],
      workingDirectory: directory,
      readiness: () => pingRedis(url),
    })
  );
  return { url, service };
}

/** Debian keeps the server's programs off PATH, in the directory that pg_config names. */
async function findPostgresProgram(name: string): Promise<string> {
  const directory = await runCommand({
    executable: 'pg_config',
    args: ['--bindir'],
  }).catch(() => undefined);
  const program = directory && path.join(directory.trim(), name);
  return program && existsSync(program) ? program : name;
}

/** PostgreSQL refuses to run as root. Returns undefined for any other user. */
async function findUnprivilegedUser() {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  const readId = async (option: string) =>
    Number(await runCommand({ executable: 'id', args: [option, 'nobody'] }));
  return { uid: await readId('-u'), gid: await readId('-g') };
}
