import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useIsOnline, useMe } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import type { OtpDelivery } from '../../types';
import { formatMobile } from '../../utils';
import { OtpEntry } from '../auth';
import { Button, EmptyState, FieldError, Screen } from '../ui';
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

  const footer = (
    <>
      {!delivery && (
        <>
          {sendOtp.error && (
            <FieldError message={describeError(sendOtp.error)} />
          )}
          <Button
            label={t('auth.otp.send')}
            isBusy={sendOtp.isPending}
            isDisabled={!isOnline}
            onPress={() =>
              sendOtp.mutate(undefined, { onSuccess: setDelivery })
            }
          />
        </>
      )}
      <Button
        label={t('more.mobile.wrongNumber')}
        variant="link"
        onPress={() => navigation.replace('ChangeMobile')}
      />
    </>
  );

  return (
    <Screen title={t('more.mobile.verifyTitle')} footer={footer}>
      {delivery ? (
        <OtpEntry
          delivery={delivery}
          onSend={sendOtp.mutateAsync}
          onVerify={handleVerify}
        />
      ) : (
        <EmptyState
          icon={Smartphone}
          tone="info"
          size="large"
          title={formatMobile(user.mobile)}
          message={t('more.mobile.verifyMessage')}
        />
      )}
    </Screen>
  );
}
