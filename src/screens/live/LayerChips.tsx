import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectReviewContent } from '../../store/reviewSelectors';
import { openSheet } from '../../store/slices/liveSlice';
import { updateDisplay } from '../../store/slices/reviewSlice';

const LAYER_TOGGLES = [
  { field: 'showPatches', label: 'Patches' },
  { field: 'showArrows', label: 'Arrows' },
  { field: 'showIds', label: 'IDs' },
  { field: 'showAxis', label: 'Axis' },
] as const;

/** Live View's toggles. They show what is drawn, so all are off after "Undo all". */
export function LayerChips(): ReactElement {
  const dispatch = useStoreDispatch();
  const { overlayId, showIds, viewState } = useStoreSelector(state =>
    selectReviewContent(state, 'live'),
  );
  const { showPatches, showArrows, showAxis } = viewState;
  const layers = { showPatches, showArrows, showIds, showAxis, overlayId };
  return (
    <View style={styles.row}>
      {LAYER_TOGGLES.map(({ field, label }) => (
        <Chip
          key={field}
          label={label}
          background="floating"
          isSelected={layers[field]}
          onPress={() =>
            dispatch(
              updateDisplay({ scope: 'live', ...layers, [field]: !layers[field], isUndone: false }),
            )
          }
          style={styles.chip}
        />
      ))}
      <Chip
        role="button"
        label="Overlay"
        background="floating"
        isSelected={overlayId !== null}
        onPress={() => dispatch(openSheet('overlay'))}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
