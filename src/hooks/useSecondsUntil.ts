import { useCallback, useSyncExternalStore } from 'react';
import { getServerNow } from '../utils';

const TICK_INTERVAL_MS = 250;

/** Renders again whenever `getValue` changes, until `deadline` has passed. */
function useClockValue<Value>(deadline: number, getValue: () => Value): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        const hasPassed = getServerNow() >= deadline;
        onTick();
        if (hasPassed) {
          clearInterval(timer);
        }
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline]
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Counts down to `deadline` (server time, in milliseconds) and stops at 0. */
export function useSecondsUntil(deadline: number): number {
  return useClockValue(deadline, () =>
    Math.max(0, Math.ceil((deadline - getServerNow()) / 1000))
  );
}

/** Like useSecondsUntil, but renders only once more: when `deadline` passes. */
export function useHasPassed(deadline: number): boolean {
  return useClockValue(deadline, () => getServerNow() >= deadline);
}
