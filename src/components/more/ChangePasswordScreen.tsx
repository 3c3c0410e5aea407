import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../types';
import { FormScreen, useAccountFields, useAccountForm } from '../auth';
import { FormTextField, Notice } from '../ui';
import { useChangePassword } from './hooks/securityMutations';
import { useEditScreen } from './hooks/useEditScreen';

type PasswordChange = Schemas['ChangePasswordRequest'];

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const fields = useAccountFields();
  const changePassword = useChangePassword();
  const form = useAccountForm<PasswordChange>(
    { currentPassword: '', newPassword: '' },
    handleSubmit
  );
  const { closeWithToast, discardDialog } = useEditScreen(form.isDirty);

  async function handleSubmit(change: PasswordChange) {
    await changePassword.mutateAsync(change);
    closeWithToast(t('more.password.saved'));
  }

  return (
    <FormScreen
      title={t('more.password.title')}
      form={form}
      submitLabel={t('more.save')}
      discardDialog={discardDialog}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...fields.password}
        {...form.focusOnReturn('newPassword')}
        label={t('more.password.current')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...fields.newPassword}
        {...form.submitOnReturn}
      />
      <Notice message={t('more.password.otherPhones')} />
    </FormScreen>
  );
}
