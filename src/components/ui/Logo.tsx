import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

interface LogoProps {
  size: number;
}

/** A sun rising over a shop counter. */
export function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Path
        d="M12 44h40M22 52h20M32 13v5M15 21l3.5 3.5M49 21l-3.5 3.5"
        stroke={colors.logoInk}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M17.5 40a14.5 14.5 0 0 1 29 0z" fill={colors.logoInk} />
    </Svg>
  );
}
