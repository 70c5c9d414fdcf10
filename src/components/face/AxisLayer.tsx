import { memo, useMemo, type ReactElement } from 'react';
import { computeAxisShapes } from '../../domain/geometry/overlay/overlayShapes';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { GuideShapes } from './GuideShapes';

interface AxisLayerProps {
  mesh: ProjectedMesh;
}

export const AxisLayer = memo(({ mesh }: AxisLayerProps): ReactElement => {
  const shapes = useMemo(() => computeAxisShapes(mesh.vertices), [mesh.vertices]);
  return <GuideShapes testID="axis" mesh={mesh} shapes={shapes} />;
});
