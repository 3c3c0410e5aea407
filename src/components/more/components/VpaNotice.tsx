import Clock from 'lucide-react-native/icons/clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import { Notice } from '../../ui';

/** Explains a UPI ID that is not verified. Renders nothing for one that is. */
export function VpaNotice() {
  const { t } = useTranslation();
  const { business, user } = useMe();

  if (business.vpaStatus === 'verified') {
    return null;
  }
  if (business.vpaStatus === 'verifying') {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('more.vpa.verifyingTitle')}
        message={t('more.vpa.verifyingMessage')}
      />
    );
  }
  const lines = [
    business.vpaFailureReason,
    t(`more.vpa.failedAdvice.${user.role}`),
  ];
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('more.vpa.failedTitle')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
