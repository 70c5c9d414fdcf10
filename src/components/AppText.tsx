import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colours, typography } from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
}

export function AppText({
  variant = 'body',
  colour = colours.text,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return <Text style={[typography[variant], { color: colour }, style]} {...textProps} />;
}
