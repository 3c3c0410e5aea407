import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../types';
import { formatMobile, normalizeMobile } from '../../utils';
import { FormScreen, useAccountFields, useAccountForm } from '../auth';
import { FormTextField, Notice } from '../ui';
import { useInviteStaff } from './hooks/staffMutations';
import { useEditScreen } from './hooks/useEditScreen';

type StaffInvitation = Schemas['InviteStaffRequest'];

// Autofill would offer the owner's own details.
const autofillOff = { autoComplete: 'off', textContentType: 'none' } as const;

export function InviteStaffScreen() {
  const { t } = useTranslation();
  const fields = useAccountFields();
  const inviteStaff = useInviteStaff();
  const form = useAccountForm<StaffInvitation>(
    { username: '', mobile: '' },
    handleSubmit
  );
  const { closeWithToast, discardDialog } = useEditScreen(form.isDirty);

  async function handleSubmit(invitation: StaffInvitation) {
    await inviteStaff.mutateAsync(invitation);
    closeWithToast(
      t('more.invitation.sent', {
        mobile: formatMobile(normalizeMobile(invitation.mobile)),
      })
    );
  }

  return (
    <FormScreen
      title={t('more.invitation.title')}
      form={form}
      submitLabel={t('more.invitation.submit')}
      discardDialog={discardDialog}
    >
      <FormTextField
        control={form.control}
        name="username"
        {...fields.newUsername}
        {...autofillOff}
        {...form.focusOnReturn('mobile')}
        label={t('more.invitation.username')}
      />
      <FormTextField
        control={form.control}
        name="mobile"
        {...fields.mobile}
        {...autofillOff}
        {...form.submitOnReturn}
        label={t('more.invitation.mobile')}
        hint={undefined}
      />
      <Notice
        icon={MessageSquareText}
        title={t('more.invitation.nextTitle')}
        message={t('more.invitation.nextMessage')}
      />
    </FormScreen>
  );
}
