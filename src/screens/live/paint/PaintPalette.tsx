import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useSheetHost } from '../../../components/sheet/SheetHost';
import { Swatch } from '../../../components/Swatch';
import { Touchable } from '../../../components/Touchable';
import { COMPACT_FONT_SCALE, legendColours } from '../../../config/theme';
import { PAINT_OPTIONS } from '../../../domain/guidance/manualGuidance';
import { LEGEND } from '../../../domain/guidance/phrases';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { paintSelection } from '../../../store/paintThunks';
import { selectHasSelection } from '../../../store/slices/paintSlice';

/** The seven legend colours. Each turns the selection, which is cyan until then, into an item. */
export function PaintPalette(): ReactElement {
  const dispatch = useStoreDispatch();
  const hasSelection = useStoreSelector(selectHasSelection);
  const { isNarrow } = useSheetHost();
  return (
    <View
      role="group"
      aria-label="Colour of the selection"
      style={[styles.row, isNarrow && styles.narrowRow]}
    >
      {LEGEND.map(({ colour, name, shortLabel }) => (
        <Touchable
          key={colour}
          aria-label={`${name}: ${shortLabel}`}
          disabled={!hasSelection}
          onPress={() =>
            dispatch(paintSelection(PAINT_OPTIONS.find(option => option.colour === colour)!))
          }
          style={styles.swatch}
        >
          <Swatch colour={legendColours[colour]} isSelected={hasSelection && colour === 'cyan'} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.caption}
          >
            {shortLabel}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

// The margin and the font size let seven 44 pt targets share one row of a 320 pt screen.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  narrowRow: { marginHorizontal: -12 },
  swatch: { flexGrow: 1, alignItems: 'center' },
  caption: { fontSize: 11 },
});
