import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../components/ui';
import { useAnnouncement, useIsOnline, useMe } from '../hooks';
import { queryKeys } from '../services';
import { useLiveStore } from '../stores';
import { MAX_TIGHT_FONT_SCALE, sizes, spacing, tones } from '../theme';
import { formatRecentTime, getServerNow } from '../utils';

interface BannerProps {
  icon: LucideIcon;
  tone: 'warning' | 'danger';
  message: string;
  children?: ReactNode;
}

function Banner({ icon: Icon, tone, message, children }: BannerProps) {
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon color={tones[tone].color} size={sizes.iconSmall} />
      <Text
        role="status"
        variant="labelMedium"
        color={tone}
        maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const lastHeartbeatAt = useLiveStore((state) => state.lastHeartbeatAt);
  if (isOnline) {
    return null;
  }

  const updatedAt = Math.max(
    lastHeartbeatAt,
    queryClient.getQueryState(queryKeys.wallet)?.dataUpdatedAt ?? 0
  );
  const time = formatRecentTime(updatedAt + getServerNow() - Date.now());
  return (
    <Banner
      icon={WifiOff}
      tone="warning"
      message={
        updatedAt ? t('common.offlineSince', { time }) : t('common.offline')
      }
    />
  );
}

export function SuspendedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMe().isSuspended) {
    return null;
  }
  return (
    <Banner icon={Ban} tone="danger" message={t('common.suspended')}>
      <Button
        label={t('common.getHelp')}
        variant="link"
        onPress={() => navigation.navigate('Tickets')}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
