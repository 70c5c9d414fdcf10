import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectLiveLayers } from '../../store/reviewSelectors';
import { setLiveLayers } from '../../store/reviewThunks';
import { openSheet } from '../../store/slices/liveSlice';

const LAYER_TOGGLES = [
  { field: 'showPatches', label: 'Patches' },
  { field: 'showArrows', label: 'Arrows' },
  { field: 'showIds', label: 'IDs' },
  { field: 'showAxis', label: 'Axis' },
] as const;

/** Live View's toggles. */
export function LayerChips(): ReactElement {
  const dispatch = useStoreDispatch();
  const layers = useStoreSelector(selectLiveLayers);
  return (
    <View style={styles.row}>
      {LAYER_TOGGLES.map(({ field, label }) => (
        <Chip
          key={field}
          label={label}
          background="floating"
          isSelected={layers[field]}
          onPress={() => dispatch(setLiveLayers({ [field]: !layers[field] }))}
          style={styles.chip}
        />
      ))}
      <Chip
        role="button"
        label="Overlay"
        background="floating"
        isSelected={layers.overlayId !== null}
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
