import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colours } from '../../../config/theme';
import { readRatio } from '../../../domain/concordance/readings';
import type { RatioDef } from '../../../domain/guidance/guidanceSchema';
import { getRatioSegments } from '../../../domain/measurement/ratios';
import { useMeasuredSegments } from '../../../hooks/useMeasuredSegments';
import { RatioRow } from './RatioRow';

interface RatioListProps {
  ratioDefs: readonly RatioDef[];
  /** Null without a face. */
  vertices: Float32Array | null;
}

/** The chosen ratios. The selected row, at first the top one, draws its segments on the face. */
export function RatioList({ ratioDefs, vertices }: RatioListProps): ReactElement {
  const [selectedDef, setSelectedDef] = useState<RatioDef | undefined>(ratioDefs[0]);
  useMeasuredSegments(
    'live',
    useMemo(() => (selectedDef ? getRatioSegments(selectedDef) : []), [selectedDef]),
  );

  if (ratioDefs.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText variant="subheading" style={styles.centred}>
          No ratios chosen
        </AppText>
        <AppText colour={colours.textSecondary} style={styles.centred}>
          Tap Choose to pick the ones to measure.
        </AppText>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Ratio drawn on the face">
      {ratioDefs.map(ratioDef => (
        <RatioRow
          key={ratioDef.id}
          ratioDef={ratioDef}
          {...readRatio(vertices, ratioDef)}
          isSelected={ratioDef === selectedDef}
          onSelect={setSelectedDef}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingVertical: 16 },
  centred: { textAlign: 'center' },
});
