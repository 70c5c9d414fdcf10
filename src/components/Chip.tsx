import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radii } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `button` chip opens something, and `isSelected` only changes its look. */
  role?: 'switch' | 'radio' | 'button';
  background?: 'control' | 'floating' | 'transparent';
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'switch',
  background = 'control',
  style,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: colours[isSelected ? 'selected' : background] },
        style,
      ]}
    >
      <AppText variant="label" colour={isSelected ? colours.textInverse : colours.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
});
