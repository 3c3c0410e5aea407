import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useSession } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { Device, Schemas } from '../../../types';

export function useChangePin() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ChangePinRequest']) =>
      api.post('/me/pin/change', { body }),
  });
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      api.post('/me/password', { body }),
  });
}

export function useRemoveDevice() {
  const api = useApi();
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }: Device) =>
      api.delete('/me/devices/{id}', { path: { id } }),
    onSettled: (_, error, { isCurrent }) => {
      const isSignedOut = isCurrent && !error;
      void (isSignedOut
        ? session.end()
        : queryClient.invalidateQueries({ queryKey: queryKeys.devices }));
    },
  });
}
