import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colours, sizes } from '../../config/theme';
import { clampValue } from '../../domain/geometry/shapes';
import { NOTICES } from '../../domain/guidance/phrases';
import { LESSONS } from '../../domain/lessons/lessons';
import { useLargeText } from '../../hooks/useLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { ScreenProps } from '../../navigation/routes';
import { LessonCard } from './LessonCard';

const CARD_GAP = 12;
const TABLET_COLUMN_WIDTH = 240;
const MAX_COLUMN_COUNT = 4;

function computeColumnCount(width: number, isLargeText: boolean): number {
  const minColumnCount = isLargeText ? 1 : 2;
  return clampValue(Math.floor(width / TABLET_COLUMN_WIDTH), minColumnCount, MAX_COLUMN_COUNT);
}

/** The teaching gallery. */
export function LearnScreen({ navigation }: ScreenProps<'Learn'>): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const paddingBottom = useTabBarInset() + sizes.screenMargin;
  const width = size?.width ?? 0;
  const columnCount = computeColumnCount(width, useLargeText());
  const cardWidth =
    Math.floor((width - 2 * sizes.screenMargin + CARD_GAP) / columnCount) - CARD_GAP;
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScreenHeader title="Learn" subtitle={NOTICES.mapColours} />
      {size && (
        <ScrollView contentContainerStyle={[styles.grid, { paddingBottom }]}>
          {LESSONS.map((lesson, cardIndex) => (
            <LessonCard
              key={lesson.effect}
              lesson={lesson}
              cardIndex={cardIndex}
              width={cardWidth}
              onPress={() => navigation.navigate('Lesson', { effect: lesson.effect })}
            />
          ))}
          <AppText variant="caption" colour={colours.textSecondary} style={styles.notice}>
            {NOTICES.mapColoursDetail}
          </AppText>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    paddingTop: 4,
    paddingLeft: sizes.screenMargin,
  },
  notice: { width: '100%', padding: 4, paddingRight: sizes.screenMargin },
});
