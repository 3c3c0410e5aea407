import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import type { Tone } from '../../theme';

interface TintedCircleProps {
  tone: Tone;
  diameter: number;
  children: ReactNode;
}

/** A decorative circle in the tone's tint, hidden from screen readers. */
export function TintedCircle({ tone, diameter, children }: TintedCircleProps) {
  const backgroundColor = tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
