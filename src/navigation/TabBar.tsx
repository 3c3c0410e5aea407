import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useUnreadReplyCount } from '../components/support';
import { Text } from '../components/ui';
import { useIsKeyboardVisible } from '../hooks';
import {
  colors,
  MAX_TIGHT_FONT_SCALE,
  PRESSED_OPACITY,
  radius,
  spacing,
} from '../theme';
import type { TabParamList } from './types';

const icons = {
  Home: House,
  Collect: QrCode,
  Transactions: ReceiptIndianRupee,
  Wallet,
  More: Menu,
};

/** Tabs take the width that their labels need, so none is cut on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadReplyCount();
  if (useIsKeyboardVisible()) {
    return null;
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = icons[name];
        const isSelected = index === state.index;
        const label = t(`common.tabs.${name}`);
        const hasUnread = name === 'More' && unreadCount > 0;
        const color = isSelected ? 'textPrimary' : 'textSecondary';

        function handlePress() {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={
              hasUnread
                ? `${label}, ${t('more.unreadReplies', { count: unreadCount })}`
                : label
            }
            aria-selected={isSelected}
            onPress={handlePress}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon color={colors[color]} size={22} />
              {hasUnread && <View style={styles.unreadDot} />}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    paddingTop: spacing.sm - 2,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    gap: 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    // Android drops the rounded corners when a view first gains a background.
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.border },
  unreadDot: {
    position: 'absolute',
    top: 3,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.link,
  },
  label: { fontWeight: '500' },
});
