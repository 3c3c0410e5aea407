import { appendFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createControlActions } from '../../dev/control/actions';
import { startControlServer } from '../../dev/control/server';
import { CleanupStack } from '../../dev/stack/CleanupStack';
import { STATE_DIRECTORY } from '../../dev/stack/paths';
import { findFreePort } from '../../dev/stack/ports';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import {
  buildPreview,
  listPreviewOrigins,
  servePreviewBuild,
} from '../../dev/stack/preview';
import { buildServer } from '../../dev/stack/server';
import { startTemporaryStack } from '../../dev/stack/stack';
import { formatLoopbackUrl } from '../../dev/utils/http';
import { publishRunInfo } from './runInfo';

const SERVER_LOG_FILE = path.join(STATE_DIRECTORY, 'e2e-server.log');

/** Starts one stack and one production build of the preview, and returns the teardown. */
export default function startTestRun(): Promise<() => Promise<void>> {
  return CleanupStack.guard(async (cleanups) => {
    await checkPrerequisites();
    await buildServer();
    await mkdir(STATE_DIRECTORY, { recursive: true });
    await rm(SERVER_LOG_FILE, { force: true });

    const previewPort = await findFreePort();
    const previewOrigins = listPreviewOrigins(previewPort);
    const stack = await startTemporaryStack({
      environment: {
        CORS_ALLOWED_ORIGINS: previewOrigins.join(','),
        // Every test registers from the same address.
        AUTH_RATE_LIMIT_PER_MINUTE: '100000',
      },
      onOutput: (_, line) => appendFileSync(SERVER_LOG_FILE, `${line}\n`),
    });
    cleanups.add(stack.stop);

    const control = await startControlServer(
      createControlActions(stack),
      previewOrigins
    );
    cleanups.add(control.stop);

    const addresses = { apiUrl: stack.apiUrl, controlUrl: control.url };
    const outputDirectory = await mkdtemp(
      path.join(tmpdir(), 'bohni-preview-')
    );
    cleanups.add(() => rm(outputDirectory, { recursive: true }));
    await buildPreview(outputDirectory, addresses);
    const preview = await servePreviewBuild(previewPort, outputDirectory);
    cleanups.add(() => preview.stop());

    publishRunInfo({
      ...addresses,
      previewUrl: formatLoopbackUrl(previewPort),
      databaseUrl: stack.databaseUrl,
      serverEnvironment: stack.environment,
    });
    return () => cleanups.run();
  });
}
