import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import {
  createTextValidator,
  findBankName,
  normalizeAccountNumber,
  normalizeIfsc,
  validateAccountNumber,
  validateIfsc,
  validateRequired,
} from '../../../utils';
import type { AccountForm } from '../../auth';
import { FormTextField } from '../../ui';

const validateHolderName = createTextValidator(120);

// Keeps a code out of autofill and the keyboard's dictionary. Some banks' account numbers have letters.
const codeInputProps: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
};

export interface BankAccountFormValues {
  holderName: string;
  accountNumber: string;
  repeatedNumber: string;
  ifsc: string;
}

interface BankAccountFieldsProps {
  form: AccountForm<BankAccountFormValues>;
}

export function BankAccountFields({ form }: BankAccountFieldsProps) {
  const { t } = useTranslation();
  const { control, focusOnReturn } = form;
  const bankName = findBankName(
    normalizeIfsc(useWatch({ control, name: 'ifsc' }))
  );

  function checkNumbersMatch(text: string, values: BankAccountFormValues) {
    return normalizeAccountNumber(text) ===
      normalizeAccountNumber(values.accountNumber)
      ? undefined
      : t('wallet.addAccount.mismatch');
  }

  function recheckRepeatedNumber() {
    if (form.getFieldState('repeatedNumber').invalid) {
      void form.trigger('repeatedNumber');
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="holderName"
        label={t('wallet.addAccount.holder')}
        requiredMessage={t('wallet.required.holder')}
        hint={t('wallet.addAccount.holderHint')}
        validator={validateHolderName}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...focusOnReturn('accountNumber')}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('wallet.addAccount.number')}
        requiredMessage={t('wallet.required.number')}
        validator={validateAccountNumber}
        keyboardType="numbers-and-punctuation"
        onChangeText={recheckRepeatedNumber}
        {...codeInputProps}
        {...focusOnReturn('repeatedNumber')}
      />
      <FormTextField
        control={control}
        name="repeatedNumber"
        label={t('wallet.addAccount.repeatedNumber')}
        requiredMessage={t('wallet.required.repeatedNumber')}
        validator={validateRequired}
        validate={checkNumbersMatch}
        keyboardType="numbers-and-punctuation"
        {...codeInputProps}
        {...focusOnReturn('ifsc')}
      />
      <FormTextField
        control={control}
        name="ifsc"
        label={t('wallet.account.ifsc')}
        requiredMessage={t('wallet.required.ifsc')}
        hint={bankName ?? t('wallet.addAccount.ifscHint')}
        validator={validateIfsc}
        {...codeInputProps}
        {...form.submitOnReturn}
      />
    </>
  );
}
