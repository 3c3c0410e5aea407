import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useErrorText,
  useIsCompact,
  useIsKeyboardVisible,
  useIsOnline,
} from '../../../hooks';
import { ApiError, hasErrorCode } from '../../../services';
import type { BankAccount, Withdrawal } from '../../../types';
import { formatBankAccount, formatRupees, parseRupees } from '../../../utils';
import { Button, Dialog, FormStatus, PinPad } from '../../ui';
import { useCreateWithdrawal } from '../hooks/useCreateWithdrawal';
import type { WithdrawalDraft } from '../hooks/useCreateWithdrawal';
import { findSelectedAccount } from '../utils/findSelectedAccount';
import { WithdrawForm } from './WithdrawForm';
import type { WithdrawFormValues } from './WithdrawForm';

interface WithdrawModalProps {
  isVisible: boolean;
  /** The verified accounts. */
  accounts: BankAccount[];
  availablePaise: number;
  onClose: () => void;
}

/** One dialog for every step: the form, the PIN, and settling an attempt that received no response. */
export function WithdrawModal({
  isVisible,
  accounts,
  availablePaise,
  onClose,
}: WithdrawModalProps) {
  const { t } = useTranslation();
  const { describeError, setFormErrors } = useErrorText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {
    mutation,
    unconfirmedAttempt,
    appliedWithdrawal,
    acknowledgeAttempt,
  } = useCreateWithdrawal();
  const form = useForm<WithdrawFormValues>({
    defaultValues: { amount: '', bankAccountId: '' },
  });
  // Set while the PIN is asked for.
  const [draft, setDraft] = useState<WithdrawalDraft>();
  const [isEditing, setIsEditing] = useState(false);
  // Shown once the dialog has closed.
  const [outcome, setOutcome] = useState<Withdrawal>();

  function closeWithOutcome(withdrawal: Withdrawal) {
    setOutcome(withdrawal);
    onClose();
  }

  function resetWithdrawal() {
    acknowledgeAttempt();
    form.reset();
  }

  function handleError(error: Error) {
    if (hasErrorCode(error, 'wrong_pin')) {
      return;
    }
    const isRefused = !(error instanceof ApiError && error.isTransient);
    setDraft(undefined);
    setIsEditing(isRefused);
    if (hasErrorCode(error, 'request_conflict')) {
      form.setError('root', { message: t('wallet.withdraw.earlierSucceeded') });
    } else if (isRefused) {
      setFormErrors(form, error, { amountPaise: 'amount' });
    }
  }

  function askForPin(nextDraft: WithdrawalDraft) {
    mutation.reset();
    setDraft(nextDraft);
  }

  const handleContinue = form.handleSubmit(({ amount, bankAccountId }) => {
    const { paise } = parseRupees(amount);
    const account = findSelectedAccount(accounts, bankAccountId);
    if (isOnline && account && paise) {
      Keyboard.dismiss();
      askForPin({ amountPaise: paise, bankAccountId: account.id });
    }
  });

  function handleClose() {
    if (!mutation.isPending) {
      onClose();
    }
  }

  function handleHidden() {
    if (outcome) {
      resetWithdrawal();
      navigation.navigate('WithdrawalDetail', { withdrawalId: outcome.id });
    }
    setOutcome(undefined);
    mutation.reset();
    form.clearErrors();
    setDraft(undefined);
    setIsEditing(false);
  }

  const dialogProps = {
    isVisible,
    onClose: handleClose,
    onHidden: handleHidden,
  };

  if (draft) {
    const account = accounts.find(({ id }) => id === draft.bankAccountId);
    const isBusy = mutation.isPending || mutation.isSuccess;
    return (
      <Dialog
        {...dialogProps}
        title={t('common.enterPin')}
        message={
          account &&
          t('wallet.withdraw.pinMessage', {
            amount: formatRupees(draft.amountPaise),
            account: formatBankAccount(account),
          })
        }
        footer={
          <Button
            label={t('common.back')}
            variant="link"
            isDisabled={isBusy}
            onPress={() => setDraft(undefined)}
          />
        }
      >
        <PinPad
          isRaised
          isBusy={isBusy}
          error={mutation.error ? describeError(mutation.error) : undefined}
          onComplete={(pin) =>
            mutation.mutate(
              { ...draft, pin },
              { onSuccess: closeWithOutcome, onError: handleError }
            )
          }
        />
      </Dialog>
    );
  }

  if (appliedWithdrawal && !isEditing) {
    return (
      <Dialog
        {...dialogProps}
        title={t('wallet.withdraw.applied.title')}
        message={t('wallet.withdraw.applied.message', {
          amount: formatRupees(appliedWithdrawal.amountPaise),
        })}
        footer={
          <>
            <Button
              label={t('transactions.detail.viewWithdrawal')}
              variant="secondary"
              onPress={() => closeWithOutcome(appliedWithdrawal)}
            />
            <Button
              label={t('wallet.withdraw.applied.another')}
              variant="link"
              onPress={resetWithdrawal}
            />
          </>
        }
      />
    );
  }

  if (unconfirmedAttempt && !isEditing) {
    return (
      <Dialog
        {...dialogProps}
        title={t('wallet.withdraw.unconfirmed.title')}
        message={t('wallet.withdraw.unconfirmed.message', {
          amount: formatRupees(unconfirmedAttempt.amountPaise),
        })}
        footer={
          <>
            <Button
              label={t('common.tryAgain')}
              variant="secondary"
              isDisabled={!isOnline}
              onPress={() => askForPin(unconfirmedAttempt)}
            />
            <Button
              label={t('wallet.withdraw.unconfirmed.change')}
              variant="neutral"
              onPress={() => setIsEditing(true)}
            />
            <Button
              label={t('wallet.withdraw.unconfirmed.later')}
              variant="link"
              onPress={onClose}
            />
          </>
        }
      />
    );
  }

  return (
    <Dialog
      {...dialogProps}
      title={t('wallet.withdraw.title')}
      footer={
        <>
          <FormStatus
            error={form.formState.errors.root?.message}
            offlineMessage={t('wallet.blocked.offline')}
          />
          <Button
            label={t('wallet.withdraw.continue')}
            variant="secondary"
            isDisabled={!isOnline || accounts.length === 0}
            onPress={handleContinue}
          />
          {/* Above a low screen's keyboard, the amount's error needs this row. */}
          {!(isCompact && isKeyboardVisible) && (
            <Button
              label={t('common.cancel')}
              variant="link"
              onPress={onClose}
            />
          )}
        </>
      }
    >
      <WithdrawForm
        form={form}
        accounts={accounts}
        availablePaise={availablePaise}
        onSubmit={() => handleContinue()}
      />
    </Dialog>
  );
}
