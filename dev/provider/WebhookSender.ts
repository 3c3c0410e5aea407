import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { getErrorMessage } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [100, 250, 500, 1000, 2000, 4000, 8000];

/** Returns the Standard Webhooks headers for `body`, dated now. */
export function signRequest(
  secret: string,
  messageId: string,
  body: string
): Record<string, string> {
  const now = new Date();
  return {
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, now, body),
  };
}

interface Attempt {
  /** Absent when the server did not answer. */
  status?: number;
  detail: string;
}

/** Delivers signed webhooks at least once, as a payment provider does. */
export class WebhookSender {
  private readonly abortController = new AbortController();

  constructor(
    private readonly serverUrl: string,
    private readonly secret: string
  ) {}

  /**
   * Returns the 2xx status of the accepted delivery. Network errors, 429 and
   * 5xx are retried with backoff; any other answer throws at once.
   */
  async send(path: string, payload: object): Promise<number> {
    const messageId = `msg_${randomUUID()}`;
    const body = JSON.stringify(payload);

    let attempt = await this.post(path, messageId, body);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (!isRetryable(attempt)) {
        break;
      }
      await delay(delayMs, undefined, { signal: this.abortController.signal });
      attempt = await this.post(path, messageId, body);
    }

    if (attempt.status === undefined || attempt.status >= 300) {
      throw new Error(`POST ${path} failed: ${attempt.detail}`);
    }
    return attempt.status;
  }

  get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Cancels the retries that are still waiting. */
  stop(): void {
    this.abortController.abort();
  }

  private async post(
    path: string,
    messageId: string,
    body: string
  ): Promise<Attempt> {
    try {
      const response = await fetch(this.serverUrl + path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...signRequest(this.secret, messageId, body),
        },
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const detail = `${response.status} ${await response.text()}`;
      return { status: response.status, detail };
    } catch (error) {
      return { detail: getErrorMessage(error) };
    }
  }
}

function isRetryable({ status }: Attempt): boolean {
  return status === undefined || status === 429 || status >= 500;
}
