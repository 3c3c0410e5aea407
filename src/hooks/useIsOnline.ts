import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False with no network, and also when the server cannot be reached. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  );
}
