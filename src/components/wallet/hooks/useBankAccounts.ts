import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiQueries, useFallbackPollInterval } from '../../../hooks';
import type { BankAccount, Schemas } from '../../../types';
import { normalizeAccountNumber, normalizeIfsc } from '../../../utils';

/** The owner's accounts. A verification's result is polled for while the socket is down. */
export function useBankAccounts() {
  const pollInterval = useFallbackPollInterval();
  return useQuery({
    ...useApiQueries().bankAccounts(),
    select: (page) => page.items,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'verifying')
        ? pollInterval
        : false,
  });
}

/** Returns a function that changes the cached list at once, and then refetches it. */
export function useBankAccountsUpdater() {
  const queryClient = useQueryClient();
  const { queryKey } = useApiQueries().bankAccounts();

  return (update: (accounts: BankAccount[]) => BankAccount[]) => {
    queryClient.setQueryData(
      queryKey,
      (page) => page && { ...page, items: update(page.items) }
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useAddBankAccount() {
  const api = useApi();
  const updateAccounts = useBankAccountsUpdater();
  return useMutation({
    mutationFn: (request: Schemas['AddBankAccountRequest']) =>
      api.post('/bank-accounts', {
        body: {
          holderName: request.holderName.trim(),
          accountNumber: normalizeAccountNumber(request.accountNumber),
          ifsc: normalizeIfsc(request.ifsc),
          pin: request.pin,
        },
      }),
    onSuccess: (account) =>
      // A live event may have listed it already.
      updateAccounts((accounts) =>
        accounts.some(({ id }) => id === account.id)
          ? accounts
          : [account, ...accounts]
      ),
  });
}
