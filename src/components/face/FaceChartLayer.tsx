import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { SkinTone } from '../../domain/settings/skinTone';

interface FaceChartLayerProps {
  /** Projected from `createFrontalFrame`, so that `matrix` is affine. */
  mesh: ProjectedMesh;
  skinTone: SkinTone;
  headwear: 'hair' | 'headband';
  /** Items shown in Effect view; a matte item removes the shine spots that it covers. */
  appliedGuidance?: readonly Guidance[];
}

export function FaceChartLayer(_props: FaceChartLayerProps): ReactElement | null {
  return null;
}
