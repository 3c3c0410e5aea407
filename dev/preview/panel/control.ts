import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createControlClient } from '../../control/client';

const POLL_INTERVAL_MS = 1000;
const OVERVIEW_KEY = ['overview'];

export const control = createControlClient(import.meta.env.VITE_CONTROL_URL);

export function useOverview() {
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: () => control.getOverview(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Runs whichever action is passed to `mutate`, then refreshes the overview. */
export function useControlAction() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (runAction: () => Promise<unknown>) => runAction(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY }),
  });
}
