import { memo, useMemo, type ReactElement } from 'react';
import { computeOverlayShapes } from '../../domain/geometry/overlay/overlayShapes';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { GuideShapes } from './GuideShapes';

interface OverlayLayerProps {
  mesh: ProjectedMesh;
  /** An unknown ID draws nothing. */
  overlayId: string;
  opacity: number;
}

export const OverlayLayer = memo(
  ({ mesh, overlayId, opacity }: OverlayLayerProps): ReactElement => {
    const { vertices } = mesh;
    const shapes = useMemo(() => computeOverlayShapes(vertices, overlayId), [vertices, overlayId]);
    return <GuideShapes testID="overlay" mesh={mesh} shapes={shapes} opacity={opacity} />;
  },
);
