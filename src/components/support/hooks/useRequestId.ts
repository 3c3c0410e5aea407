import { hashKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { createRequestId } from '../../../utils';

/** Gives an unchanged retry the same requestId, so a lost response never posts twice. */
export function useRequestId() {
  const lastAttempt = useRef<{ contentHash: string; requestId: string }>(null);

  function addRequestId<Content extends object>(content: Content) {
    const contentHash = hashKey([content]);
    if (lastAttempt.current?.contentHash !== contentHash) {
      lastAttempt.current = { contentHash, requestId: createRequestId() };
    }
    return { ...content, requestId: lastAttempt.current.requestId };
  }

  /** Call after a success, so that the same text can be sent again on purpose. */
  function resetRequestId() {
    lastAttempt.current = null;
  }

  return { addRequestId, resetRequestId };
}
