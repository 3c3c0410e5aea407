import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard, useIsOnline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores';
import {
  formatBankAccount,
  normalizeAccountNumber,
  normalizeIfsc,
} from '../../utils';
import { usePinConfirmedForm } from '../auth';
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
import { useAddBankAccount } from './hooks/useBankAccounts';

function formatTypedAccount({ accountNumber, ifsc }: BankAccountFormValues) {
  return formatBankAccount({
    ifsc: normalizeIfsc(ifsc),
    accountLast4: normalizeAccountNumber(accountNumber).slice(-4),
  });
}

export function AddBankAccountScreen({
  navigation,
}: ScreenProps<'AddBankAccount'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addAccount = useAddBankAccount();
  const form = usePinConfirmedForm<BankAccountFormValues>(
    { holderName: '', accountNumber: '', repeatedNumber: '', ifsc: '' },
    (values, pin) => addAccount.mutateAsync({ ...values, pin }),
    'onTouched'
  );
  const { allowLeaving, dialogProps } = useDiscardGuard(form.isDirty);

  function handlePinHidden() {
    if (addAccount.isSuccess) {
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
            error={form.rootError}
            offlineMessage={t('wallet.addAccount.offline')}
          />
          <Button
            label={t('wallet.addAccount.submit')}
            isDisabled={!isOnline}
            onPress={form.submit}
          />
        </>
      }
    >
      <BankAccountFields form={form} />
      <Notice icon={ShieldCheck} message={t('wallet.addAccount.privacy')} />
      <PinModal
        {...form.pinModalProps}
        message={t('wallet.addAccount.pinMessage', {
          account: formatTypedAccount(form.getValues()),
        })}
        onHidden={handlePinHidden}
      />
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
