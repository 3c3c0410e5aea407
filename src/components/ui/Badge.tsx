import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../../theme';
import type { Tone } from '../../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="captionStrong" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.badge,
  },
});
