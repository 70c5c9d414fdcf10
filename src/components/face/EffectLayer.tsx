import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { SkinTone } from '../../domain/settings/skinTone';

interface EffectLayerProps {
  mesh: ProjectedMesh;
  guidance: readonly Guidance[];
  skinTone: SkinTone;
  /** What lies under the layer. */
  background: 'camera' | 'chart';
}

export function EffectLayer(_props: EffectLayerProps): ReactElement | null {
  return null;
}
