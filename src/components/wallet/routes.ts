import type { Screens } from '../../navigation/types';
import { AddBankAccountScreen } from './AddBankAccountScreen';
import { WithdrawalDetailScreen } from './WithdrawalDetailScreen';
import { WithdrawalsScreen } from './WithdrawalsScreen';

export type WalletParamList = {
  AddBankAccount: undefined;
  Withdrawals: undefined;
  WithdrawalDetail: { withdrawalId: string };
};

export const walletScreens: Screens<WalletParamList> = {
  AddBankAccount: AddBankAccountScreen,
  Withdrawals: WithdrawalsScreen,
  WithdrawalDetail: WithdrawalDetailScreen,
};
