import type { Transaction } from '../../types';
import { getServerNow } from '../../utils';

const MAX_TRACKED_COUNT = 1000;
// A payment missed for longer than this is history: its customer has left.
const MAX_MISSED_PAYMENT_AGE_MS = 5 * 60_000;

/** Adds `key`, evicting the oldest key when full. Returns false when it was present. */
function addKey(keys: Set<string>, key: string): boolean {
  if (keys.has(key)) {
    return false;
  }
  keys.add(key);
  const [oldestKey] = keys;
  if (keys.size > MAX_TRACKED_COUNT && oldestKey) {
    keys.delete(oldestKey);
  }
  return true;
}

function isRecent({ settledAt, createdAt }: Transaction): boolean {
  return (
    getServerNow() - Date.parse(settledAt ?? createdAt) <
    MAX_MISSED_PAYMENT_AGE_MS
  );
}

/** Calls `onPayment` once for each new payment, whether it was pushed, polled or both. */
export function createTransactionTracker(
  onPayment: (payment: Transaction) => void
) {
  const seenStates = new Set<string>();
  const reportedIds = new Set<string>();
  let hasBaseline = false;

  function markSeen({ id, status }: Transaction): boolean {
    return addKey(seenStates, `${id}:${status}`);
  }

  function reportPayment(transaction: Transaction) {
    const isPayment =
      transaction.type === 'collection' && transaction.status === 'success';
    if (isPayment && addKey(reportedIds, transaction.id)) {
      onPayment(transaction);
    }
  }

  function trackPushed(transaction: Transaction) {
    markSeen(transaction);
    reportPayment(transaction);
  }

  /** Takes the latest transactions and returns the changed ones, oldest first. The first poll is history. */
  function trackPolled(latest: Transaction[]): Transaction[] {
    const changed = [...latest].reverse().filter(markSeen);
    if (hasBaseline) {
      changed.filter(isRecent).forEach(reportPayment);
    }
    hasBaseline = true;
    return changed;
  }

  return { trackPushed, trackPolled };
}
