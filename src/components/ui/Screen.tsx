import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: ReactNode;
  headerRight?: ReactNode;
  /** False leaves scrolling and margins to the content, such as a FlashList. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The frame of every screen. A pushed screen gets a back button. The top inset
 * and keyboard avoidance are applied once for all screens, by AppFrame.
 */
export function Screen({
  title,
  headerRight,
  isScrollable = true,
  onRefresh,
  footer,
  contentStyle,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // canGoBack() describes the whole stack, so it is also true for the first screen once covered.
  const isPushed =
    !isTab && navigation.getState()?.routes[0]?.key !== route.key;
  const handleBack = isPushed ? () => navigation.goBack() : undefined;
  const paddingBottom = isTab || isKeyboardVisible ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {title || headerRight || handleBack ? (
        <ScreenHeader title={title} right={headerRight} onBack={handleBack} />
      ) : null}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={Boolean(onRefresh)}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The navigator's theme paints the background.
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  fixedContent: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm + 2,
  },
});
