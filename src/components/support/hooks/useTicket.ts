import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useApi,
  useApiQueries,
  useFallbackPollInterval,
  useIsOnline,
} from '../../../hooks';
import { queryKeys } from '../../../services';

/** A live thread, whose replies are marked as read while it is on screen. */
export function useTicket(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useQuery({
    ...useApiQueries().ticket(id),
    refetchInterval: useFallbackPollInterval(),
  });
  const { mutate: markAsRead } = useMutation({
    mutationFn: () => api.post('/tickets/{id}/read', { path: { id } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.tickets }),
  });

  const unreadMessageId = query.data?.hasUnreadReply
    ? query.data.messages.at(-1)?.id
    : undefined;
  useEffect(() => {
    if (unreadMessageId && isFocused && isOnline) {
      markAsRead();
    }
  }, [unreadMessageId, isFocused, isOnline, markAsRead]);

  return query;
}
