export { WalletScreen } from './WalletScreen';
export { walletScreens } from './routes';
export type { WalletParamList } from './routes';
export { BankAccountPrompt } from './components/BankAccountPrompt';
export { WithdrawButton } from './components/WithdrawButton';
