export { signedOutScreens } from './routes';
export type { SignedOutParamList } from './routes';
export { pinSetupScreens } from './routes';
export type { PinSetupParamList } from './routes';
