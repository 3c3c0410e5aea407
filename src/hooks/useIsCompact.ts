import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';

/** True on low screens, where a keypad and its context only fit with tighter spacing. */
export function useIsCompact(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < sizes.compactHeight;
}
