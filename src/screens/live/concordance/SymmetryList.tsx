import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colours, radii } from '../../../config/theme';
import { readSymmetry } from '../../../domain/concordance/readings';
import type { Segment } from '../../../domain/measurement/ratios';
import { LANDMARKS } from '../../../domain/mesh/topology';
import { useMeasuredSegments } from '../../../hooks/useMeasuredSegments';

interface SymmetryListProps {
  /** Null without a face. */
  vertices: Float32Array | null;
}

const MIDLINE_SEGMENTS: Segment[] = [[LANDMARKS.meshTop, LANDMARKS.menton]];
/** At the default text size, in points. Where two cells do not fit, the grid has one column. */
const MIN_CELL_WIDTH = 160;
/** Keeps one cell within the narrowest phone. */
const MAX_CELL_SCALE = 1.75;

/** The difference within each mirrored pair. There is no total and no grade. */
export function SymmetryList({ vertices }: SymmetryListProps): ReactElement {
  useMeasuredSegments('live', MIDLINE_SEGMENTS);
  const minWidth = MIN_CELL_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_CELL_SCALE);
  return (
    <View role="list" aria-label="Difference between the two sides" style={styles.grid}>
      {readSymmetry(vertices).map(({ name, differenceText }) => (
        <View key={name} accessible role="listitem" style={[styles.cell, { minWidth }]}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText style={styles.digits}>{differenceText}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
  name: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
