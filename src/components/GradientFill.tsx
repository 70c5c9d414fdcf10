import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientStop {
  offset: number;
  colour: string;
  opacity?: number;
}

interface GradientFillProps {
  direction: 'right' | 'down';
  stops: readonly GradientStop[];
}

/** Fills its parent with a linear gradient and lets touches through. */
export function GradientFill({ direction, stops }: GradientFillProps): ReactElement {
  const gradientId = useId();
  const endX = direction === 'right' ? 1 : 0;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={endX} y2={1 - endX}>
            {stops.map(({ offset, colour, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
