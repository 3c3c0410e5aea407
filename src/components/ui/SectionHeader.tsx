import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** 'subtle' is the small grey title of a settings group or a day. */
  variant?: 'prominent' | 'subtle';
  action?: {
    label: string;
    accessibilityLabel?: string;
    isDisabled?: boolean;
    onPress: () => void;
  };
}

export function SectionHeader({
  title,
  variant = 'prominent',
  action,
}: SectionHeaderProps) {
  const isSubtle = variant === 'subtle';
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isSubtle ? 'labelMedium' : 'heading'}
        color={isSubtle ? 'textSecondary' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  // Keeps the 44-point target without making the header taller.
  action: { marginVertical: -9, justifyContent: 'flex-end' },
});
