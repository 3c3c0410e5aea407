export { CollectScreen } from './CollectScreen';
export { PaymentBanner } from './components/PaymentBanner';
export { VpaStatusNotice } from './components/VpaStatusNotice';
export { usePaymentAnnouncer } from './hooks/usePaymentAnnouncer';
export { collectScreens } from './routes';
export type { CollectParamList, CollectTabParams } from './routes';
