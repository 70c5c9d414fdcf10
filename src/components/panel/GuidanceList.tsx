import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { colours, durationsMs } from '../../config/theme';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import { getEffectName } from '../../domain/guidance/phrases';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { ReviewScope } from '../../store/slices/reviewSlice';
import { AppText } from '../AppText';
import { useSheetHost } from '../sheet/SheetHost';
import { SheetScrollView } from '../sheet/SheetScrollView';
import { ColourLegend } from './ColourLegend';
import { GuidanceRow } from './GuidanceRow';

interface GuidanceListProps {
  scope: ReviewScope;
  guidance: Guidance[];
  selectedId: string | undefined;
  /** Shown between the rows and the legend. */
  children: ReactNode;
}

/** The rows that show on a phone; mounting the rest would make the sheet's slide stutter. */
const INITIAL_ROW_COUNT = 3;

/** The panel's rows and legend. It scrolls to the selected row. */
export function GuidanceList({
  scope,
  guidance,
  selectedId,
  children,
}: GuidanceListProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const hasSheetSettled = useAfterPaint(isMotionReduced ? 0 : durationsMs.long);
  const { isSidePanel } = useSheetHost();
  const isComplete =
    hasSheetSettled ||
    isSidePanel ||
    selectedId !== undefined ||
    guidance.length <= INITIAL_ROW_COUNT;
  const scrollView = useRef<ScrollView>(null);
  const rowContainer = useRef<View>(null);
  const selectedRow = useRef<View>(null);

  useEffect(() => {
    if (rowContainer.current) {
      selectedRow.current?.measureLayout(rowContainer.current, (_x, y) =>
        scrollView.current?.scrollTo({ y, animated: !isMotionReduced }),
      );
    }
  }, [selectedId, isMotionReduced]);

  const firstNaturalItem = guidance.find(item => item.colour === 'mint');
  return (
    <SheetScrollView ref={scrollView}>
      <View ref={rowContainer} collapsable={false} style={styles.rows}>
        {guidance.slice(0, isComplete ? undefined : INITIAL_ROW_COUNT).map((item, index) => (
          <View
            key={item.id}
            ref={item.id === selectedId ? selectedRow : undefined}
            collapsable={false}
          >
            {item === firstNaturalItem && (
              <AppText
                role="heading"
                variant="label"
                colour={colours.textSecondary}
                style={styles.sectionTitle}
              >
                {getEffectName(item.effect)}
              </AppText>
            )}
            <GuidanceRow
              scope={scope}
              item={item}
              stepNumber={index + 1}
              isSelected={item.id === selectedId}
            />
          </View>
        ))}
      </View>
      {isComplete && children}
      {isComplete && <ColourLegend />}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  sectionTitle: { paddingHorizontal: 4, paddingVertical: 8 },
});
