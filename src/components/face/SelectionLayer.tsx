import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';

interface SelectionLayerProps {
  mesh: ProjectedMesh;
  vertexIds: readonly number[];
}

export function SelectionLayer(_props: SelectionLayerProps): ReactElement | null {
  return null;
}
