import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import type { Size } from '../../domain/geometry/shapes';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { loadPlanPage } from '../../store/planThunks';
import { LibraryStatus } from './LibraryStatus';
import { PlanCard } from './PlanCard';

interface PlanGridProps extends Size {
  onOpen: (planId: string) => void;
  onShowActions: (planId: string) => void;
}

const CARD_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 190;

/** The virtualised cards. It reads the next page as the end comes near. */
export function PlanGrid({ width, height, ...handlers }: PlanGridProps): ReactElement {
  const dispatch = useStoreDispatch();
  const summaries = useStoreSelector(state => state.plans.library.summaries);
  const paddingBottom = useTabBarInset() + sizes.screenMargin;
  const rowWidth = width - 2 * sizes.screenMargin + CARD_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(rowWidth / MIN_COLUMN_WIDTH));
  const columnWidth = rowWidth / columnCount;
  return (
    <FlatList
      // FlatList does not support a change of `numColumns`.
      key={columnCount}
      data={summaries}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <PlanCard summary={item} width={columnWidth - CARD_GAP} {...handlers} />
      )}
      initialNumToRender={Math.max(1, Math.round(height / columnWidth))}
      windowSize={5}
      onEndReached={() => summaries.length > 0 && dispatch(loadPlanPage())}
      onEndReachedThreshold={2}
      ListFooterComponent={LibraryStatus}
      ListFooterComponentStyle={styles.status}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4 },
  row: { gap: CARD_GAP, paddingHorizontal: sizes.screenMargin, paddingBottom: CARD_GAP },
  status: { flexGrow: 1 },
});
