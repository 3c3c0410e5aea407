import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { signRequest } from '../../provider/WebhookSender';
import type { Cluster } from '../cluster/Cluster';

/** The app's request timeout, which outlasts the server's own deadline. */
const REQUEST_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 50;
const MAX_RETRY_DELAY_MS = 1000;
const MAX_ATTEMPT_COUNT = 120;

const NO_ANSWER = 0;

export interface Answer {
  /** `NO_ANSWER` after a refused, cut or timed-out connection. */
  status: number;
  body: string;
  durationMs: number;
}

export interface Call {
  path: string;
  payload: object;
  /** Without one, the call is signed as the provider's. */
  sessionToken?: string;
  /** The instance of the first attempt; each retry takes the next one. */
  instanceIndex: number;
  onAnswer?: (answer: Answer) => void;
}

/** Repeats each call, as a provider or the app would, until the answer is final. */
export class RetryingClient {
  /** How often each route gave each status. */
  readonly answerCounts = new Map<string, number>();

  constructor(
    private readonly cluster: Cluster,
    private readonly signal: AbortSignal
  ) {}

  /** Retries after no answer or a 503, and throws on any other 5xx. */
  async deliverCall(call: Call): Promise<Answer> {
    const messageId = `msg_${randomUUID()}`;
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      this.signal.throwIfAborted();
      const answer = await this.sendAttempt(call, messageId, attempt);
      const key = `${call.path} ${answer.status || 'no answer'}`;
      this.answerCounts.set(key, (this.answerCounts.get(key) ?? 0) + 1);
      call.onAnswer?.(answer);
      if (answer.status !== NO_ANSWER && answer.status !== 503) {
        return answer;
      }
      await delay(
        Math.min(MIN_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS)
      );
    }
    throw new Error(
      `POST ${call.path} had no final answer in ${MAX_ATTEMPT_COUNT} attempts`
    );
  }

  private async sendAttempt(
    call: Call,
    messageId: string,
    attempt: number
  ): Promise<Answer> {
    const { instances, webhookSecret } = this.cluster;
    const { apiUrl } =
      instances[(call.instanceIndex + attempt) % instances.length]!;
    const requestBody = JSON.stringify(call.payload);
    const credentials = call.sessionToken
      ? { authorization: `Bearer ${call.sessionToken}` }
      : signRequest(webhookSecret, messageId, requestBody);

    const startTime = performance.now();
    let response: IncomingMessage;
    let body: string;
    try {
      response = await postJson(apiUrl + call.path, credentials, requestBody);
      body = await text(response);
    } catch {
      return {
        status: NO_ANSWER,
        body: '',
        durationMs: performance.now() - startTime,
      };
    }

    const { statusCode: status = NO_ANSWER, headers } = response;
    if (status >= 500 && !(status === 503 && headers['retry-after'])) {
      throw new Error(
        `POST ${call.path} answered ${status} ${body}; the only 5xx expected is 503 with Retry-After`
      );
    }
    return { status, body, durationMs: performance.now() - startTime };
  }
}

/** `fetch` costs several times the CPU, which would limit the load. */
function postJson(
  url: string,
  headers: OutgoingHttpHeaders,
  body: string
): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const outgoing = request(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      timeout: REQUEST_TIMEOUT_MS,
    });
    outgoing.once('timeout', () => outgoing.destroy());
    outgoing.once('response', resolve).on('error', reject).end(body);
  });
}

/** Returns the parsed body of a 2xx answer, and throws on any other. */
export function parseSuccess<Body>(answer: Answer, description: string): Body {
  if (answer.status >= 300) {
    throw new Error(`${description} answered ${answer.status} ${answer.body}`);
  }
  return JSON.parse(answer.body) as Body;
}
