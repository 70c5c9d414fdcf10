import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SheetScrollView } from '../../../components/sheet/SheetScrollView';
import { Touchable } from '../../../components/Touchable';
import { colours } from '../../../config/theme';
import type { RatioDef } from '../../../domain/guidance/guidanceSchema';
import { RATIO_DEFS, RATIO_TARGETS } from '../../../domain/measurement/ratios';
import { useStoreDispatch } from '../../../store/hooks';
import { updateSettings } from '../../../store/settingsThunks';

interface RatioChecklistProps {
  checkedDefs: readonly RatioDef[];
}

/** Sets `Settings.selectedRatioIds`. */
export function RatioChecklist({ checkedDefs }: RatioChecklistProps): ReactElement {
  const dispatch = useStoreDispatch();
  const toggleRatio = (toggledDef: RatioDef): void => {
    const selectedRatioIds = RATIO_DEFS.filter(
      ratioDef => checkedDefs.includes(ratioDef) !== (ratioDef === toggledDef),
    ).map(({ id }) => id);
    dispatch(updateSettings({ selectedRatioIds }));
  };
  return (
    <SheetScrollView>
      <View role="group" aria-label="Ratios to measure">
        {RATIO_DEFS.map(ratioDef => {
          const isChecked = checkedDefs.includes(ratioDef);
          return (
            <Touchable
              key={ratioDef.id}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleRatio(ratioDef)}
              style={styles.row}
            >
              <View style={[styles.box, isChecked && styles.checkedBox]}>
                {isChecked && <Icon icon={faCheck} size={15} colour={colours.textInverse} />}
              </View>
              <AppText style={styles.label}>{ratioDef.label}</AppText>
              <AppText colour={colours.textSecondary}>
                {RATIO_TARGETS[ratioDef.target].symbol}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: 8,
    borderColor: colours.textSecondary,
  },
  checkedBox: { borderColor: colours.selected, backgroundColor: colours.selected },
  label: { flex: 1 },
});
