import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Inbox, RECIPIENT_TEMPLATE } from '../inbox/Inbox';
import { FakeProvider } from '../provider/FakeProvider';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../utils/http';
import { CleanupStack } from './CleanupStack';
import { findFreePort } from './ports';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getAdminDatabaseUrl,
  getDatabaseUrl,
} from './postgres';
import type { Environment, OutputListener, Service } from './processes';
import { deleteRedisKeys, getRedisUrl } from './redis';
import { generateSecrets } from './secrets';
import type { Secrets } from './secrets';
import { runServerCommand, startServer } from './server';

/** Everything of a stack that outlives its processes. */
export interface Storage {
  databaseUrl: string;
  redisUrl: string;
  redisKeyPrefix: string;
  uploadDirectory: string;
  secrets: Secrets;
}

export interface StackOptions {
  /** Defaults to a free port. */
  apiPort?: number;
  /** Server settings that replace or extend the generated ones. */
  environment?: Environment;
  onOutput?: OutputListener;
}

/** A migrated database and a running server, wired to the provider fake and the inbox. */
export interface Stack {
  apiUrl: string;
  databaseUrl: string;
  /** The server's settings, for `runServerCommand` and further `startServer` instances. */
  environment: Environment;
  server: Service;
  provider: FakeProvider;
  inbox: Inbox;
  stop: () => Promise<void>;
}

/** Starts a stack on existing storage. Call `buildServer` first. */
export function startStack(
  storage: Storage,
  options: StackOptions = {}
): Promise<Stack> {
  return CleanupStack.guard(async (cleanups) => {
    const { databaseUrl, secrets } = storage;
    const apiPort = options.apiPort ?? (await findFreePort());
    const apiUrl = formatLoopbackUrl(apiPort);
    await mkdir(storage.uploadDirectory, { recursive: true });

    const provider = new FakeProvider({
      serverUrl: apiUrl,
      webhookSecret: secrets.webhookSecret,
    });
    const providerUrl = await provider.start();
    cleanups.add(() => provider.stop());

    const inbox = new Inbox();
    const smtpUrl = await inbox.start();
    cleanups.add(() => inbox.stop());

    const environment = {
      DATABASE_URL: databaseUrl,
      REDIS_URL: storage.redisUrl,
      REDIS_KEY_PREFIX: storage.redisKeyPrefix,
      LISTEN_ADDRESS: `${LOOPBACK_HOST}:${apiPort}`,
      PUBLIC_URL: apiUrl,
      JWT_SECRET: secrets.jwtSecret,
      ENCRYPTION_KEY: secrets.encryptionKey,
      PROVIDER_URL: providerUrl,
      PROVIDER_WEBHOOK_SECRET: secrets.webhookSecret,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'no-reply@bohni.example',
      OTP_RECIPIENT_TEMPLATE: RECIPIENT_TEMPLATE,
      UPLOAD_DIRECTORY: storage.uploadDirectory,
      SUPPORT_CONTACT: 'help@bohni.example',
      ...options.environment,
    };
    await runServerCommand(environment, ['migrate']);
    const server = await startServer(environment, apiPort, options.onOutput);
    cleanups.add(() => server.stop());

    const stop = () => cleanups.run();
    return { apiUrl, databaseUrl, environment, server, provider, inbox, stop };
  });
}

interface TemporaryStackOptions extends StackOptions {
  adminDatabaseUrl?: string;
  redisUrl?: string;
}

/** Starts a stack on new storage, which its `stop` deletes. Call `buildServer` first. */
export function startTemporaryStack({
  adminDatabaseUrl = getAdminDatabaseUrl(),
  redisUrl = getRedisUrl(),
  ...options
}: TemporaryStackOptions = {}): Promise<Stack> {
  return CleanupStack.guard(async (cleanups) => {
    const name = generateDatabaseName('test');
    await createDatabase(adminDatabaseUrl, name);
    cleanups.add(() => dropDatabase(adminDatabaseUrl, name));
    cleanups.add(() => deleteRedisKeys(redisUrl, name));

    const uploadDirectory = await mkdtemp(
      path.join(tmpdir(), 'bohni-uploads-')
    );
    cleanups.add(() => rm(uploadDirectory, { recursive: true }));

    const storage = {
      databaseUrl: getDatabaseUrl(adminDatabaseUrl, name),
      redisUrl,
      redisKeyPrefix: name,
      uploadDirectory,
      secrets: generateSecrets(),
    };
    const stack = await startStack(storage, options);
    cleanups.add(stack.stop);
    return { ...stack, stop: () => cleanups.run() };
  });
}
