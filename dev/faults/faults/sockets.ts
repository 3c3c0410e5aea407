import { setTimeout as delay } from 'node:timers/promises';
import { runQuery } from '../../stack/postgres';
import { waitUntil } from '../../utils/waitUntil';
import { LiveSocket } from '../client/LiveSocket';
import { readMetric } from '../cluster/Cluster';
import type { FaultContext } from './Fault';

const WAVE_GAP_MS = 300;
const DROP_TIMEOUT_MS = 60_000;

/** 300 KB of events. Payments alone would take a minute to fill the kernel's buffers. */
const INSERT_REPLIES = `
  INSERT INTO ticket_messages (ticket_id, author, body)
  SELECT $1, 'agent', repeat('a', 10000) FROM generate_series(1, 30)`;

/** Sends events to a client that never reads, until the server drops that client alone. */
export async function stallSocket(context: FaultContext): Promise<void> {
  await waitUntil(
    'the server keeps a reading socket while it drops a stalled one',
    () => dropStalledSocket(context),
    DROP_TIMEOUT_MS
  );
}

/** Returns false if the instance closed every socket, as it does seconds after another has crashed. */
async function dropStalledSocket({
  cluster,
  workload,
  random,
}: FaultContext): Promise<boolean> {
  const shop = random.drawItem(workload.shops);
  const { owner } = shop;
  const instance = random.drawItem(cluster.instances);
  const countSockets = () => readMetric(instance, 'bohni_live_sockets');
  const ticket = await owner.createTicket({
    subject: 'Settlement',
    message: 'When does my money arrive?',
  });

  const readingSocket = await LiveSocket.open(instance, owner);
  const { connection } = await LiveSocket.open(instance, owner);
  connection.pause();
  const socketCount = await countSockets();

  const sendWave = async () => {
    await runQuery(cluster.postgres.url, INSERT_REPLIES, [ticket.id]);
    await delay(WAVE_GAP_MS);
    return readingSocket.isClosed || (await countSockets()) < socketCount;
  };
  await waitUntil(
    'the server drops the socket that never reads',
    sendWave,
    DROP_TIMEOUT_MS
  );
  connection.terminate();

  const { upiRef } = await workload.payer.makeStaticPayment(shop, 100, {
    instanceIndex: 0,
  });
  const isStillServed = await readingSocket.waitForCredit(upiRef);
  readingSocket.connection.terminate();
  return isStillServed;
}
