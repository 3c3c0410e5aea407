import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks';
import { hasErrorCode } from '../../services';
import { FormTextField } from '../ui';
import { FormScreen } from './components/FormScreen';
import { SupportContact } from './components/SupportContact';
import { useAcceptInvitation } from './hooks/authMutations';
import type { Invitation } from './hooks/authMutations';
import { useAccountFields } from './hooks/useAccountFields';
import { useAccountForm } from './hooks/useAccountForm';

export function JoinScreen() {
  const { t } = useTranslation();
  const fields = useAccountFields();
  const acceptInvitation = useAcceptInvitation();
  const form = useAccountForm<Invitation>(
    { username: '', otp: '', password: '' },
    handleSubmit
  );
  const { dialogProps } = useDiscardGuard(form.isDirty);
  const { control, focusOnReturn } = form;

  // The general texts would tell the user to request a new code, which only the owner can do.
  async function handleSubmit(invitation: Invitation) {
    try {
      await acceptInvitation.mutateAsync(invitation);
    } catch (error) {
      if (hasErrorCode(error, 'otp_expired', 'otp_attempts_exhausted')) {
        form.setError('otp', { message: t('auth.join.codeUnusable') });
      } else if (hasErrorCode(error, 'wrong_otp') && !error.attemptsLeft) {
        form.setError('otp', { message: t('auth.join.noInvitation') });
      } else {
        throw error;
      }
    }
  }

  return (
    <FormScreen
      title={t('auth.join.title')}
      introduction={t('auth.join.introduction')}
      form={form}
      submitLabel={t('auth.join.submit')}
      discardDialog={dialogProps}
    >
      <FormTextField
        control={control}
        name="username"
        {...fields.username}
        {...focusOnReturn('otp')}
      />
      <FormTextField
        control={control}
        name="otp"
        {...fields.invitationCode}
        {...focusOnReturn('password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...fields.newPassword}
        {...form.submitOnReturn}
      />
      <SupportContact />
    </FormScreen>
  );
}
