import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelledSlider } from '../../components/LabelledSlider';
import { RowGroup } from '../../components/RowGroup';
import { SkinTonePicker } from '../../components/SkinTonePicker';
import { MAX_ID_SIZE, MIN_ID_SIZE, MIN_OPACITY } from '../../domain/settings/settings';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsThunks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { SwitchRow } from './SwitchRow';

export function FaceViewSettings(): ReactElement {
  const dispatch = useStoreDispatch();
  const { idSize, defaultOpacity, mirror } = useStoreSelector(selectSettings);
  const opacityPercent = Math.round(defaultOpacity * 100);
  return (
    <RowGroup
      title="Face view"
      footnote="Skin tone sets the shade advice and the illustrated face. It is never read from the camera."
    >
      <View style={styles.sliderRow}>
        <LabelledSlider
          isStacked
          label="Vertex ID size"
          valueText={`${idSize} pt`}
          value={idSize}
          minimum={MIN_ID_SIZE}
          maximum={MAX_ID_SIZE}
          onChange={value => dispatch(updateSettings({ idSize: value }))}
        />
      </View>
      <View style={styles.sliderRow}>
        <LabelledSlider
          isStacked
          label="Default overlay opacity"
          valueText={`${opacityPercent}%`}
          value={opacityPercent}
          minimum={MIN_OPACITY * 100}
          maximum={100}
          step={5}
          onChange={percent => dispatch(updateSettings({ defaultOpacity: percent / 100 }))}
        />
      </View>
      <View style={styles.row}>
        <SwitchRow
          label="Mirror view"
          value={mirror}
          onChange={value => dispatch(updateSettings({ mirror: value }))}
        />
      </View>
      <View style={styles.row}>
        <SkinTonePicker isProminent />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  sliderRow: { paddingTop: 16, paddingBottom: 4 },
});
