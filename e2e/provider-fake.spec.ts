import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test as base } from '@playwright/test';
import { Webhook } from 'standardwebhooks';
import { FakeProvider } from '../dev/provider/FakeProvider';
import { signRequest } from '../dev/provider/WebhookSender';
import { generateSecrets } from '../dev/stack/secrets';
import {
  closeHttpServer,
  formatLoopbackUrl,
  listenOnLoopback,
  sendJson,
} from '../dev/utils/http';

const { webhookSecret } = generateSecrets();

const PAYOUT = {
  withdrawalId: 'withdrawal-1',
  amountPaise: 30_000,
  holderName: 'Anita Sharma',
  accountNumber: '001234567890',
  ifsc: 'HDFC0000053',
};

/** A provider fake whose webhooks go to a recording listener. */
interface Harness {
  provider: FakeProvider;
  providerUrl: string;
  /** The verified payloads, one per delivery attempt. */
  deliveries: unknown[];
  /** The statuses of the listener's next answers; 200 once it is empty. */
  statuses: number[];
}

const test = base.extend<{ harness: Harness }>({
  harness: async ({}, use) => {
    const deliveries: unknown[] = [];
    const statuses: number[] = [];
    const listener = createServer(async (request, response) => {
      const headers = request.headers as Record<string, string>;
      const body = await text(request);
      deliveries.push(new Webhook(webhookSecret).verify(body, headers));
      sendJson(response, statuses.shift() ?? 200, {});
    });
    const serverUrl = formatLoopbackUrl(await listenOnLoopback(listener, 0));
    const provider = new FakeProvider({ serverUrl, webhookSecret });
    const providerUrl = await provider.start();
    await use({ provider, providerUrl, deliveries, statuses });
    await provider.stop();
    await closeHttpServer(listener);
  },
});

function postPayout(url: string, payout: object, secret = webhookSecret) {
  const body = JSON.stringify(payout);
  const headers = signRequest(secret, 'msg_1', body);
  return fetch(`${url}/payouts`, { method: 'POST', headers, body });
}

test('refuses a request signed with another secret', async ({ harness }) => {
  const otherSecret = generateSecrets().webhookSecret;

  const actual = await postPayout(harness.providerUrl, PAYOUT, otherSecret);

  expect(actual.status).toBe(401);
});

test('keeps one payout for a repeated request', async ({ harness }) => {
  await postPayout(harness.providerUrl, PAYOUT);
  const actual = await postPayout(harness.providerUrl, PAYOUT);

  expect(actual.status).toBe(202);
  expect(harness.provider.listPayouts()).toEqual([PAYOUT]);
});

test('refuses a withdrawalId reused for another amount', async ({
  harness,
}) => {
  await postPayout(harness.providerUrl, PAYOUT);

  const actual = await postPayout(harness.providerUrl, {
    ...PAYOUT,
    amountPaise: 40_000,
  });

  expect(actual.status).toBe(409);
});

test('reports the latest status of a payout', async ({ harness }) => {
  const { withdrawalId } = PAYOUT;
  await postPayout(harness.providerUrl, PAYOUT);
  await harness.provider.rejectPayout(withdrawalId, 'Account closed');

  const actual = await fetch(`${harness.providerUrl}/payouts/${withdrawalId}`, {
    headers: signRequest(webhookSecret, 'msg_2', ''),
  });

  expect(await actual.json()).toEqual({
    withdrawalId,
    status: 'rejected',
    reason: 'Account closed',
  });
});

test('retries a webhook until the server accepts it', async ({ harness }) => {
  harness.statuses.push(503, 500);

  const { confirmation } = await harness.provider.confirmPayment({
    requestId: 'request-1',
  });

  expect(harness.deliveries).toEqual([
    confirmation,
    confirmation,
    confirmation,
  ]);
});

test('reports a refused webhook without retrying it', async ({ harness }) => {
  harness.statuses.push(422);

  const payment = harness.provider.confirmPayment({ requestId: 'request-1' });

  await expect(payment).rejects.toThrow('422');
  expect(harness.deliveries).toHaveLength(1);
});
