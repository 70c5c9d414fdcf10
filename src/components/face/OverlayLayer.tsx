import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';

interface OverlayLayerProps {
  mesh: ProjectedMesh;
  /** An unknown ID draws nothing. */
  overlayId: string;
  opacity: number;
}

export function OverlayLayer(_props: OverlayLayerProps): ReactElement | null {
  return null;
}
