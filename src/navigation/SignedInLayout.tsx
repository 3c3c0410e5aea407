import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayChangeRefresh } from '../hooks/useDayChangeRefresh';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { OfflineBanner, SuspendedBanner } from './StatusBanners';

interface SignedInLayoutProps {
  children: ReactNode;
}

function ignorePayment() {}

/** What runs behind, and shows above, every signed-in screen. */
export function SignedInLayout({ children }: SignedInLayoutProps) {
  useLiveUpdates(ignorePayment);
  useDayChangeRefresh();

  return (
    <View style={styles.layout}>
      <OfflineBanner />
      <SuspendedBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
