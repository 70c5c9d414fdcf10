import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true when the system's text size calls for a roomier layout. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
