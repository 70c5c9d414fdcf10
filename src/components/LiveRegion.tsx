import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The text that the children show; iOS has no live regions, so it is announced there. */
  announcement: string | undefined;
}

/** Makes screen readers announce each change of its content. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
  return <View role="status" aria-live="polite" {...viewProps} />;
}
