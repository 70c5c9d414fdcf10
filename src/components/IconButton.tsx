import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, sizes } from '../config/theme';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits over a picture. */
  background?: 'control' | 'floating' | 'transparent';
  isLarge?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = 'control',
  isLarge,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, { backgroundColor: colours[background] }]}
    >
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  large: { width: sizes.largeButton, height: sizes.largeButton },
});
