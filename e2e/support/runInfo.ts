import type { Environment } from '../../dev/stack/processes';

/** Where the stack of this test run listens. */
export interface RunInfo {
  apiUrl: string;
  previewUrl: string;
  controlUrl: string;
  databaseUrl: string;
  serverEnvironment: Environment;
}

/** Workers are separate processes, which inherit the environment of the global setup. */
export function publishRunInfo(runInfo: RunInfo): void {
  process.env.BOHNI_E2E_RUN = JSON.stringify(runInfo);
}

export function getRunInfo(): RunInfo {
  if (!process.env.BOHNI_E2E_RUN) {
    throw new Error('BOHNI_E2E_RUN is unset: the global setup has not run');
  }
  return JSON.parse(process.env.BOHNI_E2E_RUN) as RunInfo;
}
