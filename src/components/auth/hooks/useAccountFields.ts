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
      hint: t('auth.fields.legalNameHint'),
      validator: createTextValidator(MAX_LEGAL_NAME_LENGTH),
      autoCapitalize: 'words',
      autoCorrect: false,
      textContentType: 'organizationName',
    },
    displayName: {
      label: t('auth.fields.displayName'),
      hint: t('auth.fields.displayNameHint'),
      validator: createTextValidator(MAX_DISPLAY_NAME_LENGTH),
      autoCapitalize: 'words',
      autoCorrect: false,
    },
    vpa: {
      ...identifierProps,
      label: t('auth.fields.vpa'),
      hint: t('auth.fields.vpaHint'),
      validator: validateVpa,
      keyboardType: 'email-address',
      autoComplete: 'off',
    },
    mobile: {
      label: t('auth.fields.mobile'),
      hint: t('auth.fields.mobileHint'),
      validator: validateMobile,
      keyboardType: 'phone-pad',
      autoComplete: 'tel',
    },
    username: {
      ...identifierProps,
      label: t('auth.fields.username'),
      validator: validateRequired,
      autoComplete: 'username',
    },
    newUsername: {
      ...identifierProps,
      label: t('auth.fields.username'),
      hint: t('auth.fields.usernameHint'),
      validator: validateUsername,
      autoComplete: 'username-new',
      textContentType: 'username',
    },
    password: {
      label: t('auth.fields.password'),
      validator: validateRequired,
      isPassword: true,
      autoComplete: 'current-password',
    },
    newPassword: {
      label: t('auth.fields.newPassword'),
      hint: t('auth.fields.passwordHint'),
      validator: validatePassword,
      isPassword: true,
      autoComplete: 'new-password',
    },
    invitationCode: {
      label: t('auth.fields.invitationCode'),
      validator: validateOtp,
      keyboardType: 'number-pad',
      autoComplete: 'one-time-code',
    },
  } satisfies Record<string, FieldProps>;
}
