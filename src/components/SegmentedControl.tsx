import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../config/theme';
import { Chip } from './Chip';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  background?: 'control' | 'floating';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'control',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colours[background] }]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          background="transparent"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: radii.sheet },
  segment: { flexGrow: 1 },
});
