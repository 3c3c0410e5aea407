import type { LucideIcon } from 'lucide-react-native';
import { tones } from '../../theme';
import type { Tone } from '../../theme';
import { TintedCircle } from './TintedCircle';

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
  const { color } = tones[tone];
  return (
    <TintedCircle tone={tone} diameter={diameter}>
      <Icon color={color} size={Math.round(diameter * 0.46)} />
    </TintedCircle>
  );
}
