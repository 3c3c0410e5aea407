import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

interface OffscreenViewProps {
  width: number;
  /** The view to pass to captureView. */
  ref: Ref<View>;
  children: ReactNode;
}

/** Lays out an image to be shared, such as a receipt, where nobody sees it. */
export function OffscreenView({ width, ref, children }: OffscreenViewProps) {
  return (
    <View aria-hidden style={[styles.offscreen, { width, left: -2 * width }]}>
      {/* Android flattens a view that only lays out, and then cannot capture it. */}
      <View ref={ref} collapsable={false}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Anchored at the bottom so that it never lengthens a scroll view.
  offscreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
