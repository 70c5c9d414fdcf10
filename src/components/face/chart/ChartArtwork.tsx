import { memo, useId, type ReactElement } from 'react';
import { createChartPalette } from '../../../config/chartPalette';
import { getShineSpots, type FaceChart } from '../../../domain/geometry/faceChart/faceChart';
import type { Guidance } from '../../../domain/guidance/guidanceSchema';
import type { SkinTone } from '../../../domain/settings/skinTone';
import { ChartGradients } from './ChartGradients';
import { ChartMarks } from './ChartMarks';

interface ChartArtworkProps {
  chart: FaceChart;
  skinTone: SkinTone;
  appliedGuidance?: readonly Guidance[];
}

/** A chart in its own coordinates. Zoom and pan do not render it again. */
export const ChartArtwork = memo(
  ({ chart, skinTone, appliedGuidance = [] }: ChartArtworkProps): ReactElement => {
    const paintProps = { idPrefix: useId(), palette: createChartPalette(skinTone) };
    return (
      <>
        <ChartGradients {...paintProps} />
        {chart.groups.map((group, index) => (
          <ChartMarks key={index} {...group} {...paintProps} />
        ))}
        <ChartMarks marks={getShineSpots(chart, appliedGuidance)} {...paintProps} />
      </>
    );
  },
);
