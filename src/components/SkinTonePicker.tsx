import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, skinColours } from '../config/theme';
import { getSkinToneName } from '../domain/guidance/phrases';
import { SKIN_TONES } from '../domain/settings/skinTone';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { updateSettings } from '../store/settingsThunks';
import { selectSettings } from '../store/slices/settingsSlice';
import { AppText } from './AppText';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

interface SkinTonePickerProps {
  /** Styles the label like the title of a setting. */
  isProminent?: boolean;
}

/** Shows and changes `Settings.skinTone`. */
export function SkinTonePicker({ isProminent }: SkinTonePickerProps): ReactElement {
  const dispatch = useStoreDispatch();
  const selectedTone = useStoreSelector(state => selectSettings(state).skinTone);
  return (
    <View style={styles.row}>
      <AppText
        variant={isProminent ? 'subheading' : 'body'}
        colour={isProminent ? colours.text : colours.textSecondary}
      >
        Skin tone
      </AppText>
      <View role="radiogroup" aria-label="Skin tone" style={styles.swatches}>
        {SKIN_TONES.map(skinTone => (
          <Touchable
            key={skinTone}
            role="radio"
            aria-label={getSkinToneName(skinTone)}
            aria-checked={skinTone === selectedTone}
            onPress={() => dispatch(updateSettings({ skinTone }))}
          >
            <Swatch colour={skinColours[skinTone]} isSelected={skinTone === selectedTone} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  swatches: { flexDirection: 'row' },
});
