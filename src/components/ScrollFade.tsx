import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from './GradientFill';

interface ScrollFadeProps {
  /** The background that the content fades into. */
  colour: string;
}

/** Goes in a fixed footer, and softens the edge of the scrolling content above it. */
export function ScrollFade({ colour }: ScrollFadeProps): ReactElement {
  return (
    <View style={styles.fade}>
      <GradientFill
        direction="down"
        stops={[
          { offset: 0, colour, opacity: 0 },
          { offset: 1, colour },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -16, left: 0, right: 0, height: 17, pointerEvents: 'none' },
});
