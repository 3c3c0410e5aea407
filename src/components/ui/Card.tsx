import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colors, radius, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /**
   * 'padded' holds free content, 'list' holds ListRows with dividers between
   * them, 'details' holds DetailRows and 'hero' holds a screen's headline.
   */
  variant?: 'padded' | 'list' | 'details' | 'hero';
}

export function Card({
  variant = 'padded',
  style,
  children,
  ...props
}: CardProps) {
  return (
    <View style={[styles.card, styles[variant], style]} {...props}>
      {variant === 'list'
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.sm },
  list: { overflow: 'hidden' },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  hero: {
    padding: spacing.screen,
    borderRadius: radius.panel,
    alignItems: 'center',
    gap: spacing.xs,
  },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
});
