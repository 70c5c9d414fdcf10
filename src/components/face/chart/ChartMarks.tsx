import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { ChartPalette } from '../../../config/chartPalette';
import type { ChartGroup } from '../../../domain/geometry/faceChart/chartTypes';
import { ClippedGroup } from '../ClippedGroup';

interface ChartMarksProps extends ChartGroup {
  /** The `idPrefix` of the chart's `ChartGradients`. */
  idPrefix: string;
  palette: ChartPalette;
}

export function ChartMarks({ clipPath, marks, idPrefix, palette }: ChartMarksProps): ReactElement {
  const flatColours: Partial<Record<string, string>> = palette.colours;
  const elements = marks.map((mark, index) => {
    const { paint, opacity } = mark;
    const gradient = `url(#${idPrefix}${paint})`;
    if ('transform' in mark) {
      return (
        <Circle
          key={index}
          r={1}
          transform={mark.transform}
          fill={gradient}
          fillOpacity={opacity}
        />
      );
    }
    const svgPaint = flatColours[paint] ?? gradient;
    const paintProps = mark.strokeWidth
      ? { fill: 'none', stroke: svgPaint, strokeOpacity: opacity, strokeWidth: mark.strokeWidth }
      : { fill: svgPaint, fillOpacity: opacity };
    return <Path key={index} d={mark.path} {...paintProps} />;
  });
  return clipPath ? <ClippedGroup path={clipPath}>{elements}</ClippedGroup> : <>{elements}</>;
}
