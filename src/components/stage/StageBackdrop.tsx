import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colours } from '../../config/theme';

/** Fills its parent with the radial gradient behind every face. */
export const StageBackdrop = memo((): ReactElement => {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="42%" fx="50%" fy="42%" r="52%">
            <Stop offset={0} stopColor={colours.stageCentre} />
            <Stop offset={1} stopColor={colours.stageEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
