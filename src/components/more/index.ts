export { MoreScreen } from './MoreScreen';
export { moreScreens } from './routes';
export type { MoreParamList } from './routes';
