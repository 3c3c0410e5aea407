import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks';
import { spacing } from '../../theme';
import type { Tone } from '../../theme';
import { AmountText } from './AmountText';
import { Badge } from './Badge';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface StatusCardProps {
  icon: { icon: LucideIcon; tone: Tone };
  amountPaise: number;
  status: { label: string; tone: Tone };
  /** Says what the status means for the user's money. */
  explanation?: string;
}

/** The headline of a transaction or withdrawal. A change of status is announced. */
export function StatusCard({
  icon,
  amountPaise,
  status,
  explanation,
}: StatusCardProps) {
  useAnnouncement(status.label);
  return (
    <Card variant="hero" testID="status-card">
      <IconCircle {...icon} />
      <AmountText
        amountPaise={amountPaise}
        color={status.tone === 'danger' ? 'textSecondary' : 'textPrimary'}
      />
      <Badge {...status} />
      {explanation ? (
        <View style={styles.explanation}>
          <Text variant="label" color="textSecondary" isCentered>
            {explanation}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ explanation: { marginTop: spacing.sm } });
