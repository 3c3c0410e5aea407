import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../../stores';
import { colors, radius, shadows, sizes, spacing, tones } from '../../theme';
import { Text } from './Text';

const DURATIONS_MS = { success: 2500, danger: 5000 };
const BOTTOM_OFFSET = 88;

/** Displays the message of showToast. Mounted once, above the navigator. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const Icon = toast.tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <View style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.toast}>
        <Icon color={tones[toast.tone].color} size={sizes.icon} />
        <Text variant="labelMedium" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.border,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
