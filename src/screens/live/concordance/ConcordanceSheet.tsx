import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { SheetScrollView } from '../../../components/sheet/SheetScrollView';
import { RATIO_DEFS } from '../../../domain/measurement/ratios';
import type { TrackedFrame } from '../../../domain/mesh/meshFrame';
import type { Observable } from '../../../domain/observable';
import { useObservableSelector } from '../../../hooks/useObservable';
import { useStoreSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { ConcordanceReadout, type ReadoutMode } from './ConcordanceReadout';
import { RatioChecklist } from './RatioChecklist';

interface ConcordanceSheetProps {
  /** The face in view, frozen or live; null without a face. */
  frames: Observable<TrackedFrame | null>;
  onClose: () => void;
}

const MODE_OPTIONS = [
  { value: 'ratios', label: 'Ratios' },
  { value: 'symmetry', label: 'Symmetry' },
] as const;

export function ConcordanceSheet({ frames, onClose }: ConcordanceSheetProps): ReactElement {
  const { selectedRatioIds } = useStoreSelector(selectSettings);
  const hasFace = useObservableSelector(frames, trackedFrame => trackedFrame !== null);
  const [mode, setMode] = useState<ReadoutMode>('ratios');
  const [isChoosing, setChoosing] = useState(false);
  // Stored IDs that the table does not list are ignored.
  const ratioDefs = RATIO_DEFS.filter(({ id }) => selectedRatioIds.includes(id));

  if (isChoosing) {
    const closeChecklist = (): void => setChoosing(false);
    return (
      <Sheet
        label="Concordance"
        onClose={closeChecklist}
        header={
          <SheetHeader
            title="Choose ratios"
            subtitle={`${ratioDefs.length} of ${RATIO_DEFS.length} chosen`}
          >
            <Button label="Done" onPress={closeChecklist} />
          </SheetHeader>
        }
      >
        <RatioChecklist checkedDefs={ratioDefs} />
      </Sheet>
    );
  }
  return (
    <Sheet
      label="Concordance"
      onClose={onClose}
      header={
        <SheetHeader
          title="Concordance"
          subtitle={hasFace ? undefined : 'Face the camera to measure'}
          onClose={onClose}
        />
      }
    >
      <SheetScrollView>
        <View style={styles.controls}>
          <SegmentedControl
            label="Measurement"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
          {mode === 'ratios' && (
            <Button
              label="Choose"
              accessibilityLabel="Choose ratios"
              icon={faListCheck}
              onPress={() => setChoosing(true)}
            />
          )}
        </View>
        <ConcordanceReadout frames={frames} mode={mode} ratioDefs={ratioDefs} />
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
