export { CollectScreen } from './CollectScreen';
export { collectScreens } from './routes';
export type { CollectParamList } from './routes';
export type { CollectTabParams } from './routes';
