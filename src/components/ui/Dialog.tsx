import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radius, spacing } from '../../theme';
import { Text } from './Text';

const FADE_DURATION_MS = 150;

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
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  onHidden,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : FADE_DURATION_MS;

  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      backdropOpacity={0.8}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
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
            <Text role="heading" variant="title" isCentered>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { marginVertical: 0, marginHorizontal: spacing.screen },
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
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
});
