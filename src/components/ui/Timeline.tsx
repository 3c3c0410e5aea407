import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../../theme';
import type { Tone } from '../../theme';
import { formatTimestamp } from '../../utils';
import { Card } from './Card';
import { Text } from './Text';

export interface TimelineStep {
  label: string;
  /** Omitted for a step that has not been reached. */
  tone?: Tone;
  time?: string | null;
}

interface TimelineProps {
  steps: TimelineStep[];
}

function getStepColor({ tone }: TimelineStep): string {
  return tone ? tones[tone].color : colors.border;
}

export function Timeline({ steps }: TimelineProps) {
  return (
    <Card variant="details" role="list">
      {steps.map((step, index) => {
        const color = getStepColor(step);
        const nextStep = steps[index + 1];
        return (
          <View key={step.label} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[styles.line, index > 0 && { backgroundColor: color }]}
              />
              <View style={[styles.dot, { backgroundColor: color }]} />
              <View
                style={[
                  styles.line,
                  nextStep && { backgroundColor: getStepColor(nextStep) },
                ]}
              />
            </View>
            <View style={styles.texts}>
              <Text
                variant={step.tone ? 'bodyMedium' : 'body'}
                color={step.tone ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {step.label}
              </Text>
              {step.time ? (
                <Text variant="caption" color="textSecondary">
                  {formatTimestamp(step.time)}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  texts: {
    flex: 1,
    paddingVertical: spacing.sm + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
