import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi, useErrorText, useIsOnline } from '../../../hooks';
import { showToast } from '../../../stores';
import type { BankAccount } from '../../../types';
import { formatBankAccount, formatDay, toDay } from '../../../utils';
import { Button, DetailRow, Dialog, FormStatus, Notice } from '../../ui';
import { useBankAccountsUpdater } from '../hooks/useBankAccounts';
import { getAccountBadge } from '../utils/describeBankAccount';

interface BankAccountModalProps {
  account: BankAccount;
  /** Unmount the modal then. */
  onHidden: () => void;
}

function AccountDetails({ account }: Pick<BankAccountModalProps, 'account'>) {
  const { t } = useTranslation();
  const { status, reason } = account;
  const { label, tone } = getAccountBadge(account, t);

  return (
    <>
      <View>
        <DetailRow
          label={t('wallet.account.holder')}
          value={account.holderName}
        />
        <DetailRow label={t('wallet.account.ifsc')} value={account.ifsc} />
        <DetailRow
          label={t('wallet.account.added')}
          value={formatDay(toDay(account.createdAt))}
        />
        <DetailRow
          label={t('transactions.filter.status')}
          value={label}
          color={tone}
        />
      </View>
      {status !== 'verified' && (
        <Notice
          tone={tone}
          title={reason ?? undefined}
          message={t(`wallet.account.explanation.${status}`)}
        />
      )}
    </>
  );
}

/** An account's details, and the confirmation of its removal. */
export function BankAccountModal({ account, onHidden }: BankAccountModalProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const api = useApi();
  const isOnline = useIsOnline();
  const updateAccounts = useBankAccountsUpdater();
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatBankAccount(account);

  const removal = useMutation({
    mutationFn: () =>
      api.delete('/bank-accounts/{id}', { path: { id: account.id } }),
    onSuccess: () => {
      showToast(t('wallet.account.removed'));
      updateAccounts((accounts) =>
        accounts.filter(({ id }) => id !== account.id)
      );
    },
  });
  const failure = removal.error ? describeError(removal.error) : undefined;

  function handleClose() {
    if (!removal.isPending) {
      setIsVisible(false);
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={isConfirming ? t('wallet.account.removeTitle') : name}
      message={
        isConfirming
          ? t('wallet.account.removeMessage', { account: name })
          : undefined
      }
      onClose={handleClose}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label={t(
              isConfirming
                ? 'wallet.account.removeConfirm'
                : 'wallet.account.remove'
            )}
            variant="destructive"
            isBusy={removal.isPending}
            isDisabled={isConfirming && !isOnline}
            onPress={() =>
              isConfirming ? removal.mutate() : setIsConfirming(true)
            }
          />
          <Button
            label={t(isConfirming ? 'common.cancel' : 'common.done')}
            variant="link"
            onPress={handleClose}
          />
        </>
      }
    >
      {isConfirming ? (
        <FormStatus
          error={failure}
          offlineMessage={t('wallet.account.removeOffline')}
        />
      ) : (
        <AccountDetails account={account} />
      )}
    </Dialog>
  );
}
