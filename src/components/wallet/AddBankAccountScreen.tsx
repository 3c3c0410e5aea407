import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useApi,
  useDiscardGuard,
  useErrorText,
  useIsOnline,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services';
import { showToast } from '../../stores';
import {
  formatBankAccount,
  normalizeAccountNumber,
  normalizeIfsc,
} from '../../utils';
import {
  Button,
  DiscardChangesDialog,
  FormStatus,
  Notice,
  PinModal,
  Screen,
} from '../ui';
import { BankAccountFields } from './components/BankAccountFields';
import type { BankAccountFormValues } from './components/BankAccountFields';
import { useBankAccountsUpdater } from './hooks/useBankAccounts';

function normalizeValues(values: BankAccountFormValues) {
  return {
    holderName: values.holderName.trim(),
    accountNumber: normalizeAccountNumber(values.accountNumber),
    ifsc: normalizeIfsc(values.ifsc),
  };
}

export function AddBankAccountScreen({
  navigation,
}: ScreenProps<'AddBankAccount'>) {
  const { t } = useTranslation();
  const { describeError, setFormErrors } = useErrorText();
  const api = useApi();
  const isOnline = useIsOnline();
  const updateAccounts = useBankAccountsUpdater();
  const form = useForm<BankAccountFormValues>({
    mode: 'onTouched',
    defaultValues: {
      holderName: '',
      accountNumber: '',
      repeatedNumber: '',
      ifsc: '',
    },
  });
  const { errors, isDirty } = form.formState;
  const { allowLeaving, dialogProps } = useDiscardGuard(isDirty);
  const [isPinVisible, setIsPinVisible] = useState(false);
  const [accountName, setAccountName] = useState('');

  const mutation = useMutation({
    mutationFn: (pin: string) =>
      api.post('/bank-accounts', {
        body: { ...normalizeValues(form.getValues()), pin },
      }),
    onSuccess: (account) => {
      // A live event may have listed it already.
      updateAccounts((accounts) =>
        accounts.some(({ id }) => id === account.id)
          ? accounts
          : [account, ...accounts]
      );
      setIsPinVisible(false);
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'wrong_pin')) {
        setIsPinVisible(false);
        setFormErrors(form, error);
      }
    },
  });

  const handleSubmit = form.handleSubmit((values) => {
    const { accountNumber, ifsc } = normalizeValues(values);
    Keyboard.dismiss();
    mutation.reset();
    setAccountName(
      formatBankAccount({ ifsc, accountLast4: accountNumber.slice(-4) })
    );
    setIsPinVisible(isOnline);
  });

  function handlePinHidden() {
    if (mutation.isSuccess) {
      showToast(t('wallet.addAccount.added'));
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('wallet.addAccount.title')}
      footer={
        <>
          <FormStatus
            error={errors.root?.message}
            offlineMessage={t('wallet.addAccount.offline')}
          />
          <Button
            label={t('wallet.addAccount.submit')}
            isDisabled={!isOnline}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <BankAccountFields form={form} onSubmit={() => handleSubmit()} />
      <Notice icon={ShieldCheck} message={t('wallet.addAccount.privacy')} />
      <PinModal
        isVisible={isPinVisible}
        message={t('wallet.addAccount.pinMessage', { account: accountName })}
        error={mutation.error ? describeError(mutation.error) : undefined}
        isBusy={mutation.isPending || mutation.isSuccess}
        onSubmit={(pin) => mutation.mutate(pin)}
        onClose={() => setIsPinVisible(false)}
        onHidden={handlePinHidden}
      />
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
