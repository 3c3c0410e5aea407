import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import { Notice } from '../../ui';

/** Renders nothing once the provider has verified the business's UPI ID. */
export function VpaStatusNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, isOwner, isSuspended } = useMe();

  if (business.vpaStatus === 'verified') {
    return null;
  }
  if (business.vpaStatus === 'verifying') {
    return (
      <Notice
        tone="warning"
        icon={Hourglass}
        title={t('collect.vpa.verifyingTitle')}
        message={t('collect.vpa.verifying')}
      />
    );
  }
  const advice = t(
    isOwner ? 'collect.vpa.failedOwner' : 'collect.vpa.failedCashier'
  );
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('collect.vpa.failedTitle')}
      message={[business.vpaFailureReason, advice].filter(Boolean).join('\n')}
      action={
        isOwner && !isSuspended
          ? {
              label: t('collect.vpa.correct'),
              onPress: () => navigation.navigate('ChangeVpa'),
            }
          : undefined
      }
    />
  );
}
