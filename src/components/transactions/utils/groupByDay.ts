import type { Day, Transaction } from '../../../types';
import { toDay } from '../../../utils';

// Every live event regroups the whole list, and unchanged rows keep their identity.
const daysByRow = new WeakMap<Transaction, Day>();

function getDay(transaction: Transaction): Day {
  const day = daysByRow.get(transaction) ?? toDay(transaction.createdAt);
  daysByRow.set(transaction, day);
  return day;
}

/** Inserts each day before its first transaction. */
export function groupByDay(transactions: Transaction[]): (Day | Transaction)[] {
  const items: (Day | Transaction)[] = [];
  let currentDay: Day | undefined;
  for (const transaction of transactions) {
    const day = getDay(transaction);
    if (day !== currentDay) {
      items.push(day);
      currentDay = day;
    }
    items.push(transaction);
  }
  return items;
}
