import type { components } from './api.gen';

export type Schemas = components['schemas'];

export type BankAccount = Schemas['BankAccount'];
export type Business = Schemas['Business'];
export type CollectionRequest = Schemas['CollectionRequest'];
export type Device = Schemas['Device'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type Language = Schemas['Language'];
export type LedgerEntry = Schemas['LedgerEntry'];
export type LiveMessage = Schemas['LiveMessage'];
export type Me = Schemas['Me'];
export type OtpDelivery = Schemas['OtpDelivery'];
export type Role = Schemas['Role'];
export type SupportTicket = Schemas['SupportTicket'];
export type SupportTicketDetail = Schemas['SupportTicketDetail'];
export type TicketMessage = Schemas['TicketMessage'];
export type TicketStatus = Schemas['TicketStatus'];
export type Totals = Schemas['Totals'];
export type Transaction = Schemas['Transaction'];
export type TransactionStatus = Schemas['TransactionStatus'];
export type TransactionType = Schemas['TransactionType'];
export type User = Schemas['User'];
export type Wallet = Schemas['Wallet'];
export type Withdrawal = Schemas['Withdrawal'];
export type WithdrawalStatus = Schemas['WithdrawalStatus'];

/** One page of a list, newest first. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** An Asia/Kolkata calendar day, as YYYY-MM-DD. */
export type Day = string;
