import { useCallback, useSyncExternalStore } from 'react';
import { getServerNow } from '../utils';

const TICK_INTERVAL_MS = 250;

/** Counts down to `deadline` (server time, in milliseconds) and stops at 0. */
export function useSecondsUntil(deadline: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        onTick();
        if (getServerNow() >= deadline) {
          clearInterval(timer);
        }
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline]
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadline - getServerNow()) / 1000))
  );
}
