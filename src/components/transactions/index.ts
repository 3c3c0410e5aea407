export { TransactionsScreen } from './TransactionsScreen';
export { transactionsScreens } from './routes';
export type { TransactionsParamList } from './routes';
export { TransactionRow } from './components/TransactionRow';
export { ShareReceiptButton } from './components/ShareReceiptButton';
export { getTransactionIcon } from './utils/describeTransaction';
