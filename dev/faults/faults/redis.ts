import assert from 'node:assert/strict';
import { createApiClient, requireData } from '../../api/client';
import { flushRedis } from '../../stack/redis';
import { generateRequestId } from '../../utils/random';
import { sustainFault } from './Fault';
import type { FaultContext } from './Fault';

const MAX_SAMPLE_COUNT = 10;
/** The shortest timeout that the server has for a Redis call. */
const MAX_DURATION_MS = 1000;

export async function stopRedis(context: FaultContext): Promise<void> {
  const { service } = context.cluster.redis;
  await service.current.stop('SIGKILL');
  await checkCounterWork(context);
  await service.restart();
}

export async function hangRedis(context: FaultContext): Promise<void> {
  const { current } = context.cluster.redis.service;
  current.sendSignal('SIGSTOP');
  await checkCounterWork(context);
  current.sendSignal('SIGCONT');
}

export async function eraseRedis({
  cluster,
  random,
}: FaultContext): Promise<void> {
  await flushRedis(cluster.redis.url);
  await sustainFault(random);
  await flushRedis(cluster.redis.url);
}

/** Signs in, collects and confirms on each instance. */
async function checkCounterWork({
  cluster,
  workload,
  random,
}: FaultContext): Promise<void> {
  const shop = random.drawItem(workload.shops);
  const { username, password, deviceId, pin } = shop.owner.credentials;

  for (const [instanceIndex, { apiUrl }] of cluster.instances.entries()) {
    const api = createApiClient(apiUrl, shop.owner.sessionToken);
    await checkUndelayed('Sign-in', async () => {
      const { stepToken } = await requireData(
        api.POST('/auth/login', { body: { username, password, deviceId } })
      );
      await requireData(
        api.POST('/auth/pin/verify', { body: { stepToken, pin } })
      );
    });
    await checkUndelayed('Collecting', () =>
      requireData(
        api.POST('/collections', {
          body: {
            requestId: generateRequestId(),
            kind: 'dynamic',
            amountPaise: 100,
            note: '',
          },
        })
      )
    );
    await checkUndelayed('Confirming', async () => {
      const { statuses } = await workload.payer.makeStaticPayment(shop, 100, {
        instanceIndex,
      });
      assert.deepEqual(statuses, [200]);
    });
  }
  await sustainFault(random);
}

/** A wait for Redis would delay every sample, and a busy machine only some. */
async function checkUndelayed(
  name: string,
  action: () => Promise<unknown>
): Promise<void> {
  const durations: number[] = [];
  while (durations.length < MAX_SAMPLE_COUNT) {
    const startTime = performance.now();
    await action();
    const durationMs = Math.round(performance.now() - startTime);
    if (durationMs < MAX_DURATION_MS) {
      return;
    }
    durations.push(durationMs);
  }
  throw new Error(
    `${name} without Redis took ${durations.join(', ')} ms, never under ${MAX_DURATION_MS} ms`
  );
}
