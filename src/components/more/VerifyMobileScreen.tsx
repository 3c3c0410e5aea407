import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useIsOnline, useMe } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import type { OtpDelivery } from '../../types';
import { formatMobile } from '../../utils';
import { OtpEntry } from '../auth';
import { Button, EmptyState, FormStatus, Screen } from '../ui';
import {
  useConfirmMobile,
  useStartMobileVerification,
} from './hooks/profileMutations';
import { useEditScreen } from './hooks/useEditScreen';

export function VerifyMobileScreen({
  navigation,
}: ScreenProps<'VerifyMobile'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { user } = useMe();
  const isOnline = useIsOnline();
  const sendOtp = useStartMobileVerification();
  const confirmMobile = useConfirmMobile('verification');
  const { closeWithToast } = useEditScreen();
  const [delivery, setDelivery] = useState<OtpDelivery>();

  async function handleVerify(otp: string) {
    await confirmMobile.mutateAsync(otp);
    closeWithToast(t('more.mobile.verified'));
  }

  const title = t('more.mobile.verifyTitle');
  const changeLink = (
    <Button
      label={t('more.mobile.wrongNumber')}
      variant="link"
      onPress={() => navigation.replace('ChangeMobile')}
    />
  );

  if (delivery) {
    return (
      <Screen title={title}>
        <OtpEntry
          delivery={delivery}
          onSend={sendOtp.mutateAsync}
          onVerify={handleVerify}
        />
        {changeLink}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <FormStatus
            error={sendOtp.error ? describeError(sendOtp.error) : undefined}
            offlineMessage={t('auth.needsConnection')}
          />
          <Button
            label={t('auth.otp.send')}
            isBusy={sendOtp.isPending}
            isDisabled={!isOnline}
            onPress={() =>
              sendOtp.mutate(undefined, { onSuccess: setDelivery })
            }
          />
          {changeLink}
        </>
      }
    >
      <EmptyState
        icon={Smartphone}
        tone="info"
        size="large"
        title={formatMobile(user.mobile)}
        message={t('more.mobile.verifyMessage')}
      />
    </Screen>
  );
}
