import { createServer } from 'node:http';
import type { Server } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { FakeProvider } from './FakeProvider';
import { signRequest } from './WebhookSender';
import { generateSecrets } from '../stack/secrets';
import {
  closeHttpServer,
  formatLoopbackUrl,
  listenOnLoopback,
  sendJson,
} from '../utils/http';

const { webhookSecret } = generateSecrets();

const PAYOUT = {
  withdrawalId: 'withdrawal-1',
  amountPaise: 30_000,
  holderName: 'Anita Sharma',
  accountNumber: '001234567890',
  ifsc: 'HDFC0000053',
};

/** Stands in for the Bohni server: it records the webhooks that it receives. */
let listener: Server;
/** The verified payloads, one per delivery attempt. */
let deliveries: unknown[];
/** The statuses of the listener's next answers; 200 once it is empty. */
let statuses: number[];
let provider: FakeProvider;
let providerUrl: string;

beforeEach(async () => {
  deliveries = [];
  statuses = [];
  listener = createServer(async (request, response) => {
    const headers = request.headers as Record<string, string>;
    const body = await text(request);
    deliveries.push(new Webhook(webhookSecret).verify(body, headers));
    sendJson(response, statuses.shift() ?? 200, {});
  });
  const serverUrl = formatLoopbackUrl(await listenOnLoopback(listener, 0));
  provider = new FakeProvider({ serverUrl, webhookSecret });
  providerUrl = await provider.start();
});

afterEach(async () => {
  await provider.stop();
  await closeHttpServer(listener);
});

function postPayout(payout: object, secret = webhookSecret) {
  const body = JSON.stringify(payout);
  const headers = signRequest(secret, 'msg_1', body);
  return fetch(`${providerUrl}/payouts`, { method: 'POST', headers, body });
}

test('refuses a request signed with another secret', async () => {
  const otherSecret = generateSecrets().webhookSecret;

  const actual = await postPayout(PAYOUT, otherSecret);

  expect(actual.status).toBe(401);
});

test('keeps one payout for a repeated request', async () => {
  await postPayout(PAYOUT);
  const actual = await postPayout(PAYOUT);

  expect(actual.status).toBe(202);
  expect(provider.listPayouts()).toEqual([PAYOUT]);
});

test('refuses a withdrawalId reused for another amount', async () => {
  await postPayout(PAYOUT);

  const actual = await postPayout({
    ...PAYOUT,
    amountPaise: 40_000,
  });

  expect(actual.status).toBe(409);
});

test('reports the latest status of a payout', async () => {
  const { withdrawalId } = PAYOUT;
  await postPayout(PAYOUT);
  await provider.rejectPayout(withdrawalId, 'Account closed');

  const actual = await fetch(`${providerUrl}/payouts/${withdrawalId}`, {
    headers: signRequest(webhookSecret, 'msg_2', ''),
  });

  expect(await actual.json()).toEqual({
    withdrawalId,
    status: 'rejected',
    reason: 'Account closed',
  });
});

test('retries a webhook until the server accepts it', async () => {
  statuses.push(503, 500);

  const { confirmation } = await provider.confirmPayment({
    requestId: 'request-1',
  });

  expect(deliveries).toEqual([confirmation, confirmation, confirmation]);
});

test('reports a refused webhook without retrying it', async () => {
  statuses.push(422);

  const payment = provider.confirmPayment({ requestId: 'request-1' });

  await expect(payment).rejects.toThrow('422');
  expect(deliveries).toHaveLength(1);
});
