import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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
/** These rows fill most of a phone; the others follow after the first paint. */
const INITIAL_ROW_COUNT = 2;

function computeColumnCount(width: number): number {
  const minColumnCount = useLargeText() ? 1 : 2;
  return clampValue(Math.floor(width / TABLET_COLUMN_WIDTH), minColumnCount, MAX_COLUMN_COUNT);
}

/** The teaching gallery. */
export function LearnScreen({ navigation }: ScreenProps<'Learn'>): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const paddingBottom = useTabBarInset() + sizes.screenMargin;
  const width = size?.width ?? 0;
  const columnCount = computeColumnCount(width);
  const cardWidth = (width - 2 * sizes.screenMargin + CARD_GAP) / columnCount - CARD_GAP;
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScreenHeader title="Learn" subtitle={NOTICES.mapColours} />
      {size && (
        <FlatList
          key={columnCount}
          data={LESSONS}
          numColumns={columnCount}
          initialNumToRender={INITIAL_ROW_COUNT}
          keyExtractor={lesson => lesson.effect}
          renderItem={({ item: lesson }) => (
            <LessonCard
              lesson={lesson}
              width={cardWidth}
              onPress={() => navigation.navigate('Lesson', { effect: lesson.effect })}
            />
          )}
          ListFooterComponent={
            <AppText variant="caption" colour={colours.textSecondary} style={styles.notice}>
              {NOTICES.mapColoursDetail}
            </AppText>
          }
          columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
          contentContainerStyle={[styles.grid, { paddingBottom }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grid: { gap: CARD_GAP, paddingTop: 4, paddingHorizontal: sizes.screenMargin },
  row: { gap: CARD_GAP },
  notice: { padding: 4 },
});
