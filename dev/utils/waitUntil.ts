import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Polls `probe` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  probe: () => Promise<Value | undefined | false> | Value | undefined | false,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await probe();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`
  );
}
