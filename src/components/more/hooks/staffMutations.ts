import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { Schemas } from '../../../types';
import { normalizeMobile, normalizeUsername } from '../../../utils';

/** Each is the last segment of its route; 'invitation' sends a new code. */
export type StaffAction = 'invitation' | 'deactivate' | 'reactivate';

/** Reloads the list after a refusal too, which usually means that the list is out of date. */
function useStaffMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.staff });
    },
  });
}

export function useInviteStaff() {
  const api = useApi();
  return useStaffMutation(
    ({ username, mobile }: Schemas['InviteStaffRequest']) =>
      api.post('/staff', {
        body: {
          username: normalizeUsername(username),
          mobile: normalizeMobile(mobile),
        },
      })
  );
}

export function useStaffAction(id: string) {
  const api = useApi();
  return useStaffMutation((action: StaffAction) =>
    api.post(`/staff/{id}/${action}`, { path: { id } })
  );
}
