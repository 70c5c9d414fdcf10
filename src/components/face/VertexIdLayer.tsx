import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';

interface VertexIdLayerProps {
  mesh: ProjectedMesh;
  fontSize: number;
  /** These are always labelled. */
  selectedVertexIds: readonly number[];
  /** False labels only `selectedVertexIds`. */
  showAll: boolean;
}

export function VertexIdLayer(_props: VertexIdLayerProps): ReactElement | null {
  return null;
}
