import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes } from '../config/theme';

interface SwatchProps {
  colour: string;
  isSelected: boolean;
}

/** A colour disc of touch-target size, ringed in white while selected. */
export function Swatch({ colour, isSelected }: SwatchProps): ReactElement {
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.disc, { backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colours.transparent,
  },
  selectedRing: { borderColor: colours.selected },
  disc: { flex: 1, borderWidth: 1, borderRadius: radii.round, borderColor: colours.control },
});
