import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True on low screens, where a keypad and its context only fit with tighter spacing. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < sizes.compactHeight;
}
