import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { ApiError, hasErrorCode, queryKeys } from '../../../services';
import {
  loadWithdrawalAttempt,
  saveWithdrawalAttempt,
} from '../../../services/withdrawalAttempt';
import type { WithdrawalAttempt } from '../../../services/withdrawalAttempt';
import { createRequestId } from '../../../utils';
import { useWithdrawals } from './useWithdrawals';

export type WithdrawalDraft = Omit<WithdrawalAttempt, 'requestId'>;

// Shares the stored attempt between the Withdraw buttons of Home and Wallet.
const ATTEMPT_QUERY_KEY = ['withdrawalAttempt'];

/**
 * Requests a withdrawal. Until the server has said what became of an attempt,
 * every later one reuses its requestId, even with another amount, so the
 * server applies at most one of them.
 */
export function useCreateWithdrawal() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: unconfirmedAttempt } = useQuery({
    queryKey: ATTEMPT_QUERY_KEY,
    queryFn: loadWithdrawalAttempt,
    networkMode: 'always',
    staleTime: 'static',
    meta: { isMemoryOnly: true },
  });

  async function storeAttempt(attempt: WithdrawalAttempt | null) {
    await saveWithdrawalAttempt(attempt);
    queryClient.setQueryData(ATTEMPT_QUERY_KEY, attempt);
  }

  const mutation = useMutation({
    mutationFn: async ({
      pin,
      amountPaise,
      bankAccountId,
    }: WithdrawalDraft & { pin: string }) => {
      const earlierAttempt = await loadWithdrawalAttempt();
      const requestId = earlierAttempt?.requestId ?? createRequestId();
      const attempt = { requestId, amountPaise, bankAccountId };
      // Stored first, in case the app is killed before the response.
      await storeAttempt(attempt);
      try {
        const withdrawal = await api.post('/withdrawals', {
          body: { ...attempt, pin },
        });
        // The withdrawal exists even if this write fails. A leftover attempt shows as applied.
        await storeAttempt(null).catch(() => undefined);
        return withdrawal;
      } catch (error) {
        if (hasErrorCode(error, 'request_conflict')) {
          // The earlier attempt was applied.
          await storeAttempt(null);
        } else if (error instanceof ApiError && !error.isTransient) {
          // A refusal, such as a wrong PIN, says nothing about the earlier attempt.
          await storeAttempt(earlierAttempt);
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
