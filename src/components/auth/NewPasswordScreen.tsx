import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores';
import { FormTextField, PinModal } from '../ui';
import { FormScreen } from './components/FormScreen';
import { StepEndedScreen } from './components/StepEndedScreen';
import { SupportContact } from './components/SupportContact';
import { useCompleteRecovery } from './hooks/authMutations';
import { useAccountFields } from './hooks/useAccountFields';
import { usePinConfirmedForm } from './hooks/usePinConfirmedForm';
import { findStepEndReason } from './utils/findStepEndReason';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { stepToken } = route.params;
  const { t } = useTranslation();
  const fields = useAccountFields();
  const completeRecovery = useCompleteRecovery();
  const form = usePinConfirmedForm({ newPassword: '' }, handleConfirm);
  const endReason = findStepEndReason(completeRecovery.error);
  const { dialogProps } = useDiscardGuard(form.isDirty && !endReason);

  async function handleConfirm(
    { newPassword }: { newPassword: string },
    pin: string
  ) {
    await completeRecovery.mutateAsync({ stepToken, newPassword, pin });
    showToast(t('auth.recovery.completed'));
  }

  if (endReason) {
    return <StepEndedScreen reason={endReason} />;
  }
  return (
    <FormScreen
      title={t('auth.recovery.newPasswordTitle')}
      introduction={t('auth.recovery.newPasswordIntroduction')}
      form={form}
      submitLabel={t('auth.continue')}
      discardDialog={dialogProps}
    >
      <FormTextField
        control={form.control}
        name="newPassword"
        autoFocus
        {...fields.newPassword}
        {...form.submitOnReturn}
      />
      <SupportContact />
      <PinModal
        message={t('auth.recovery.pinMessage')}
        {...form.pinModalProps}
      />
    </FormScreen>
  );
}
