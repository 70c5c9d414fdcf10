import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { computeChartTransform } from '../../domain/geometry/faceChart/chartSpace';
import type { Headwear } from '../../domain/geometry/faceChart/chartTypes';
import { getFaceChart } from '../../domain/geometry/faceChart/faceChart';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { SkinTone } from '../../domain/settings/skinTone';
import { ChartArtwork } from './chart/ChartArtwork';

interface FaceChartLayerProps {
  /** Projected from `createFrontalFrame`, so that `matrix` is affine. */
  mesh: ProjectedMesh;
  skinTone: SkinTone;
  headwear: Headwear;
  /** Items shown in Effect view; a matte item removes the shine spots that it covers. */
  appliedGuidance?: readonly Guidance[];
}

/** The illustrated face of any mesh. */
export function FaceChartLayer({
  mesh,
  headwear,
  ...artworkProps
}: FaceChartLayerProps): ReactElement {
  return (
    <G testID="face-chart" transform={computeChartTransform(mesh.matrix)}>
      <ChartArtwork chart={getFaceChart(mesh.vertices, headwear)} {...artworkProps} />
    </G>
  );
}
