import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radii, sizes } from '../config/theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the screen's one main action; `floating` sits over a picture. */
  variant?: keyof typeof LABEL_COLOURS;
  /** Defaults to true for `primary`. */
  isLarge?: boolean;
  icon?: IconDefinition;
  disabled?: boolean;
  /** Replaces `label` as the accessible name; it should contain `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLOURS = {
  primary: colours.textInverse,
  secondary: colours.text,
  floating: colours.text,
  danger: colours.danger,
};

const ACCENT_STOPS = [
  { offset: 0, colour: colours.accent },
  { offset: 1, colour: colours.accentEnd },
];

export function Button({
  label,
  onPress,
  variant = 'secondary',
  isLarge = variant === 'primary',
  icon,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const labelColour = LABEL_COLOURS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill direction="right" stops={ACCENT_STOPS} />}
      {icon && <Icon icon={icon} size={isLarge ? 20 : 16} colour={labelColour} />}
      <AppText
        variant={variant === 'primary' ? 'button' : 'label'}
        colour={labelColour}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colours.control,
    overflow: 'hidden',
  },
  large: { minHeight: sizes.largeButton },
  floating: { backgroundColor: colours.floating },
  label: { flexShrink: 1, textAlign: 'center' },
});
