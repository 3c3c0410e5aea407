import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import { Button, FormStatus } from '../../ui';
import type { FormSubmission } from '../hooks/useAccountForm';

interface SubmitButtonProps {
  form: FormSubmission;
  label: string;
}

/** A form's main button, below the reason why the form failed or cannot be sent. */
export function SubmitButton({ form, label }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <FormStatus
        error={form.rootError}
        offlineMessage={t('auth.needsConnection')}
      />
      <Button
        label={label}
        isBusy={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
}
