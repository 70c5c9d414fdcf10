import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colours } from '../config/theme';

export type { IconDefinition };

interface IconProps {
  /** Import each icon from its own module; Metro does not tree-shake the package index. */
  icon: IconDefinition;
  size?: number;
  colour?: string;
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({ icon, size = 18, colour = colours.text }: IconProps): ReactElement {
  const [width, height, , , path] = icon.icon;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 -32 ${width} ${height + 64}`}>
        <Path d={String(path)} fill={colour} />
      </Svg>
    </View>
  );
}
