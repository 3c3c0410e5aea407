import Store from 'lucide-react-native/icons/store';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services';
import { useSessionStore } from '../../stores';
import { spacing } from '../../theme';
import { normalizeUsername } from '../../utils';
import { Button, FormTextField, Screen } from '../ui';
import { Brand } from './components/Brand';
import { LockNotice } from './components/LockNotice';
import { SessionEndNotice } from './components/SessionEndNotice';
import { SubmitButton } from './components/SubmitButton';
import { SupportContact } from './components/SupportContact';
import { useStartSignIn } from './hooks/authMutations';
import type { Credentials } from './hooks/authMutations';
import { useAccountFields } from './hooks/useAccountFields';
import { useAccountForm } from './hooks/useAccountForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { describeError, setFormErrors } = useErrorText();
  const fields = useAccountFields();
  const endReason = useSessionStore((state) => state.endReason);
  const signIn = useStartSignIn();
  const form = useAccountForm<Credentials>(
    { username: '', password: '' },
    handleSubmit
  );
  const lockedUntil = hasErrorCode(signIn.error, 'account_locked')
    ? signIn.error.lockedUntil
    : undefined;

  async function handleSubmit(credentials: Credentials) {
    try {
      const { stepToken, nextStep, otpDelivery } =
        await signIn.mutateAsync(credentials);
      // A counter phone is shared: going back must not reveal the password.
      form.resetField('password');
      if (nextStep === 'pin') {
        navigation.navigate('SignInPin', {
          stepToken,
          username: normalizeUsername(credentials.username),
        });
      } else {
        navigation.navigate('SignInOtp', { stepToken, otpDelivery });
      }
    } catch (error) {
      showRefusal(error);
    }
  }

  function showRefusal(error: unknown) {
    if (hasErrorCode(error, 'wrong_credentials')) {
      form.setError('password', { message: describeError(error) });
    } else if (!hasErrorCode(error, 'account_locked')) {
      setFormErrors(form, error);
    }
  }

  // The form stores translated sentences, and the language can change on this screen.
  const translateErrors = useEffectEvent(async () => {
    const hasErrors = Object.keys(form.formState.errors).length > 0;
    if (hasErrors && (await form.trigger()) && signIn.error) {
      showRefusal(signIn.error);
    }
  });
  useEffect(() => {
    void translateErrors();
  }, [t]);

  function handleUsernameChange() {
    if (lockedUntil) {
      signIn.reset();
    }
  }

  return (
    <Screen>
      <Brand />
      {endReason && !form.formState.isSubmitted && (
        <SessionEndNotice reason={endReason} />
      )}
      <FormTextField
        control={form.control}
        name="username"
        onChangeText={handleUsernameChange}
        {...fields.username}
        {...form.focusOnReturn('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...fields.password}
        {...form.submitOnReturn}
      />
      {lockedUntil ? <LockNotice lockedUntil={lockedUntil} /> : null}
      <SubmitButton form={form} label={t('auth.signIn.submit')} />
      <Button
        label={t('auth.signIn.forgotPassword')}
        variant="link"
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            username: form.getValues('username'),
          })
        }
      />
      <View style={styles.alternatives}>
        <Button
          label={t('auth.register.title')}
          variant="neutral"
          icon={Store}
          onPress={() => navigation.navigate('Register')}
          style={styles.register}
        />
        <Button
          label={t('auth.signIn.join')}
          variant="link"
          onPress={() => navigation.navigate('Join')}
        />
        <SupportContact />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexGrow: 1, justifyContent: 'flex-end' },
  register: { marginBottom: spacing.sm },
});
