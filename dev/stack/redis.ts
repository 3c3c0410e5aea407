import { createClient } from '@redis/client';

const QUEUE_REGISTRY_KEY = 'asynq:queues';

export function getRedisUrl(): string {
  return process.env.REDIS_URL || 'redis://127.0.0.1:6379';
}

function connectToRedis(url: string) {
  return createClient({ url, socket: { reconnectStrategy: false } }).connect();
}

export async function pingRedis(url: string): Promise<void> {
  const client = await connectToRedis(url);
  await client.ping().finally(() => client.destroy());
}

/** Deletes everything. Only for a Redis that the caller has started. */
export async function flushRedis(url: string): Promise<void> {
  const client = await connectToRedis(url);
  await client.flushAll().finally(() => client.destroy());
}

/** Deletes the job queues of one stack, and nothing else in a shared Redis. */
export async function deleteRedisKeys(
  url: string,
  keyPrefix: string
): Promise<void> {
  const client = await connectToRedis(url);
  const filter = { MATCH: `*${keyPrefix}*`, COUNT: 1000 };
  try {
    for await (const keys of client.scanIterator(filter)) {
      await Promise.all(keys.map((key) => client.unlink(key)));
    }
    for await (const queues of client.sScanIterator(
      QUEUE_REGISTRY_KEY,
      filter
    )) {
      await Promise.all(
        queues.map((queue) => client.sRem(QUEUE_REGISTRY_KEY, queue))
      );
    }
  } finally {
    client.destroy();
  }
}
