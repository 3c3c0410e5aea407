import { waitUntil } from '../utils/waitUntil';
import { checkMemoryCap, checkSizeLimits } from './checks/limits';
import { findMoneyViolations } from './checks/money';
import { checkRecovery, waitForPayouts, watchEvents } from './checks/recovery';
import { Workload } from './client/Workload';
import type { Cluster } from './cluster/Cluster';
import { FAULTS } from './faults';
import type { FaultName } from './faults';
import type { FaultContext } from './faults/Fault';
import type { Options } from './options';
import { SeededRandom } from './SeededRandom';

/** Per payment: far slower than any machine, so that only a stall times out. */
const PAYMENT_TIMEOUT_MS = 100;
const MIN_LOAD_TIMEOUT_MS = 60_000;

/** Runs the faults and the checks, and throws at the first step that fails. */
export async function runSuite(
  cluster: Cluster,
  options: Options,
  run: AbortController
): Promise<void> {
  const random = new SeededRandom(options.seed);
  const workload = new Workload(cluster, random.fork('workload'), run);
  const { model } = workload;
  const context = { cluster, workload, random };

  await workload.openShops();
  await checkSizeLimits(cluster.instances[0]!, workload.shops[0]!.owner);
  console.log('Every size limit refused endless input.');
  workload.start();

  for (const [index, name] of scheduleFaults(options, random).entries()) {
    run.signal.throwIfAborted();
    const startTime = Date.now();
    process.stdout.write(`${index + 1}/${options.faultCount} ${name}: `);
    await runFault(name, { ...context, random: random.fork(`fault-${index}`) });
    console.log(
      `recovered, ${((Date.now() - startTime) / 1000).toFixed(1)} s, ${model.acknowledgedCount} payments`
    );

    // Spreads the required payments evenly between the faults.
    const dueCount =
      (options.minPaymentCount * (index + 1)) / options.faultCount;
    await waitUntil(
      `${Math.ceil(dueCount)} payments are acknowledged`,
      () => model.acknowledgedCount >= dueCount,
      Math.max(
        MIN_LOAD_TIMEOUT_MS,
        (dueCount - model.acknowledgedCount) * PAYMENT_TIMEOUT_MS
      )
    );
  }

  await workload.stopGenerating();
  await waitForPayouts(context);
  await workload.stopSettling();
  printSummary(workload);
  const violations = await findMoneyViolations(context);
  if (violations.length > 0) {
    throw new Error(violations.join('\n'));
  }
}

/** Every kind occurs once before any occurs again. */
function scheduleFaults(
  { faultNames, faultCount }: Options,
  random: SeededRandom
): FaultName[] {
  const roundCount = Math.ceil(faultCount / faultNames.length);
  return Array.from({ length: roundCount }, () =>
    random.shuffleItems(faultNames)
  )
    .flat()
    .slice(0, faultCount);
}

async function runFault(name: FaultName, context: FaultContext): Promise<void> {
  const checkEvents = await watchEvents(context);
  await FAULTS[name](context);
  await checkRecovery(context);
  await checkEvents();
  await Promise.all(context.cluster.instances.map(checkMemoryCap));
}

function printSummary({ client, model }: Workload): void {
  console.log('\nAnswers');
  for (const key of [...client.answerCounts.keys()].sort()) {
    console.log(`  ${key}: ${client.answerCounts.get(key)}`);
  }
  console.log(`Acknowledged payments: ${model.acknowledgedCount}`);
  console.log(`Accepted withdrawals: ${model.withdrawals.length}`);
}
