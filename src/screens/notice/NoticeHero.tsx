import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArrowLayer } from '../../components/face/ArrowLayer';
import { FaceChartLayer } from '../../components/face/FaceChartLayer';
import { PatchLayer } from '../../components/face/PatchLayer';
import { GradientFill } from '../../components/GradientFill';
import { FaceIllustration } from '../../components/stage/FaceIllustration';
import { StageBackdrop } from '../../components/stage/StageBackdrop';
import { colours } from '../../config/theme';
import type { Framing } from '../../domain/geometry/frontalFrame';
import { EXAMPLE_GUIDANCE } from '../../domain/guidance/principleGuidance';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** Wide enough that the height alone sets the size of the face. */
const HERO_FRAMING: Framing = { width: 12, height: 1.8, offsetY: 0.1 };

const FADE_STOPS = [
  { offset: 0.76, colour: colours.screen, opacity: 0 },
  { offset: 0.99, colour: colours.screen },
];

/** An illustrated face with an example plan. It takes the height that the text leaves. */
export function NoticeHero(): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden style={styles.hero} onLayout={onLayout}>
      <StageBackdrop />
      <View style={StyleSheet.absoluteFill}>
        {size && (
          <FaceIllustration {...size} framing={HERO_FRAMING}>
            {mesh => (
              <>
                <FaceChartLayer mesh={mesh} skinTone="tan" headwear="hair" />
                <PatchLayer mesh={mesh} guidance={EXAMPLE_GUIDANCE} />
                <ArrowLayer mesh={mesh} guidance={EXAMPLE_GUIDANCE} />
              </>
            )}
          </FaceIllustration>
        )}
      </View>
      <GradientFill direction="down" stops={FADE_STOPS} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 190, overflow: 'hidden' },
});
