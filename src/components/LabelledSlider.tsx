import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '../config/theme';
import { AppText } from './AppText';

interface LabelledSliderProps {
  label: string;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  /** The value as users read it, such as "Radius 3" or "80%". */
  valueText: string;
  /** `value`, `minimum`, `maximum` and `step` are integers. */
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** Puts the label on a line of its own, above the slider. */
  isStacked?: boolean;
  onChange: (value: number) => void;
}

export function LabelledSlider({
  label,
  accessibilityLabel = label,
  valueText,
  value,
  minimum,
  maximum,
  step = 1,
  isStacked,
  onChange,
}: LabelledSliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant={isStacked ? 'subheading' : 'body'}
        colour={isStacked ? colours.text : colours.textSecondary}
        style={isStacked && styles.stackedLabel}
      >
        {label}
      </AppText>
      <Slider
        aria-label={accessibilityLabel}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onChange}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.track}
        thumbTintColor={colours.selected}
        style={styles.slider}
      />
      <AppText aria-hidden variant="label" style={[styles.value, isStacked && styles.stackedValue]}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  stackedLabel: { width: '100%' },
  stackedValue: { minWidth: 40 },
  slider: { flexGrow: 1, flexBasis: 96, height: sizes.touchTarget },
  value: { minWidth: 68, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
