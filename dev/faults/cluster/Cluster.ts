import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Backend } from '../../api/Merchant';
import type { Inbox } from '../../inbox/Inbox';
import type { FakeProvider } from '../../provider/FakeProvider';
import type { CleanupStack } from '../../stack/CleanupStack';
import { findFreePort } from '../../stack/ports';
import type { Environment, OutputListener } from '../../stack/processes';
import { generateSecrets } from '../../stack/secrets';
import { startServer } from '../../stack/server';
import { startStack } from '../../stack/stack';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../../utils/http';
import { RestartableService } from './RestartableService';
import { startPostgres, startRedis } from './stores';
import type { Store } from './stores';
import { TcpProxy } from './TcpProxy';

export interface Instance {
  apiUrl: string;
  metricsUrl: string;
  service: RestartableService;
}

/** Two server instances, and everything that they depend on. */
export interface Cluster extends Backend {
  instances: Instance[];
  postgres: Store;
  redis: Store;
  provider: FakeProvider;
  inbox: Inbox;
  /** The instances reach these three dependencies only through their proxy. */
  proxies: Record<'postgres' | 'provider' | 'mail', TcpProxy>;
  environment: Environment;
  webhookSecret: string;
}

/** Starts a cluster in a temporary directory; `cleanups` stops and deletes all of it. */
export async function startCluster(
  cleanups: CleanupStack,
  onOutput: OutputListener
): Promise<Cluster> {
  const directory = await mkdtemp(path.join(tmpdir(), 'bohni-faults-'));
  cleanups.add(() => rm(directory, { recursive: true, maxRetries: 5 }));
  // Under root, PostgreSQL runs as another user, who must traverse it.
  await chmod(directory, 0o711);

  const postgres = await startPostgres(directory);
  cleanups.add(() => postgres.service.retire('SIGQUIT'));
  const redis = await startRedis(directory);
  cleanups.add(() => redis.service.retire('SIGKILL'));

  const secrets = generateSecrets();
  const stack = await startStack({
    databaseUrl: postgres.url,
    redisUrl: redis.url,
    redisKeyPrefix: 'bohni',
    uploadDirectory: path.join(directory, 'uploads'),
    secrets,
  });
  cleanups.add(stack.stop);
  // The stack's own instance bypasses the proxies. The first one below takes its
  // port, to which the provider fake sends verification results.
  await stack.server.stop();

  const startProxy = async (upstreamUrl: string) => {
    const proxy = await TcpProxy.start(upstreamUrl);
    cleanups.add(() => proxy.stop());
    return proxy;
  };
  const proxies = {
    postgres: await startProxy(postgres.url),
    provider: await startProxy(stack.environment.PROVIDER_URL!),
    mail: await startProxy(stack.environment.SMTP_URL!),
  };
  const environment = {
    ...stack.environment,
    DATABASE_URL: proxies.postgres.url,
    PROVIDER_URL: proxies.provider.url,
    SMTP_URL: proxies.mail.url,
  };

  const instances: Instance[] = [];
  for (const port of [
    Number(new URL(stack.apiUrl).port),
    await findFreePort(),
  ]) {
    const instance = await startInstance(environment, port, onOutput);
    cleanups.add(() => instance.service.retire('SIGKILL'));
    instances.push(instance);
  }

  const { apiUrl, provider, inbox } = stack;
  const { webhookSecret } = secrets;
  return {
    apiUrl,
    instances,
    postgres,
    redis,
    provider,
    inbox,
    proxies,
    environment,
    webhookSecret,
  };
}

async function startInstance(
  environment: Environment,
  port: number,
  onOutput: OutputListener
): Promise<Instance> {
  const metricsPort = await findFreePort();
  const settings = {
    ...environment,
    METRICS_ADDRESS: `${LOOPBACK_HOST}:${metricsPort}`,
  };
  return {
    apiUrl: formatLoopbackUrl(port),
    metricsUrl: `${formatLoopbackUrl(metricsPort)}/metrics`,
    service: await RestartableService.start(() =>
      startServer(settings, port, onOutput)
    ),
  };
}

/** Returns the value of a Prometheus metric that has no labels. */
export async function readMetric(
  instance: Instance,
  name: string
): Promise<number> {
  const lines = (await (await fetch(instance.metricsUrl)).text()).split('\n');
  const line = lines.find((candidate) => candidate.startsWith(`${name} `));
  if (!line) {
    throw new Error(`${instance.metricsUrl} has no metric ${name}`);
  }
  return Number(line.slice(name.length));
}
