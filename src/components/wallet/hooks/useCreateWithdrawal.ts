import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { ApiError, hasErrorCode, queryKeys } from '../../../services';
import type { Schemas } from '../../../types';
import { createRequestId } from '../../../utils';
import { useWithdrawals } from './useWithdrawals';

type Attempt = Omit<Schemas['CreateWithdrawalRequest'], 'pin'>;

export type WithdrawalDraft = Omit<Attempt, 'requestId'>;

// In the query cache, it is shared by every screen, outlives a restart and ends with the session.
const UNCONFIRMED_ATTEMPT_KEY = ['unconfirmedWithdrawal'];

/**
 * Requests a withdrawal. Until the server has said what became of an attempt,
 * every later one reuses its requestId, even with another amount, so the
 * server applies at most one of them.
 */
export function useCreateWithdrawal() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: unconfirmedAttempt } = useQuery<Attempt | null>({
    queryKey: UNCONFIRMED_ATTEMPT_KEY,
    queryFn: skipToken,
  });

  function storeAttempt(attempt: Attempt | null) {
    queryClient.setQueryData(UNCONFIRMED_ATTEMPT_KEY, attempt);
  }

  const mutation = useMutation({
    mutationFn: async ({
      pin,
      amountPaise,
      bankAccountId,
    }: WithdrawalDraft & { pin: string }) => {
      const earlierAttempt =
        queryClient.getQueryData<Attempt | null>(UNCONFIRMED_ATTEMPT_KEY) ??
        null;
      const requestId = earlierAttempt?.requestId ?? createRequestId();
      const attempt = { requestId, amountPaise, bankAccountId };
      // Stored first, in case the app is closed before the response.
      storeAttempt(attempt);
      try {
        const withdrawal = await api.post('/withdrawals', {
          body: { ...attempt, pin },
        });
        storeAttempt(null);
        return withdrawal;
      } catch (error) {
        if (hasErrorCode(error, 'request_conflict')) {
          // The earlier attempt was applied.
          storeAttempt(null);
        } else if (error instanceof ApiError && !error.isTransient) {
          // A refusal, such as a wrong PIN, says nothing about the earlier attempt.
          storeAttempt(earlierAttempt);
        }
        throw error;
      }
    },
    onSuccess: (withdrawal) => {
      queryClient.setQueryData(queryKeys.withdrawal(withdrawal.id), withdrawal);
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.wallet });
      void queryClient.invalidateQueries({ queryKey: queryKeys.withdrawals });
    },
  });

  const withdrawals = useWithdrawals({
    isEnabled: Boolean(unconfirmedAttempt) && !mutation.isPending,
  }).data;

  return {
    mutation,
    unconfirmedAttempt,
    /** The withdrawal that the unconfirmed attempt turns out to have created. */
    appliedWithdrawal:
      unconfirmedAttempt &&
      withdrawals?.find(
        ({ requestId }) => requestId === unconfirmedAttempt.requestId
      ),
    /** Call it only once the user has seen `appliedWithdrawal`: a retry under way would otherwise get a new requestId. */
    acknowledgeAttempt: () => storeAttempt(null),
  };
}
