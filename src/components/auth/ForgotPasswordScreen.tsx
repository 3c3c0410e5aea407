import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { normalizeUsername } from '../../utils';
import { FormTextField, Notice } from '../ui';
import { FormScreen } from './components/FormScreen';
import { SupportContact } from './components/SupportContact';
import { useStartRecovery } from './hooks/authMutations';
import { useAccountFields } from './hooks/useAccountFields';
import { useAccountForm } from './hooks/useAccountForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const fields = useAccountFields();
  const startRecovery = useStartRecovery();
  const form = useAccountForm(
    { username: route.params.username },
    handleSubmit
  );

  async function handleSubmit({ username }: { username: string }) {
    const { stepToken, otpDelivery } =
      await startRecovery.mutateAsync(username);
    navigation.navigate('RecoveryOtp', {
      stepToken,
      otpDelivery,
      username: normalizeUsername(username),
    });
  }

  return (
    <FormScreen
      title={t('auth.recovery.title')}
      introduction={t('auth.recovery.introduction')}
      form={form}
      submitLabel={t('auth.otp.send')}
    >
      <FormTextField
        control={form.control}
        name="username"
        {...fields.username}
        {...form.submitOnReturn}
      />
      <Notice
        title={t('auth.recovery.noPinTitle')}
        message={t('auth.recovery.noPinMessage')}
      />
      <SupportContact />
    </FormScreen>
  );
}
