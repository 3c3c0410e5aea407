import type { Transaction } from '../../../types';

/** About as long as it takes to say an amount. */
export const ANNOUNCEMENT_DURATION_MS = 3000;
// A longer backlog is announced as one total, so that the voice never trails the counter by minutes.
const MAX_BACKLOG = 5;

export interface Announcement {
  amountPaise: number;
  payments: Transaction[];
}

/** Presents payments one at a time. `onChange` gets null when the queue has emptied. */
export function createAnnouncementQueue(
  onChange: (announcement: Announcement | null) => void
) {
  const backlog: Transaction[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function presentNext() {
    const payments = backlog.splice(
      0,
      backlog.length > MAX_BACKLOG ? backlog.length : 1
    );
    if (payments.length === 0) {
      timer = undefined;
      onChange(null);
      return;
    }
    timer = setTimeout(presentNext, ANNOUNCEMENT_DURATION_MS);
    const amountPaise = payments.reduce(
      (total, payment) => total + payment.amountPaise,
      0
    );
    onChange({ amountPaise, payments });
  }

  function enqueue(payment: Transaction) {
    backlog.push(payment);
    if (timer === undefined) {
      presentNext();
    }
  }

  function clear() {
    backlog.length = 0;
    clearTimeout(timer);
    timer = undefined;
  }

  return { enqueue, clear };
}
