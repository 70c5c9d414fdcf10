import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true when the system's font scale exceeds `LARGE_FONT_SCALE`. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
