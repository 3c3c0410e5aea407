import { useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import type { ConfettiProps } from '../types';

export function Confetti({ colors }: ConfettiProps) {
  const { width } = useWindowDimensions();
  return (
    <ConfettiCannon
      count={70}
      origin={{ x: width / 2, y: -20 }}
      colors={colors}
      fallSpeed={2200}
      fadeOut
    />
  );
}
