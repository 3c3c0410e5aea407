import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../../theme';
import type { Tone } from '../../../theme';
import { Text } from '../../ui';
import { getInitials } from '../utils/getInitials';

const diameters = { small: 40, medium: 48, large: 72 };

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: keyof typeof diameters;
}

export function Avatar({
  name,
  tone = 'success',
  size = 'small',
}: AvatarProps) {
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
      <Text
        variant={size === 'large' ? 'title' : 'bodyStrong'}
        allowFontScaling={false}
        style={{ color }}
      >
        {getInitials(name)}
      </Text>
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
