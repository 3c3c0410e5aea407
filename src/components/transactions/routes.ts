import type { Screens } from '../../navigation/types';
import { TransactionDetailScreen } from './TransactionDetailScreen';

export type TransactionsParamList = {
  TransactionDetail: { transactionId: string };
};

export const transactionsScreens: Screens<TransactionsParamList> = {
  TransactionDetail: TransactionDetailScreen,
};
