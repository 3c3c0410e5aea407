import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import { Notice } from '../../ui';

interface VpaStatusNoticeProps {
  /** False on the profile itself, where the UPI ID is changed. */
  hasProfileLink?: boolean;
}

/** Renders nothing once the provider has verified the business's UPI ID. */
export function VpaStatusNotice({
  hasProfileLink = true,
}: VpaStatusNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, isOwner } = useMe();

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
        isOwner && hasProfileLink
          ? {
              label: t('collect.vpa.correct'),
              onPress: () => navigation.navigate('Profile'),
            }
          : undefined
      }
    />
  );
}
