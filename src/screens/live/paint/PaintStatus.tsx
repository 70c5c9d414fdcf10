import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LiveRegion } from '../../../components/LiveRegion';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { COMPACT_FONT_SCALE, sizes } from '../../../config/theme';
import type { Guidance } from '../../../domain/guidance/guidanceSchema';
import { PAINT_OPTIONS, type PaintOption } from '../../../domain/guidance/manualGuidance';
import { getEffectName, getProductName, getRegionName } from '../../../domain/guidance/phrases';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { repaintLastItem } from '../../../store/paintThunks';
import { selectHasSelection, selectPaintedItemId } from '../../../store/slices/paintSlice';

interface OptionSwitchProps {
  item: Guidance;
  /** The options of the item's colour. */
  options: PaintOption[];
}

function OptionSwitch({ item, options }: OptionSwitchProps): ReactElement {
  const dispatch = useStoreDispatch();
  const hasOneEffect = options.every(option => option.effect === item.effect);
  const getLabel = (option: PaintOption): string =>
    hasOneEffect ? getProductName(option.productCategory) : getEffectName(option.effect);
  const labels = options.map(getLabel);
  return (
    <SegmentedControl
      label={hasOneEffect ? 'Product of the new item' : 'Effect of the new item'}
      options={labels.map(label => ({ value: label, label }))}
      value={getLabel(item)}
      onChange={label => dispatch(repaintLastItem(options[labels.indexOf(label)]))}
    />
  );
}

/** The next step, or the item just made and its alternatives. */
export function PaintStatus(): ReactElement {
  const hasSelection = useStoreSelector(selectHasSelection);
  const item = useStoreSelector(state =>
    state.draft.manualItems.find(({ id }) => id === selectPaintedItemId(state)),
  );
  const options = PAINT_OPTIONS.filter(option => option.colour === item?.colour);
  const hint = hasSelection
    ? 'Choose a colour for the selection'
    : 'Tap or drag on the face to select';
  const message = item
    ? `Added: ${getRegionName(item.region)} · ${getEffectName(item.effect)}`
    : hint;
  return (
    <View style={styles.row}>
      {item && options.length > 1 ? (
        <OptionSwitch item={item} options={options} />
      ) : (
        <LiveRegion announcement={message}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </AppText>
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A change of the sheet's height would move the face under the finger.
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  message: { textAlign: 'center' },
});
