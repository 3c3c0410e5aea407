import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import type { Schemas } from '../../api/client';
import { WITHDRAWAL_UPDATES_PATH } from '../../provider/FakeProvider';
import type { FakeProvider } from '../../provider/FakeProvider';
import type { WithdrawalUpdate } from '../../provider/types';
import { generateRequestId } from '../../utils/random';
import type { SeededRandom } from '../SeededRandom';
import type { Model, PayoutOutcome, Shop } from './Model';
import { parseSuccess } from './RetryingClient';
import type { RetryingClient } from './RetryingClient';

const DOUBLE_TAP_PERCENTAGE = 25;
const OVERDRAFT_PERCENTAGE = 10;
/** More than any run credits to one business. */
const OVERDRAFT_PAISE = 1e12;
const LOST_UPDATE_PERCENTAGE = 20;
const MAX_SETTLEMENT_DELAY_MS = 3000;

interface PayoutScenario {
  outcome: PayoutOutcome;
  /** The webhooks, in their order of arrival. */
  updates: WithdrawalUpdate['status'][];
}

const PAYOUT_SCENARIOS: PayoutScenario[] = [
  { outcome: 'paid', updates: ['paid'] },
  { outcome: 'paid', updates: ['processing', 'paid', 'paid'] },
  { outcome: 'paid', updates: ['paid', 'processing'] },
  { outcome: 'rejected', updates: ['rejected', 'rejected'] },
  { outcome: 'reversed', updates: ['paid', 'reversed', 'reversed'] },
  { outcome: 'reversed', updates: ['reversed', 'paid'] },
];

interface Context {
  client: RetryingClient;
  model: Model;
  random: SeededRandom;
}

/** Requests one withdrawal, at times on both instances at once or beyond the balance. */
export async function requestRandomWithdrawal(
  shop: Shop,
  { client, model, random }: Context
): Promise<void> {
  const { owner, bankAccountId } = shop;
  const isOverdraft = random.drawBoolean(OVERDRAFT_PERCENTAGE);
  const amountPaise = isOverdraft
    ? OVERDRAFT_PAISE
    : random.drawInteger(10_000, 50_000);
  const requestId = generateRequestId();
  const payload = {
    requestId,
    bankAccountId,
    amountPaise,
    pin: owner.credentials.pin,
  };
  const instanceIndexes = random.drawBoolean(DOUBLE_TAP_PERCENTAGE)
    ? [0, 1]
    : [random.drawInteger(0, 1)];

  const answers = await Promise.all(
    instanceIndexes.map((instanceIndex) =>
      client.deliverCall({
        path: '/withdrawals',
        payload,
        sessionToken: owner.sessionToken,
        instanceIndex,
      })
    )
  );

  if (isOverdraft) {
    answers.forEach(({ body }) => assert.match(body, /insufficient_balance/));
    return;
  }
  const ids = answers.map(
    (answer) =>
      parseSuccess<Schemas['Withdrawal']>(answer, `Withdrawal ${requestId}`).id
  );
  assert.equal(
    new Set(ids).size,
    1,
    `requestId ${requestId} created the withdrawals ${ids.join(', ')}`
  );
  model.withdrawals.push({
    id: ids[0]!,
    businessId: owner.business.id,
    amountPaise,
  });
}

/** Decides a payout that the provider holds, and reports it unless the webhooks are lost. */
export async function settlePayout(
  provider: FakeProvider,
  withdrawalId: string,
  { client, model, random }: Context
): Promise<void> {
  const { outcome, updates } = random.drawItem(PAYOUT_SCENARIOS);
  model.payoutOutcomes.set(withdrawalId, outcome);
  await delay(random.drawInteger(0, MAX_SETTLEMENT_DELAY_MS));
  provider.setPayoutState({ withdrawalId, status: outcome });
  if (random.drawBoolean(LOST_UPDATE_PERCENTAGE)) {
    return;
  }
  for (const status of updates) {
    const answer = await client.deliverCall({
      path: WITHDRAWAL_UPDATES_PATH,
      payload: { withdrawalId, status },
      instanceIndex: random.drawInteger(0, 1),
    });
    parseSuccess(answer, `Update ${status} of withdrawal ${withdrawalId}`);
  }
}
