import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard } from '../../hooks';
import { Button, FormTextField, SectionHeader, Text } from '../ui';
import { FormScreen } from './components/FormScreen';
import { useRegister } from './hooks/authMutations';
import type { Registration } from './hooks/authMutations';
import { useAccountFields } from './hooks/useAccountFields';
import { useAccountForm } from './hooks/useAccountForm';
import { useOpenWebPage } from './hooks/useOpenWebPage';

const emptyRegistration: Registration = {
  legalName: '',
  displayName: '',
  vpa: '',
  mobile: '',
  username: '',
  password: '',
};

export function RegisterScreen() {
  const { t } = useTranslation();
  const fields = useAccountFields();
  const openWebPage = useOpenWebPage();
  const register = useRegister();
  const form = useAccountForm<Registration>(
    emptyRegistration,
    register.mutateAsync
  );
  const { dialogProps } = useDiscardGuard(form.isDirty);
  const { control, focusOnReturn } = form;

  return (
    <FormScreen
      title={t('auth.register.title')}
      form={form}
      submitLabel={t('auth.register.submit')}
      discardDialog={dialogProps}
    >
      <SectionHeader title={t('auth.register.businessSection')} />
      <FormTextField
        control={control}
        name="legalName"
        {...fields.legalName}
        {...focusOnReturn('displayName')}
      />
      <FormTextField
        control={control}
        name="displayName"
        {...fields.displayName}
        {...focusOnReturn('vpa')}
      />
      <FormTextField
        control={control}
        name="vpa"
        {...fields.vpa}
        {...focusOnReturn('mobile')}
      />
      <SectionHeader title={t('auth.register.ownerSection')} />
      <FormTextField
        control={control}
        name="mobile"
        {...fields.mobile}
        {...focusOnReturn('username')}
      />
      <FormTextField
        control={control}
        name="username"
        {...fields.newUsername}
        {...focusOnReturn('password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...fields.newPassword}
        {...form.submitOnReturn}
        label={t('auth.fields.password')}
      />
      <View>
        <Text variant="label" color="textSecondary" isCentered>
          {t('auth.register.dataUse')}
        </Text>
        <Button
          label={t('auth.register.privacy')}
          variant="link"
          onPress={() => openWebPage('privacyUrl')}
        />
      </View>
    </FormScreen>
  );
}
