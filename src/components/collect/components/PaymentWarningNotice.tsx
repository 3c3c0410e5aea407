import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAnnouncement, useIsOnline } from '../../../hooks';
import { formatRupees, validateCollectionAmount } from '../../../utils';
import { Notice } from '../../ui';
import { useReplaceCollection } from '../hooks/useReplaceCollection';
import type { PaymentWarning } from '../utils/paymentWarning';

interface PaymentWarningNoticeProps {
  warning: PaymentWarning;
  /** Carried over to the request for the amount due. */
  note: string;
  transactionId: string;
}

/** Explains a wrong amount, and offers a refund through support or a QR for the rest. */
export function PaymentWarningNotice({
  warning: { message, needsRefund, duePaise },
  note,
  transactionId,
}: PaymentWarningNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const replaceCollection = useReplaceCollection();
  const dueAmount = formatRupees(duePaise);
  useAnnouncement(message);

  function getAction() {
    if (needsRefund) {
      return {
        label: t('common.getHelp'),
        onPress: () => navigation.navigate('NewTicket', { transactionId }),
      };
    }
    const isCollectable = validateCollectionAmount(dueAmount) === undefined;
    return isCollectable
      ? {
          label: t('collect.warning.collectRest', { amount: dueAmount }),
          isDisabled: !isOnline,
          onPress: () => replaceCollection({ amountPaise: duePaise, note }),
        }
      : undefined;
  }

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={message}
      action={getAction()}
    />
  );
}
