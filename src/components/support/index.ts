export { supportScreens } from './routes';
export type { SupportParamList } from './routes';
