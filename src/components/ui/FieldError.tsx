import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** An inline error for a field or a whole form. Renders nothing without a message. */
export function FieldError({ message, isCentered }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <CircleAlert
        color={colors.danger}
        size={sizes.iconSmall}
        style={styles.icon}
      />
      <Text role="alert" variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  centered: { justifyContent: 'center' },
  icon: { marginTop: 2 },
  message: { flexShrink: 1 },
});
