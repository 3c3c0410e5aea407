import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { PhotoDraft } from './usePhotoDraft';
import { useRequestId } from './useRequestId';

interface TicketContent {
  subject: string;
  message: string;
  transactionId: string | undefined;
}

export function useCreateTicket(photo: PhotoDraft) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { addRequestId } = useRequestId();

  return useMutation({
    mutationFn: async (content: TicketContent) => {
      const attachmentId = await photo.uploadPhoto();
      return api.post('/tickets', {
        body: addRequestId({ ...content, attachmentId }),
      });
    },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.tickets });
    },
  });
}
