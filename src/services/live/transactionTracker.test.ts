import { buildTransaction } from '../../testing/fixtures';
import type { Transaction } from '../../types';
import { createTransactionTracker } from './transactionTracker';

function createTracker(history: Transaction[] = []) {
  const reported: Transaction[] = [];
  const tracker = createTransactionTracker((transaction) =>
    reported.push(transaction)
  );
  tracker.trackPolled(history);
  return { ...tracker, reported };
}

const payment = buildTransaction();

test('the first poll is history', () => {
  const { trackPolled, reported } = createTracker([payment]);

  trackPolled([payment]);

  expect(reported).toEqual([]);
});

test('a payment that is pushed and polled is reported once', () => {
  const { trackPushed, trackPolled, reported } = createTracker();

  trackPolled([payment]);
  trackPushed(payment);
  trackPushed(payment);

  expect(reported).toEqual([payment]);
});

test('a pushed payment is reported even when the first poll overtook it', () => {
  const { trackPushed, reported } = createTracker([payment]);

  trackPushed(payment);

  expect(reported).toEqual([payment]);
});

test('missed payments are reported oldest first', () => {
  const { trackPolled, reported } = createTracker();
  const laterPayment = buildTransaction();

  trackPolled([laterPayment, payment]);

  expect(reported).toEqual([payment, laterPayment]);
});

test('a payment missed for more than five minutes is not reported', () => {
  const { trackPolled, reported } = createTracker();

  trackPolled([
    buildTransaction({
      createdAt: new Date(Date.now() - 6 * 60_000).toISOString(),
    }),
  ]);

  expect(reported).toEqual([]);
});

test('a failed attempt that then succeeds is reported', () => {
  const { trackPolled, reported } = createTracker([
    { ...payment, status: 'failed' },
  ]);

  trackPolled([payment]);

  expect(reported).toEqual([payment]);
});

test.each<Partial<Transaction>>([{ status: 'failed' }, { type: 'reversal' }])(
  '%j is not a payment',
  (overrides) => {
    const { trackPushed, reported } = createTracker();

    trackPushed(buildTransaction(overrides));

    expect(reported).toEqual([]);
  }
);
