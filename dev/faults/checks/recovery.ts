import assert from 'node:assert/strict';
import { createApiClient } from '../../api/client';
import { runQuery } from '../../stack/postgres';
import { waitUntil } from '../../utils/waitUntil';
import { LiveSocket } from '../client/LiveSocket';
import type { FaultContext } from '../faults/Fault';

const RECOVERY_TIMEOUT_MS = 60_000;
/** Covers a lease, then a poll whose delay has grown with the payout's age. */
const PAYOUT_TIMEOUT_MS = 180_000;

/** Waits until each instance is ready and relays a payment that the other one took. */
export async function checkRecovery({
  cluster,
  workload,
  random,
}: FaultContext): Promise<void> {
  const shop = random.drawItem(workload.shops);
  for (const [index, instance] of cluster.instances.entries()) {
    assert(
      instance.service.current.isRunning,
      `The instance at ${instance.apiUrl} exited`
    );
    const api = createApiClient(instance.apiUrl);
    await waitUntil(
      `${instance.apiUrl} is ready`,
      async () => (await api.GET('/readyz')).data?.status === 'ok',
      RECOVERY_TIMEOUT_MS
    );

    const relayPayment = async () => {
      const socket = await LiveSocket.open(instance, shop.owner);
      const { upiRef } = await workload.payer.makeStaticPayment(shop, 100, {
        instanceIndex: index + 1,
      });
      const isRelayed = await socket.waitForCredit(upiRef);
      socket.connection.terminate();
      return isRelayed;
    };
    await waitUntil(
      `${instance.apiUrl} delivers live events`,
      relayPayment,
      RECOVERY_TIMEOUT_MS
    );
  }
}

/**
 * Opens a socket for each shop, and returns a check that each one has since
 * announced every acknowledged payment or was closed, which makes the app refetch.
 */
export async function watchEvents({
  cluster,
  workload,
  random,
}: FaultContext): Promise<() => Promise<void>> {
  const watchers = await Promise.all(
    workload.shops.map(async ({ owner }) => ({
      businessId: owner.business.id,
      socket: await LiveSocket.open(random.drawItem(cluster.instances), owner),
    }))
  );
  const firstPaymentIndex = workload.model.payments.length;

  return async () => {
    const payments = workload.model.payments
      .slice(firstPaymentIndex)
      .filter(({ isAcknowledged }) => isAcknowledged);
    for (const { businessId, socket } of watchers) {
      const references = payments
        .filter((payment) => payment.businessId === businessId)
        .map(({ upiRef }) => upiRef);
      await waitUntil(
        `the socket of business ${businessId} has announced all ${references.length} payments or is closed`,
        () =>
          socket.isClosed ||
          references.every((upiRef) => socket.creditedReferences.has(upiRef))
      );
      socket.connection.terminate();
    }
  };
}

/** Waits until the server's jobs have brought every withdrawal to a final status. */
export async function waitForPayouts({ cluster }: FaultContext): Promise<void> {
  const isSettled = async () => {
    const open = await runQuery(
      cluster.postgres.url,
      "SELECT FROM withdrawals WHERE status IN ('requested', 'processing')"
    );
    return open.length === 0;
  };
  await waitUntil('no withdrawal is open', isSettled, PAYOUT_TIMEOUT_MS);
}
