import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../config/theme';

/** Returns the distance from the bottom of the app to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.screenMargin) + sizes.tabBar;
}
