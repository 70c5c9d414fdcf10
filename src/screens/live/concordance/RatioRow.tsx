import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colours, radii } from '../../../config/theme';
import type { RatioReading } from '../../../domain/concordance/readings';
import type { RatioDef } from '../../../domain/guidance/guidanceSchema';

interface RatioRowProps extends RatioReading {
  ratioDef: RatioDef;
  /** True for the row whose segments are drawn on the face. */
  isSelected: boolean;
  onSelect: (ratioDef: RatioDef) => void;
}

export const RatioRow = memo(
  ({
    ratioDef,
    valueText,
    targetText,
    deviationText,
    barFraction,
    isSelected,
    onSelect,
  }: RatioRowProps): ReactElement => (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${ratioDef.label}: measured ${valueText}, guide ${targetText}, deviation ${deviationText}`}
      onPress={() => onSelect(ratioDef)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.line}>
        <AppText variant="label" style={styles.label}>
          {ratioDef.label}
        </AppText>
        <AppText style={styles.digits}>{deviationText}</AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          colour={colours.textSecondary}
          style={[styles.reading, styles.digits]}
        >
          {valueText} · {targetText}
        </AppText>
        <View style={styles.track}>
          <View
            testID="deviation-bar"
            style={[
              styles.bar,
              {
                left: `${50 + Math.min(barFraction, 0) * 50}%`,
                width: `${Math.abs(barFraction) * 50}%`,
              },
            ]}
          />
          <View style={styles.targetMark} />
        </View>
      </View>
    </Touchable>
  ),
);

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 12, paddingVertical: 7, borderRadius: radii.card },
  selectedRow: { backgroundColor: colours.control },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  reading: { flexGrow: 1, flexShrink: 0, maxWidth: '80%' },
  digits: { fontVariant: ['tabular-nums'] },
  track: {
    flexBasis: '48%',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colours.control,
  },
  bar: { position: 'absolute', height: 3, backgroundColor: colours.text },
  targetMark: { width: 1, height: 11, backgroundColor: colours.textSecondary },
});
