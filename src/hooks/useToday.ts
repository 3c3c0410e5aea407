import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Day } from '../types';
import { getMillisecondsUntilTomorrow, getToday } from '../utils';

// Timers stop while a phone sleeps, and the clock offset can change, so no wait is longer.
const MAX_WAIT_MS = 60_000;

function subscribe(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleCheck() {
    timer = setTimeout(
      () => {
        onChange();
        scheduleCheck();
      },
      Math.min(MAX_WAIT_MS, getMillisecondsUntilTomorrow())
    );
  }
  scheduleCheck();
  const unsubscribe = focusManager.subscribe(onChange);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The current Asia/Kolkata day. It changes at midnight. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, getToday);
}
