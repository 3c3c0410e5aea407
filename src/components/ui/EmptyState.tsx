import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** 'large' is for a state that fills a whole screen. */
  size?: 'regular' | 'large';
  action?: { label: string; isDisabled?: boolean; onPress: () => unknown };
}

export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  size = 'regular',
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} tone={tone} size="large" />
      <Text
        role="heading"
        variant={size === 'large' ? 'title' : 'heading'}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="neutral" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    paddingVertical: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { marginTop: spacing.sm },
  action: {
    marginTop: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.xl,
  },
});
