import { createControlActions } from './control/actions';
import { startControlServer } from './control/server';
import { TEST_LOGINS } from './seed/logins';
import { seedDatabase } from './seed/seed';
import { CleanupStack } from './stack/CleanupStack';
import { openDevelopmentStorage } from './stack/developmentStorage';
import { resolvePackageBinary } from './stack/paths';
import { readPort } from './stack/ports';
import { checkPrerequisites } from './stack/prerequisites';
import { listPreviewOrigins, startPreview } from './stack/preview';
import { Service } from './stack/processes';
import type { OutputListener } from './stack/processes';
import { buildServer } from './stack/server';
import { startStack } from './stack/stack';
import { getErrorMessage } from './utils/errors';
import { formatLoopbackUrl, LOOPBACK_HOST } from './utils/http';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Starts everything, then runs until one of the services exits. */
async function runServices(cleanups: CleanupStack): Promise<never> {
  const ports = {
    API_PORT: readPort('API_PORT', 8080),
    METRO_PORT: readPort('METRO_PORT', 8081),
    PREVIEW_PORT: readPort('PREVIEW_PORT', 5173),
  };
  await checkPrerequisites(ports);

  console.log('Building the server…');
  await buildServer();

  // Output is held back during startup, where it would bury the progress lines.
  let isReady = false;
  const printOutput: OutputListener = (processName, line) => {
    if (isReady && line.trim() !== '') {
      console.log(`[${processName}] ${line}`);
    }
  };

  const storage = await openDevelopmentStorage();
  const previewOrigins = listPreviewOrigins(ports.PREVIEW_PORT);
  const stack = await startStack(storage, {
    apiPort: ports.API_PORT,
    environment: { CORS_ALLOWED_ORIGINS: previewOrigins.join(',') },
    onOutput: printOutput,
  });
  cleanups.add(stack.stop);

  if (!storage.isSeeded) {
    console.log('Seeding the database…');
    await seedDatabase(stack);
    await storage.markSeeded();
  }

  console.log('Starting Metro and the preview…');
  const control = await startControlServer(
    createControlActions(stack),
    previewOrigins
  );
  cleanups.add(control.stop);

  const preview = await startPreview(
    ports.PREVIEW_PORT,
    { apiUrl: stack.apiUrl, controlUrl: control.url },
    printOutput
  );
  cleanups.add(() => preview.stop());

  const metro = await startMetro(ports.METRO_PORT, printOutput);
  cleanups.add(() => metro.stop());

  printSummary({
    'Preview': formatLoopbackUrl(ports.PREVIEW_PORT),
    'API': stack.apiUrl,
    'Metro': formatLoopbackUrl(ports.METRO_PORT),
    'Provider fake': stack.environment.PROVIDER_URL,
    'SMTP inbox': stack.environment.SMTP_URL,
    'Database': storage.databaseName,
  });
  isReady = true;

  const exitedName = await Promise.race(
    [stack.server, preview, metro].map(({ exited, name }) =>
      exited.then(() => name)
    )
  );
  throw new Error(`${exitedName} exited unexpectedly`);
}

function startMetro(port: number, onOutput: OutputListener): Promise<Service> {
  return Service.start({
    name: 'metro',
    executable: resolvePackageBinary('react-native'),
    args: [
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    readiness: `${formatLoopbackUrl(port)}/status`,
    hasOwnProcessGroup: true,
    onOutput,
  });
}

function printSummary(addresses: Record<string, string | undefined>): void {
  const formatRow = (label: string, value = '') =>
    `  ${label.padEnd(16)}${value}`;
  console.log(
    [
      '',
      'Bohni is running. Open the preview; Ctrl-C stops everything.',
      '',
      ...Object.entries(addresses).map(([name, url]) => formatRow(name, url)),
      '',
      'Test logins (one-time passwords appear beside the app in the preview)',
      '',
      ...TEST_LOGINS.map(({ label, username, password, pin }) =>
        formatRow(label, `${username.padEnd(14)}${password}  PIN ${pin}`)
      ),
      '',
    ].join('\n')
  );
}

function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve());
    }
  });
}

function reportFailure(error: unknown): void {
  console.error(`\n${getErrorMessage(error)}\n`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const cleanups = new CleanupStack();
  await Promise.race([waitForStopSignal(), runServices(cleanups)]).catch(
    reportFailure
  );
  await cleanups.run().catch(reportFailure);
  // A signal during startup leaves a step in progress; exiting kills its process.
  process.exit();
}

void main();
