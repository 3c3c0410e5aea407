import type { Screens } from '../../navigation/types';
import { AddBankAccountScreen } from './AddBankAccountScreen';
import { WithdrawalDetailScreen } from './WithdrawalDetailScreen';

export type WalletParamList = {
  AddBankAccount: undefined;
  WithdrawalDetail: { withdrawalId: string };
};

export const walletScreens: Screens<WalletParamList> = {
  AddBankAccount: AddBankAccountScreen,
  WithdrawalDetail: WithdrawalDetailScreen,
};
