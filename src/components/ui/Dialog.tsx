import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radius, spacing } from '../../theme';
import { Text } from './Text';

const FADE_DURATION_MS = 150;
const LONG_TITLE_LENGTH = 28;

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  /**
   * Called once the dialog has faded out. iOS cannot present a modal while
   * another is closing: open the next one from here, or nest it as a child.
   */
  onHidden?: () => void;
  /** Buttons that stay in view, and above the keyboard, while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  onHidden,
  footer,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : FADE_DURATION_MS;
  // onModalHide fires before iOS has dismissed the modal, and only iOS has onDismiss.
  const hiddenProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // The default backdrop is an unnamed stop for screen readers, which have the dialog's buttons.
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.8}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent

      onBackButtonPress={onClose}
      {...hiddenProps}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              marginTop: insets.top + spacing.sm,
              marginBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text
              role="heading"
              variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
              isCentered
            >
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { marginVertical: 0, marginHorizontal: spacing.screen },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  keyboardArea: {
    flex: 1,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {
    padding: spacing.screen,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
