import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { startLiveUpdates } from '../services/live/liveUpdates';
import { useSessionStore } from '../stores';
import type { Transaction } from '../types';
import { useRuntime } from './useRuntime';

/** Runs live updates while mounted. A new `onPayment` reconnects, so keep it stable. */
export function useLiveUpdates(onPayment: (payment: Transaction) => void) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);

  useEffect(
    () =>
      token
        ? startLiveUpdates({ runtime, queryClient, token, onPayment })
        : undefined,
    [onPayment, queryClient, runtime, token]
  );
}
