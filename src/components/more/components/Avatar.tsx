import { tones } from '../../../theme';
import type { Tone } from '../../../theme';
import { Text, TintedCircle } from '../../ui';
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
  const { color } = tones[tone];
  return (
    <TintedCircle tone={tone} diameter={diameter}>
      <Text
        variant={size === 'large' ? 'title' : 'bodyStrong'}
        allowFontScaling={false}
        style={{ color }}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}
