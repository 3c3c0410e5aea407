const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const KOLKATA_OFFSET_MS = 5.5 * HOUR_MS;
const OPENING_MS = 7.5 * HOUR_MS;
const CLOSING_MS = 21.5 * HOUR_MS;

/** Sales per day, oldest first. The last day is today. */
const DAILY_SALE_COUNTS = [19, 24, 17, 26, 31, 35, 14];
const FAILURE_INTERVAL = 23;

/** An order with a note gets a request of its own; the rest use the static QR. */
const ORDERS = [
  { amountPaise: 6000, note: '2 masala chai' },
  { amountPaise: 3000 },
  { amountPaise: 25_000, note: 'Table 4' },
  { amountPaise: 9500 },
  { amountPaise: 42_000, note: 'Parcel' },
  { amountPaise: 14_000, note: 'चाय और समोसा' },
  { amountPaise: 4500 },
  { amountPaise: 118_000, note: 'Office order' },
  { amountPaise: 18_000 },
  { amountPaise: 36_750, note: 'Table 2' },
  { amountPaise: 7000 },
  { amountPaise: 64_000, note: 'Assam tea, 1 kg' },
  { amountPaise: 12_000, note: 'Bun maska and chai' },
];

const PAYER_VPAS = [
  'rahul.verma@okbank',
  '9800000012@ybl',
  'priya.nair@paytm',
  'imtiaz.s@ibl',
  'vikram77@axl',
  'meena.joshi@oksbi',
  'deepak.k@okicici',
];

export interface Sale {
  time: Date;
  amountPaise: number;
  note?: string;
  payerVpa: string;
  isFailed: boolean;
  isCollectedByCashier: boolean;
}

/** Returns a tea shop's sales over the seven Asia/Kolkata days up to `now`, oldest first. */
export function planSales(now: Date): Sale[] {
  const times = DAILY_SALE_COUNTS.flatMap((saleCount, dayIndex) =>
    planSaleTimes(now, DAILY_SALE_COUNTS.length - 1 - dayIndex, saleCount)
  );
  return times.map((time, index) => ({
    time,
    ...pickCyclically(ORDERS, index),
    payerVpa: pickCyclically(PAYER_VPAS, index),
    isFailed: index % FAILURE_INTERVAL === 1,
    isCollectedByCashier: index % 3 !== 0,
  }));
}

function planSaleTimes(now: Date, daysAgo: number, saleCount: number): Date[] {
  const sinceMidnightMs = (now.getTime() + KOLKATA_OFFSET_MS) % DAY_MS;
  const midnight = now.getTime() - sinceMidnightMs - daysAgo * DAY_MS;
  const end = Math.min(midnight + CLOSING_MS, now.getTime());
  // Before opening time, today's sales start at midnight, so Home is never empty.
  const start = midnight + OPENING_MS < end ? midnight + OPENING_MS : midnight;
  const intervalMs = (end - start) / saleCount;
  return Array.from(
    { length: saleCount },
    (_, index) => new Date(start + (index + Math.random()) * intervalMs)
  );
}

function pickCyclically<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}
