import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; isDisabled?: boolean; onPress: () => unknown };
}

/** A boxed remark within a screen. The action wraps below a long message. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon: Icon = Info,
  action,
}: NoticeProps) {
  const { color, tint } = tones[tone];
  const isNeutral = tone === 'neutral';

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: isNeutral ? colors.surface : tint },
      ]}
    >
      <Icon color={color} size={sizes.icon} style={styles.icon} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? (
            <Text variant="bodyStrong" style={!isNeutral && { color }}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="label"
            color={isNeutral ? 'textSecondary' : 'textPrimary'}
          >
            {message}
          </Text>
        </View>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md + 2,
    flexDirection: 'row',
    gap: spacing.md,
    borderRadius: radius.control,
  },
  icon: { marginTop: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
  action: { marginVertical: -11 },
});
