import type { ReactElement } from 'react';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Segment } from '../../domain/measurement/ratios';

interface SegmentLayerProps {
  mesh: ProjectedMesh;
  /** The first is drawn solid and the second dashed. */
  segments: readonly Segment[];
}

export function SegmentLayer(_props: SegmentLayerProps): ReactElement | null {
  return null;
}
