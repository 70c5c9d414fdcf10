import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colours } from '../../config/theme';

const WIDTH = 360;
const HEIGHT = 240;
const VISOR_PATH =
  'M180 14C286 14 338 28 338 120C338 190 312 226 266 226C224 226 214 202 180 202' +
  'C146 202 136 226 94 226C48 226 22 190 22 120C22 28 74 14 180 14Z';
const GLINT_PATH = 'M42 104C44 66 58 46 92 38';

export const VISOR_ASPECT_RATIO = WIDTH / HEIGHT;

/** Fills its parent with a headset seen from the front. */
export const VisorArtwork = memo((): ReactElement => {
  const glassId = useId();
  const rimId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={glassId}>
          <Stop offset={0} stopColor={colours.stageCentre} />
          <Stop offset={1} stopColor={colours.stageEdge} />
        </RadialGradient>
        <LinearGradient id={rimId}>
          <Stop offset={0} stopColor={colours.accent} />
          <Stop offset={1} stopColor={colours.accentEnd} />
        </LinearGradient>
      </Defs>
      <Rect y={84} width={WIDTH} height={68} rx={14} fill={colours.control} />
      <Path d={VISOR_PATH} stroke={colours.raised} strokeWidth={18} />
      <Path d={VISOR_PATH} fill={`url(#${glassId})`} stroke={`url(#${rimId})`} strokeWidth={2.5} />
      <Path
        d={GLINT_PATH}
        fill="none"
        stroke={colours.track}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
});
