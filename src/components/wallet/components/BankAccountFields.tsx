import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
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
  form: UseFormReturn<BankAccountFormValues>;
  onSubmit: () => void;
}

export function BankAccountFields({ form, onSubmit }: BankAccountFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const bankName = findBankName(
    normalizeIfsc(useWatch({ control, name: 'ifsc' }))
  );

  function getNextFieldProps(name: keyof BankAccountFormValues) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    } as const;
  }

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
        {...getNextFieldProps('accountNumber')}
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
        {...getNextFieldProps('repeatedNumber')}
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
        {...getNextFieldProps('ifsc')}
      />
      <FormTextField
        control={control}
        name="ifsc"
        label={t('wallet.account.ifsc')}
        requiredMessage={t('wallet.required.ifsc')}
        hint={bankName ?? t('wallet.addAccount.ifscHint')}
        validator={validateIfsc}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        {...codeInputProps}
      />
    </>
  );
}
