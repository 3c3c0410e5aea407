import type { Day, TransactionStatus, TransactionType } from '../../types';

/** Both bounds are inclusive. An omitted bound leaves that side open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export interface TransactionFilters extends DayRange {
  status?: TransactionStatus;
  type?: TransactionType;
  search?: string;
}

export const queryKeys = {
  serviceInfo: ['serviceInfo'],
  me: ['me'],
  devices: ['devices'],
  staff: ['staff'],
  wallet: ['wallet'],
  ledger: ['ledger'],
  openCollections: ['openCollections'],
  collection: (id: string) => ['collection', id] as const,
  transactionLists: ['transactions'],
  transactions: (filters: TransactionFilters) =>
    ['transactions', filters] as const,
  transaction: (id: string) => ['transaction', id] as const,
  allTotals: ['totals'],
  totals: (range: DayRange) => ['totals', range] as const,
  bankAccounts: ['bankAccounts'],
  withdrawals: ['withdrawals'],
  withdrawal: (id: string) => ['withdrawal', id] as const,
  tickets: ['tickets'],
  ticket: (id: string) => ['ticket', id] as const,
  attachment: (id: string) => ['attachment', id] as const,
} as const;
