import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMe } from '../../../hooks';
import { colors, MAX_TIGHT_FONT_SCALE, radius, spacing } from '../../../theme';
import { Skeleton, Text } from '../../ui';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { UpiQrCode } from './UpiQrCode';

const HEIGHT_RATIO = 0.38;
const CAPTION_HEIGHT = 56;

function useQrSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.min(width - 2 * spacing.screen, height * HEIGHT_RATIO)
  );
}

interface QrPanelProps {
  upiUri: string;
  ref: Ref<View>;
}

/** The white panel that the customer scans. The display stays on while it is shown. */
export function QrPanel({ upiUri, ref }: QrPanelProps) {
  const { business } = useMe();
  const size = useQrSize();
  useKeepAwake();

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.panel, { width: size }]}
      testID="qr-panel"
    >
      <UpiQrCode upiUri={upiUri} size={size} />
      <View style={styles.caption}>
        <Text
          variant="bodyStrong"
          color="ink"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
        >
          {business.displayName}
        </Text>
        <Text
          variant="label"
          color="inkSecondary"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
        >
          {business.vpa}
        </Text>
      </View>
    </View>
  );
}

export function QrPanelSkeleton() {
  const size = useQrSize();
  return (
    <Skeleton
      width={size}
      height={size + CAPTION_HEIGHT}
      style={styles.skeleton}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: spacing.md, paddingBottom: spacing.md + 2 },
  skeleton: { alignSelf: 'center', borderRadius: radius.panel },
});
