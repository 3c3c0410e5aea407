export { useUnreadReplyCount } from './hooks/useUnreadReplyCount';
export { supportScreens } from './routes';
export type { SupportParamList } from './routes';
