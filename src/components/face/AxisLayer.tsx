import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';

interface AxisLayerProps {
  mesh: ProjectedMesh;
}

export function AxisLayer(_props: AxisLayerProps): ReactElement | null {
  return null;
}
