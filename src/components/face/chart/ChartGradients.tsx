import type { ReactElement } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import type { ChartPalette } from '../../../config/chartPalette';
import { SPOT_PAINTS } from '../../../domain/geometry/faceChart/chartTypes';
import { SpotGradient } from '../SpotGradient';

interface ChartGradientsProps {
  /** Each gradient's ID is this prefix followed by the name of its paint. */
  idPrefix: string;
  palette: ChartPalette;
}

export function ChartGradients({ idPrefix, palette }: ChartGradientsProps): ReactElement {
  return (
    <Defs>
      {SPOT_PAINTS.map(paint => (
        <SpotGradient key={paint} id={idPrefix + paint} colour={palette.colours[paint]} />
      ))}
      {Object.entries(palette.gradients).map(([paint, { direction, stops }]) => {
        const stopElements = stops.map(([offset, colour, opacity = 1]) => (
          <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
        ));
        const endX = direction === 'right' ? 1 : 0;
        return direction === 'outward' ? (
          <RadialGradient key={paint} id={idPrefix + paint}>
            {stopElements}
          </RadialGradient>
        ) : (
          <LinearGradient key={paint} id={idPrefix + paint} x1={0} y1={0} x2={endX} y2={1 - endX}>
            {stopElements}
          </LinearGradient>
        );
      })}
    </Defs>
  );
}
