import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { Me, Schemas } from '../../../types';
import { normalizeMobile, normalizeVpa } from '../../../utils';

/** Returns a function that merges a server answer into the cached profile. */
function useUpdateMe() {
  const queryClient = useQueryClient();
  return (changes: Partial<Me>) => {
    queryClient.setQueryData<Me>(
      queryKeys.me,
      (me) => me && { ...me, ...changes }
    );
  };
}

export function useChangeDisplayName() {
  const api = useApi();
  const updateMe = useUpdateMe();
  return useMutation({
    mutationFn: (displayName: string) =>
      api.patch('/business', { body: { displayName: displayName.trim() } }),
    onSuccess: (business) => updateMe({ business }),
  });
}

export function useChangeVpa() {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateMe = useUpdateMe();
  return useMutation({
    mutationFn: ({ vpa, pin }: Schemas['ChangeVpaRequest']) =>
      api.post('/business/vpa', { body: { vpa: normalizeVpa(vpa), pin } }),
    onSuccess: (business) => {
      updateMe({ business });
      // The live event with the provider's verdict can arrive before this response.
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    },
  });
}

export function useStartMobileVerification() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/me/mobile/verification') });
}

export function useStartMobileChange() {
  const api = useApi();
  return useMutation({
    mutationFn: (request: Schemas['MobileChangeRequest']) =>
      api.post('/me/mobile/change', {
        body: { ...request, mobile: normalizeMobile(request.mobile) },
      }),
  });
}

export function useConfirmMobile(flow: 'verification' | 'change') {
  const api = useApi();
  const updateMe = useUpdateMe();
  return useMutation({
    mutationFn: (otp: string) =>
      api.post(`/me/mobile/${flow}/confirm`, { body: { otp } }),
    onSuccess: updateMe,
  });
}
