import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../components/ui';
import { colors } from '../theme';

interface AppFrameProps {
  children: ReactNode;
}

/** Keeps every screen below the status bar and above the keyboard. */
export function AppFrame({ children }: AppFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.frame,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
        <Toast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
});
