export { TransactionsScreen } from './TransactionsScreen';
export { transactionsScreens } from './routes';
export type { TransactionsParamList } from './routes';
export { TransactionRow } from './components/TransactionRow';
export { ShareReceiptButton } from './components/ShareReceiptButton';
export { StatusCard } from './components/StatusCard';
export { Timeline } from './components/Timeline';
export type { TimelineStep } from './components/Timeline';
export { getTransactionIcon } from './utils/describeTransaction';
