import { getErrorMessage } from '../utils/errors';
import { probePort } from './ports';
import { getAdminDatabaseUrl, runQuery } from './postgres';
import { runCommand } from './processes';
import { getRedisUrl, pingRedis } from './redis';

interface Prerequisite {
  problem: string;
  remedy: string;
  check: () => Promise<unknown>;
}

/**
 * Throws one error that names every unmet prerequisite and its remedy.
 * `ports` maps the variable that sets a port to that port.
 */
export async function checkPrerequisites(
  ports: Record<string, number> = {}
): Promise<void> {
  const prerequisites: Prerequisite[] = [
    {
      problem: 'Go cannot be run',
      remedy: 'Install Go from https://go.dev/dl/ and put `go` on PATH.',
      check: () => runCommand({ executable: 'go', args: ['version'] }),
    },
    {
      problem: 'PostgreSQL cannot be used',
      remedy:
        'Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres',
      check: checkDatabaseRole,
    },
    {
      problem: 'Redis cannot be used',
      remedy:
        'Start Redis, or set REDIS_URL to its address:\n' +
        '  REDIS_URL=redis://127.0.0.1:6379',
      check: () => pingRedis(getRedisUrl()),
    },
    ...Object.entries(ports).map(([variable, port]) => ({
      problem: `Port ${port} cannot be used`,
      remedy: `Stop the program that listens on it, or set ${variable} to another port.`,
      check: () => probePort(port),
    })),
  ];

  const failures: string[] = [];
  for (const { problem, remedy, check } of prerequisites) {
    await check().catch((error: unknown) => {
      failures.push(`${problem}: ${getErrorMessage(error)}\n${remedy}`);
    });
  }
  if (failures.length > 0) {
    throw new Error(failures.join('\n\n'));
  }
}

async function checkDatabaseRole(): Promise<void> {
  const roles = await runQuery(
    getAdminDatabaseUrl(),
    'SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)'
  );
  if (roles.length === 0) {
    throw new Error('the role lacks the CREATEDB privilege');
  }
}
