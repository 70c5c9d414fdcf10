import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { LINE_HALO } from '../../config/markStyles';
import { colours } from '../../config/theme';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';

interface HaloPathProps {
  /** In path units. */
  path: string;
  /** `width` and `dashes` are in points. */
  width: number;
  dashes?: readonly number[];
  colour?: string;
  opacity?: number;
  testID?: string;
}

/** A line with a dark halo, which stays legible on any skin. */
export function HaloPath({
  path,
  width,
  dashes,
  colour = colours.line,
  opacity = 1,
  testID,
}: HaloPathProps): ReactElement {
  return (
    <G
      testID={testID}
      transform={PATH_UNIT_TRANSFORM}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dashes?.map(length => length * UNITS_PER_POINT)}
    >
      <Path
        d={path}
        stroke={colours.halo}
        strokeOpacity={opacity * LINE_HALO.opacity}
        strokeWidth={(width + LINE_HALO.width) * UNITS_PER_POINT}
      />
      <Path
        d={path}
        stroke={colour}
        strokeOpacity={opacity}
        strokeWidth={width * UNITS_PER_POINT}
      />
    </G>
  );
}
