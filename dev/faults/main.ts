import { once } from 'node:events';
import { CleanupStack } from '../stack/CleanupStack';
import { buildServer } from '../stack/server';
import { getErrorMessage } from '../utils/errors';
import { startCluster } from './cluster/Cluster';
import { parseOptions } from './options';
import { runSuite } from './suite';

const SERVER_ERROR_PATTERN = /"level":"ERROR"|^panic|^fatal/;
const PRINTED_ERROR_COUNT = 10;

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  const startTime = Date.now();
  const cleanups = new CleanupStack();
  const serverErrors: string[] = [];

  // Every way to fail passes through `run`, so that the cleanups always follow.
  const run = new AbortController();
  const aborted = once(run.signal, 'abort');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => run.abort(new Error(`Interrupted by ${signal}`)));
  }
  process.on('uncaughtException', (error) => run.abort(error));

  try {
    console.log(
      `Seed ${options.seed}: ${options.faultCount} faults, at least ${options.minPaymentCount} payments.`
    );
    await buildServer();
    const cluster = await startCluster(cleanups, (_name, line) => {
      if (SERVER_ERROR_PATTERN.test(line)) {
        serverErrors.push(line);
      }
    });
    await Promise.race([runSuite(cluster, options, run), aborted]);
    run.signal.throwIfAborted();
    console.log(
      `\nAll checks passed in ${Math.round((Date.now() - startTime) / 1000)} s.`
    );
  } catch (error) {
    run.abort(error);
    console.error(
      "\nThe server's last errors, including those that a fault explains:"
    );
    console.error(
      serverErrors.slice(-PRINTED_ERROR_COUNT).join('\n') || 'none'
    );
    throw error;
  } finally {
    await cleanups.run();
  }
}

// After a failure, the abandoned step's timers would keep the process alive.
main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(`\nFailed: ${getErrorMessage(error)}`);
    process.exit(1);
  }
);
