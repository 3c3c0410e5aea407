import { formatLoopbackUrl, LOOPBACK_HOST } from '../utils/http';
import { resolvePackageBinary } from './paths';
import { runCommand, Service } from './processes';
import type { OutputListener } from './processes';

const VITE_BINARY = resolvePackageBinary('vite');

/** The addresses that are compiled into the preview. */
interface PreviewSettings {
  apiUrl: string;
  controlUrl: string;
}

/** Returns the origins under which a browser can open the preview. */
export function listPreviewOrigins(port: number): string[] {
  return [formatLoopbackUrl(port), `http://localhost:${port}`];
}

/** Serves the preview from source, with hot reload. */
export function startPreview(
  port: number,
  settings: PreviewSettings,
  onOutput: OutputListener
): Promise<Service> {
  return Service.start({
    ...getViteOptions('dev', port),
    environment: getViteEnvironment(settings),
    onOutput,
  });
}

export async function buildPreview(
  outputDirectory: string,
  settings: PreviewSettings
): Promise<void> {
  await runCommand({
    executable: VITE_BINARY,
    args: ['build', '--outDir', outputDirectory],
    environment: getViteEnvironment(settings),
  });
}

/** Serves the output of `buildPreview`. */
export function servePreviewBuild(
  port: number,
  outputDirectory: string
): Promise<Service> {
  const options = getViteOptions('preview', port);
  return Service.start({
    ...options,
    args: [...options.args, '--outDir', outputDirectory],
  });
}

function getViteOptions(command: string, port: number) {
  return {
    name: 'preview',
    executable: VITE_BINARY,
    args: [
      command,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
      '--logLevel=warn',
    ],
    readiness: `${formatLoopbackUrl(port)}/app.html`,
  };
}

function getViteEnvironment({ apiUrl, controlUrl }: PreviewSettings) {
  return { VITE_API_URL: apiUrl, VITE_CONTROL_URL: controlUrl };
}
