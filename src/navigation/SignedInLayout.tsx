import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaymentBanner, usePaymentAnnouncer } from '../components/collect';
import { useDayChangeRefresh } from '../hooks/useDayChangeRefresh';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { OfflineBanner, SuspendedBanner } from './StatusBanners';

interface SignedInLayoutProps {
  children: ReactNode;
}

/** What runs behind, and shows above, every signed-in screen. */
export function SignedInLayout({ children }: SignedInLayoutProps) {
  const { announcement, announcePayment } = usePaymentAnnouncer();
  useLiveUpdates(announcePayment);
  useDayChangeRefresh();

  return (
    <View style={styles.layout}>
      <OfflineBanner />
      <SuspendedBanner />
      {children}
      {announcement && <PaymentBanner announcement={announcement} />}
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
