import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { hasErrorCode, queryKeys } from '../../../services';
import { clearDraft, useCollectionDraft } from './useCollectionDraft';
import type { CollectionDraft } from './useCollectionDraft';

/** Every attempt sends the same `requestId`, so a retry returns the first attempt's request. */
export function useCreateCollection(requestId: string, draft: CollectionDraft) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      api.post('/collections', {
        body: {
          requestId,
          ...draft,
          kind: draft.amountPaise === null ? 'static' : 'dynamic',
        },
      }),
    onSuccess: (request) => {
      queryClient.setQueryData(queryKeys.collection(requestId), request);
      void queryClient.invalidateQueries({
        queryKey: queryKeys.openCollections,
      });
      // After a slow answer, the next customer's amount may already be typed.
      if (useCollectionDraft.getState().requestId === requestId) {
        clearDraft();
      }
    },
    onError: (error) => {
      if (hasErrorCode(error, 'business_suspended')) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
    },
  });
}
