export { useAnnouncement } from './useAnnouncement';
export { useCopyToClipboard } from './useCopyToClipboard';
export { useDiscardGuard } from './useDiscardGuard';
export { useErrorText } from './useErrorText';
export { useFallbackPollInterval } from './useFallbackPollInterval';
export { useFocusedOnlyOptions } from './useFocusedOnlyOptions';
export { useIsCompact } from './useIsCompact';
export { useIsKeyboardVisible } from './useIsKeyboardVisible';
export { useIsOnline } from './useIsOnline';
export { useMe } from './useMe';
export { usePressLock } from './usePressLock';
export { usePulse } from './usePulse';
export { useReducedMotion } from './useReducedMotion';
export { useRefresh } from './useRefresh';
export { useHasPassed, useSecondsUntil } from './useSecondsUntil';
export { useToday } from './useToday';
export { useTransaction } from './useTransaction';
export { useWallet } from './useWallet';
export {
  useApi,
  useApiQueries,
  useRuntime,
  useServices,
  useSession,
} from './useRuntime';
