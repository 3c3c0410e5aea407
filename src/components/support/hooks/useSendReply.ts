import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { SupportTicketDetail, TicketMessage } from '../../../types';
import type { PhotoDraft } from './usePhotoDraft';
import { useRequestId } from './useRequestId';

function appendMessage(
  ticket: SupportTicketDetail,
  message: TicketMessage
): SupportTicketDetail {
  // A refetch after the live event may have added it already.
  return ticket.messages.some(({ id }) => id === message.id)
    ? ticket
    : { ...ticket, status: 'open', messages: [...ticket.messages, message] };
}

export function useSendReply(ticketId: string, photo: PhotoDraft) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { addRequestId, resetRequestId } = useRequestId();
  const queryKey = queryKeys.ticket(ticketId);

  return useMutation({
    mutationFn: async (body: string) => {
      const attachmentId = await photo.uploadPhoto();
      return api.post('/tickets/{id}/messages', {
        path: { id: ticketId },
        body: addRequestId({ body, attachmentId }),
      });
    },
    onSuccess: (message) => {
      resetRequestId();
      queryClient.setQueryData<SupportTicketDetail>(
        queryKey,
        (ticket) => ticket && appendMessage(ticket, message)
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.tickets });
    },
    // The ticket may have been closed, or the message stored before the response was lost.
    onError: () => {
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
