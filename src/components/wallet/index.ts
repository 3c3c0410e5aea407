export { WalletScreen } from './WalletScreen';
export { walletScreens } from './routes';
export type { WalletParamList } from './routes';
