import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../config/theme';
import { useDoubleTapGuard } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44 pt target with pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={useDoubleTapGuard()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
