import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { escapeIdentifier, escapeLiteral } from 'pg';
import { STATE_DIRECTORY } from './paths';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getAdminDatabaseUrl,
  getDatabaseUrl,
  runQuery,
} from './postgres';
import { getRedisUrl } from './redis';
import { generateSecrets } from './secrets';
import type { Secrets } from './secrets';
import type { Storage } from './stack';

const SETTINGS_FILE = path.join(STATE_DIRECTORY, 'settings.json');
const SEEDED_COMMENT = 'Bohni development data';

// PINs and account numbers are unreadable without the secrets, so a database
// belongs to the one settings file that names it.
interface Settings {
  databaseName: string;
  secrets: Secrets;
}

interface DevelopmentStorage extends Storage {
  databaseName: string;
  isSeeded: boolean;
  markSeeded: () => Promise<void>;
}

/** Opens the storage that `npm run dev` keeps between runs, creating it if needed. */
export async function openDevelopmentStorage(): Promise<DevelopmentStorage> {
  const { databaseName, secrets } = await loadSettings();
  const adminUrl = getAdminDatabaseUrl();

  const seededDatabases = await runQuery(
    adminUrl,
    `SELECT 1 FROM pg_database
     WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2`,
    [databaseName, SEEDED_COMMENT]
  );
  const isSeeded = seededDatabases.length > 0;
  if (!isSeeded) {
    // An interrupted first run leaves a partial seed and nothing else.
    await dropDatabase(adminUrl, databaseName);
    await createDatabase(adminUrl, databaseName);
  }

  return {
    databaseName,
    databaseUrl: getDatabaseUrl(adminUrl, databaseName),
    redisUrl: getRedisUrl(),
    redisKeyPrefix: databaseName,
    uploadDirectory: path.join(STATE_DIRECTORY, 'uploads'),
    secrets,
    isSeeded,
    async markSeeded() {
      await runQuery(
        adminUrl,
        `COMMENT ON DATABASE ${escapeIdentifier(databaseName)} IS ${escapeLiteral(SEEDED_COMMENT)}`
      );
    },
  };
}

async function loadSettings(): Promise<Settings> {
  if (!existsSync(SETTINGS_FILE)) {
    const settings: Settings = {
      databaseName: generateDatabaseName('dev'),
      secrets: generateSecrets(),
    };
    await mkdir(STATE_DIRECTORY, { recursive: true });
    await writeFile(SETTINGS_FILE, JSON.stringify(settings, null, 2), {
      mode: 0o600,
    });
  }
  return JSON.parse(await readFile(SETTINGS_FILE, 'utf8')) as Settings;
}
