import assert from 'node:assert/strict';
import { waitUntil } from '../../utils/waitUntil';
import { sustainFault } from './Fault';
import type { FaultContext } from './Fault';

/** The time that docs/operations.md tells an operator to allow. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

export async function killInstance({
  cluster,
  random,
}: FaultContext): Promise<void> {
  const { service } = random.drawItem(cluster.instances);
  await service.current.stop('SIGKILL');
  await sustainFault(random);
  await service.restart();
}

export async function terminateInstance({
  cluster,
  random,
}: FaultContext): Promise<void> {
  const { service } = random.drawItem(cluster.instances);
  service.current.sendSignal('SIGTERM');
  await waitUntil(
    'the instance exits after SIGTERM',
    () => !service.current.isRunning,
    SHUTDOWN_TIMEOUT_MS
  );
  assert.equal(
    service.current.exitCode,
    0,
    'The exit status after SIGTERM is not 0'
  );
  await sustainFault(random);
  await service.restart();
}
