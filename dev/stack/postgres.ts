import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import type { QueryResultRow } from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

/** Returns the address of a database from which others can be created. */
export function getAdminDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgres://${username}@127.0.0.1:5432/postgres?sslmode=disable`
  );
}

/** Returns the address of `databaseName` on the same server as `adminUrl`. */
export function getDatabaseUrl(adminUrl: string, databaseName: string): string {
  const url = new URL(adminUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export function generateDatabaseName(purpose: string): string {
  return `bohni_${purpose}_${randomBytes(4).toString('hex')}`;
}

/** Runs `statement` on a connection of its own and returns the rows. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = []
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  adminUrl: string,
  databaseName: string
): Promise<void> {
  // Hindi text needs UTF-8, which is not every cluster's default encoding.
  await runQuery(
    adminUrl,
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`
  );
}

export async function dropDatabase(
  adminUrl: string,
  databaseName: string
): Promise<void> {
  await runQuery(
    adminUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`
  );
}
