import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import { waitUntil } from '../../utils/waitUntil';
import type { Answer } from '../client/RetryingClient';
import { forwardRequest } from '../cluster/TcpProxy';
import { sustainFault } from './Fault';
import type { FaultContext } from './Fault';

/** The statement's text in a query message, with its terminator. */
const COMMIT_STATEMENT = 'commit\0';
const CUT_COMMIT_COUNT = 40;
const CUT_PERCENTAGE = 30;

const FLOOD_WAVE_SIZE = 100;
const FLOOD_WAVE_GAP_MS = 20;
const MAX_FLOOD_SIZE = 5000;
/** Under the 5 s for which a queued confirmation waits, so only a full queue meets it. */
const MAX_REFUSAL_MS = 3000;

/** SIGQUIT ends every backend without a checkpoint, so the restart replays the WAL. */
export async function crashPostgres({
  cluster,
  random,
}: FaultContext): Promise<void> {
  const { service } = cluster.postgres;
  await service.current.stop('SIGQUIT');
  await sustainFault(random);
  await service.restart();
}

/** The transaction rolls back. */
export function cutBeforeCommit(context: FaultContext): Promise<void> {
  return cutCommits(context, { isDelivered: false });
}

/** The transaction commits, and the server cannot know it. */
export function cutAfterCommit(context: FaultContext): Promise<void> {
  return cutCommits(context, { isDelivered: true });
}

async function cutCommits(
  { cluster, random }: FaultContext,
  { isDelivered }: { isDelivered: boolean }
): Promise<void> {
  const proxy = cluster.proxies.postgres;
  let cutCount = 0;
  proxy.interceptor = {
    onRequest: (chunk, connection) => {
      const isCut =
        chunk.includes(COMMIT_STATEMENT) && random.drawBoolean(CUT_PERCENTAGE);
      if (!isCut || isDelivered) {
        forwardRequest(chunk, connection);
      }
      if (isCut) {
        connection.client.destroy();
        cutCount += 1;
      }
    },
  };
  await waitUntil(
    `${CUT_COMMIT_COUNT} commits are cut`,
    () => cutCount >= CUT_COMMIT_COUNT,
    60_000
  );
  proxy.interceptor = {};
}

/** Locks one wallet and floods an instance with its payments until the queue is full. */
export async function overloadLockedWallet({
  cluster,
  workload,
  random,
}: FaultContext): Promise<void> {
  const [lockedShop, otherShop] = random.shuffleItems(workload.shops);
  const instanceIndex = random.drawInteger(0, 1);
  const payments: Promise<unknown>[] = [];
  let isRefusedQuickly = false;
  const onAnswer = ({ status, durationMs }: Answer) => {
    isRefusedQuickly ||= status === 503 && durationMs < MAX_REFUSAL_MS;
  };

  const lockHolder = new Client(cluster.postgres.url);
  await lockHolder.connect();
  try {
    await lockHolder.query('BEGIN');
    await lockHolder.query(
      'SELECT FROM wallets WHERE business_id = $1 FOR UPDATE',
      [lockedShop!.owner.business.id]
    );
    while (!isRefusedQuickly && payments.length < MAX_FLOOD_SIZE) {
      for (let index = 0; index < FLOOD_WAVE_SIZE; index += 1) {
        payments.push(
          workload.payer.makeStaticPayment(lockedShop!, 100, {
            instanceIndex,
            onAnswer,
          })
        );
      }
      await delay(FLOOD_WAVE_GAP_MS);
    }
    // It completes only if the locked wallet stalls no other.
    await workload.payer.makeStaticPayment(otherShop!, 100, { instanceIndex });
  } finally {
    await lockHolder.end();
    await Promise.all(payments);
  }
  assert(
    isRefusedQuickly,
    `None of ${payments.length} confirmations was refused within ${MAX_REFUSAL_MS} ms`
  );
}
