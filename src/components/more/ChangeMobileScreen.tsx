import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useMe } from '../../hooks';
import type { OtpDelivery, Schemas } from '../../types';
import { formatMobile, normalizeMobile } from '../../utils';
import {
  FormScreen,
  OtpEntry,
  useAccountFields,
  usePinConfirmedForm,
} from '../auth';
import {
  Button,
  Card,
  DiscardChangesDialog,
  FormTextField,
  PinModal,
  Screen,
} from '../ui';
import { ProfileRow } from './components/ProfileRow';
import {
  useConfirmMobile,
  useStartMobileChange,
} from './hooks/profileMutations';
import { useEditScreen } from './hooks/useEditScreen';

interface MobileChange {
  mobile: string;
  password: string;
}

interface PendingChange {
  /** Sent again to resend the code. It holds credentials, so it stays out of the navigation state. */
  request: Schemas['MobileChangeRequest'];
  delivery: OtpDelivery;
}

export function ChangeMobileScreen() {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorText();
  const { user } = useMe();
  const fields = useAccountFields();
  const startChange = useStartMobileChange();
  const confirmMobile = useConfirmMobile('change');
  const form = usePinConfirmedForm<MobileChange>(
    { mobile: '', password: '' },
    handleConfirm
  );
  const { closeWithToast, discardDialog } = useEditScreen(form.isDirty);
  const [pendingChange, setPendingChange] = useState<PendingChange>();
  const title = t('more.mobile.changeTitle');

  async function handleConfirm(change: MobileChange, pin: string) {
    const request = { ...change, pin };
    setPendingChange({
      request,
      delivery: await startChange.mutateAsync(request),
    });
  }

  async function handleVerify(otp: string) {
    await confirmMobile.mutateAsync(otp);
    closeWithToast(t('more.mobile.changed'));
  }

  function validateChange(mobile: string) {
    return normalizeMobile(mobile) === user.mobile
      ? describeFieldError('unchanged')
      : undefined;
  }

  if (pendingChange) {
    return (
      <Screen title={title}>
        <OtpEntry
          delivery={pendingChange.delivery}
          onSend={() => startChange.mutateAsync(pendingChange.request)}
          onVerify={handleVerify}
        />
        <Button
          label={t('more.mobile.wrongNumber')}
          variant="link"
          onPress={() => setPendingChange(undefined)}
        />
        <DiscardChangesDialog {...discardDialog} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('auth.continue')}
      discardDialog={discardDialog}
    >
      <Card variant="list">
        <ProfileRow
          label={t('more.mobile.current')}
          value={formatMobile(user.mobile)}
        />
      </Card>
      <FormTextField
        control={form.control}
        name="mobile"
        validate={validateChange}
        {...fields.mobile}
        {...form.focusOnReturn('password')}
        label={t('more.mobile.new')}
        hint={t('more.mobile.newHint')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...fields.password}
        {...form.submitOnReturn}
      />
      <PinModal
        message={t('more.mobile.pinMessage', {
          mobile: formatMobile(normalizeMobile(form.getValues('mobile'))),
        })}
        {...form.pinModalProps}
      />
    </FormScreen>
  );
}
