import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import type { Tone } from '../../theme';

const diameters = { small: 40, large: 72 };

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof diameters;
}

export function IconCircle({
  icon: Icon,
  tone,
  size = 'small',
}: IconCircleProps) {
  const diameter = diameters[size];
  const { color, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: tint },
      ]}
    >
      <Icon color={color} size={Math.round(diameter * 0.46)} />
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
