import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colours } from '../../../config/theme';
import type { RatioDef } from '../../../domain/guidance/guidanceSchema';
import { NOTICES } from '../../../domain/guidance/phrases';
import type { TrackedFrame } from '../../../domain/mesh/meshFrame';
import type { Observable } from '../../../domain/observable';
import { RatioList } from './RatioList';
import { SymmetryList } from './SymmetryList';
import { useSampledVertices } from './useSampledVertices';

export type ReadoutMode = keyof typeof NOTES;

interface ConcordanceReadoutProps {
  frames: Observable<TrackedFrame | null>;
  mode: ReadoutMode;
  ratioDefs: readonly RatioDef[];
}

const NOTES = {
  ratios: NOTICES.phiGuide,
  symmetry:
    'Each figure compares the two sides’ distance from the midline. Every face differs from side to side.',
};

/** The only part of Concordance that renders on each sample. */
export function ConcordanceReadout({
  frames,
  mode,
  ratioDefs,
}: ConcordanceReadoutProps): ReactElement {
  const vertices = useSampledVertices(frames);
  return (
    <>
      {mode === 'ratios' ? (
        <RatioList ratioDefs={ratioDefs} vertices={vertices} />
      ) : (
        <SymmetryList vertices={vertices} />
      )}
      <AppText variant="caption" colour={colours.textSecondary} style={styles.note}>
        {NOTES[mode]}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 12 },
});
