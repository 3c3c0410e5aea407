import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { FormScreen, useAccountFields, useAccountForm } from '../auth';
import { FormTextField, Notice } from '../ui';
import { useChangeDisplayName } from './hooks/profileMutations';
import { useEditScreen } from './hooks/useEditScreen';

export function ChangeDisplayNameScreen() {
  const { t } = useTranslation();
  const { business } = useMe();
  const fields = useAccountFields();
  const changeDisplayName = useChangeDisplayName();
  const form = useAccountForm(
    { displayName: business.displayName },
    handleSubmit
  );
  const { closeWithToast, discardDialog } = useEditScreen(form.isDirty);

  async function handleSubmit({ displayName }: { displayName: string }) {
    await changeDisplayName.mutateAsync(displayName);
    closeWithToast(t('more.displayName.saved'));
  }

  return (
    <FormScreen
      title={t('more.displayName.title')}
      form={form}
      submitLabel={t('more.save')}
      discardDialog={discardDialog}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        autoFocus
        {...fields.displayName}
        {...form.submitOnReturn}
      />
      <Notice message={t('more.displayName.printedQrs')} />
    </FormScreen>
  );
}
