import type { Screens } from '../../navigation/types';
import { AddBankAccountScreen } from './AddBankAccountScreen';

export type WalletParamList = {
  AddBankAccount: undefined;
};

export const walletScreens: Screens<WalletParamList> = {
  AddBankAccount: AddBankAccountScreen,
};
