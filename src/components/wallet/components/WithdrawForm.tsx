import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { typography } from '../../../theme';
import type { BankAccount } from '../../../types';
import { formatBankAccount, formatRupees, parseRupees } from '../../../utils';
import {
  Button,
  FormTextField,
  OptionPickerModal,
  SelectField,
} from '../../ui';
import { findSelectedAccount } from '../utils/findSelectedAccount';
import { validateWithdrawalAmount } from '../utils/validateWithdrawalAmount';

export interface WithdrawFormValues {
  amount: string;
  /** Empty until the user picks an account other than the newest. */
  bankAccountId: string;
}

interface WithdrawFormProps {
  form: UseFormReturn<WithdrawFormValues>;
  accounts: BankAccount[];
  availablePaise: number;
  onSubmit: () => void;
}

export function WithdrawForm({
  form,
  accounts,
  availablePaise,
  onSubmit,
}: WithdrawFormProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const selectedId = useWatch({ control, name: 'bankAccountId' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const account = findSelectedAccount(accounts, selectedId);
  const available = formatRupees(availablePaise);

  function checkBalance(amount: string) {
    return (parseRupees(amount).paise ?? 0) > availablePaise
      ? t('wallet.withdraw.overLimit', { amount: available })
      : undefined;
  }

  function handleMax() {
    // Without the ₹ sign, which the field already shows.
    form.setValue('amount', available.slice(1), { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('wallet.withdraw.amount')}
        requiredMessage={t('wallet.required.amount')}
        hint={t('wallet.withdraw.available', { amount: available })}
        icon={IndianRupee}
        validator={validateWithdrawalAmount}
        validate={checkBalance}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="done"
        autoFocus
        onSubmitEditing={onSubmit}
        style={styles.amount}
        right={
          <Button
            label={t('wallet.withdraw.max')}
            accessibilityLabel={t('wallet.withdraw.maxLabel')}
            variant="link"
            onPress={handleMax}
          />
        }
      />
      {account && (
        <SelectField
          label={t('wallet.withdraw.to')}
          value={formatBankAccount(account)}
          error={errors.bankAccountId?.message}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <OptionPickerModal
        isVisible={isPickerVisible}
        title={t('wallet.withdraw.chooseAccount')}
        options={accounts.map((option) => ({
          value: option.id,
          label: formatBankAccount(option),
          description: option.holderName,
        }))}
        value={account?.id ?? ''}
        onSelect={(id) => {
          form.setValue('bankAccountId', id);
          form.clearErrors('bankAccountId');
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingLeft: 6, fontSize: typography.title.fontSize },
});
