import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  colors,
  MAX_TIGHT_FONT_SCALE,
  PRESSED_OPACITY,
  sizes,
  spacing,
} from '../../theme';
import type { ColorName } from '../../theme';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

export interface Figure {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  color?: ColorName;
  /** Opens the records behind the figure. */
  onPress?: () => void;
  testID?: string;
}

interface BalanceFigureProps extends Figure {
  /** Uses smaller digits, so that long amounts fit side by side. */
  isDense: boolean;
  hasDivider: boolean;
}

/** One of the figures under a BalanceCard's amount. */
export function BalanceFigure({
  label,
  value,
  color,
  onPress,
  testID,
  isDense,
  hasDivider,
}: BalanceFigureProps) {
  const style = [styles.figure, hasDivider && styles.divided];
  const content = (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton width={72} height={18} style={styles.skeleton} />
      ) : (
        <View style={styles.value}>
          <Text
            variant={isDense ? 'bodyStrong' : 'heading'}
            color={color}
            isTabular
            maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
            testID={testID}
          >
            {value}
          </Text>
          {onPress && (
            <ChevronRight color={colors.link} size={sizes.iconSmall} />
          )}
        </View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long amount takes width from its neighbour instead of wrapping.
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
  },
  divided: { borderLeftWidth: 1, borderColor: colors.surfacePressed },
  value: { flexDirection: 'row', alignItems: 'center' },
  skeleton: { marginVertical: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
