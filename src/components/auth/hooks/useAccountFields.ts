import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import {
  createTextValidator,
  validateMobile,
  validateOtp,
  validatePassword,
  validateRequired,
  validateUsername,
  validateVpa,
} from '../../../utils';
import type { Validator } from '../../../utils';

const MAX_LEGAL_NAME_LENGTH = 120;
const MAX_DISPLAY_NAME_LENGTH = 60;

interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  requiredMessage: string;
  isPassword?: boolean;
  validator: Validator;
}

const identifierProps = { autoCapitalize: 'none', autoCorrect: false } as const;

/**
 * The label, keyboard and rule of each account field, to spread into a
 * FormTextField. None has a maxLength, which would cut autofilled text.
 */
export function useAccountFields() {
  const { t } = useTranslation();
  return {
    legalName: {
      label: t('auth.fields.legalName'),
      requiredMessage: t('auth.required.legalName'),
      hint: t('auth.fields.legalNameHint'),
      validator: createTextValidator(MAX_LEGAL_NAME_LENGTH),
      autoCapitalize: 'words',
      autoCorrect: false,
      textContentType: 'organizationName',
    },
    displayName: {
      label: t('auth.fields.displayName'),
      requiredMessage: t('auth.required.displayName'),
      hint: t('auth.fields.displayNameHint'),
      validator: createTextValidator(MAX_DISPLAY_NAME_LENGTH),
      autoCapitalize: 'words',
      autoCorrect: false,
    },
    vpa: {
      ...identifierProps,
      label: t('auth.fields.vpa'),
      requiredMessage: t('auth.required.vpa'),
      hint: t('auth.fields.vpaHint'),
      validator: validateVpa,
      keyboardType: 'email-address',
      autoComplete: 'off',
    },
    mobile: {
      label: t('auth.fields.mobile'),
      requiredMessage: t('auth.required.mobile'),
      hint: t('auth.fields.mobileHint'),
      validator: validateMobile,
      keyboardType: 'phone-pad',
      autoComplete: 'tel',
    },
    username: {
      ...identifierProps,
      label: t('auth.fields.username'),
      requiredMessage: t('auth.required.username'),
      validator: validateRequired,
      autoComplete: 'username',
    },
    newUsername: {
      ...identifierProps,
      label: t('auth.fields.username'),
      requiredMessage: t('auth.required.username'),
      hint: t('auth.fields.usernameHint'),
      validator: validateUsername,
      autoComplete: 'username-new',
      textContentType: 'username',
    },
    password: {
      label: t('auth.fields.password'),
      requiredMessage: t('auth.required.password'),
      validator: validateRequired,
      isPassword: true,
      autoComplete: 'current-password',
    },
    newPassword: {
      label: t('auth.fields.newPassword'),
      requiredMessage: t('auth.required.newPassword'),
      hint: t('auth.fields.passwordHint'),
      validator: validatePassword,
      isPassword: true,
      autoComplete: 'new-password',
    },
    invitationCode: {
      label: t('auth.fields.invitationCode'),
      requiredMessage: t('auth.required.invitationCode'),
      validator: validateOtp,
      keyboardType: 'number-pad',
      autoComplete: 'one-time-code',
    },
  } satisfies Record<string, FieldProps>;
}
