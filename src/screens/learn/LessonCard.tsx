import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FaceChartLayer } from '../../components/face/FaceChartLayer';
import { LessonMapLayer } from '../../components/face/LessonMapLayer';
import { FaceIllustration } from '../../components/stage/FaceIllustration';
import { StageBackdrop } from '../../components/stage/StageBackdrop';
import { Touchable } from '../../components/Touchable';
import { colours, legendColours, radii } from '../../config/theme';
import type { Lesson } from '../../domain/lessons/lessons';
import { useAfterPaint } from '../../hooks/useAfterPaint';

interface LessonCardProps {
  lesson: Lesson;
  /** Position in the gallery. */
  cardIndex: number;
  width: number;
  onPress: () => void;
}

const PICTURE_HEIGHT_RATIO = 0.92;
/** A chart has over a hundred nodes, so the pictures are drawn about one to a frame. */
const PICTURE_INTERVAL_MS = 20;

export function LessonCard({ lesson, cardIndex, width, onPress }: LessonCardProps): ReactElement {
  const { title, caption, colour, card } = lesson;
  const height = Math.round(width * PICTURE_HEIGHT_RATIO);
  const shouldRenderPicture = useAfterPaint(cardIndex * PICTURE_INTERVAL_MS) || cardIndex === 0;
  return (
    <Touchable
      testID="lesson-card"
      aria-label={`${title}. ${caption}`}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <View aria-hidden style={{ height }}>
        <StageBackdrop />
        {shouldRenderPicture && (
          <FaceIllustration width={width} height={height} framing={card.framing}>
            {mesh => (
              <>
                <FaceChartLayer mesh={mesh} skinTone={card.skinTone} headwear="hair" />
                <LessonMapLayer mesh={mesh} lesson={lesson} />
              </>
            )}
          </FaceIllustration>
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <View style={[styles.dot, { backgroundColor: legendColours[colour] }]} />
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" colour={colours.textSecondary}>
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colours.card, overflow: 'hidden' },
  text: { gap: 2, padding: 12, paddingTop: 10, paddingRight: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  title: { flex: 1 },
});
