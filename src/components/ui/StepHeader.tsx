import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import {
  useAnnouncement,
  useIsCompact,
  useIsKeyboardVisible,
} from '../../hooks';
import { spacing } from '../../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface StepHeaderProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Says what a step asks for. The icon gives way when height is short. */
export function StepHeader({ icon, title, message }: StepHeaderProps) {
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Steps replace each other within one screen, which a screen reader would not notice.
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      {!isCompact && !isKeyboardVisible && (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone="info" size="large" />
        </View>
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  icon: { marginBottom: spacing.sm },
});
