import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { colours } from '../../config/theme';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { buildWireframePath } from '../../domain/geometry/wireframePath';

interface WireframeLayerProps {
  mesh: ProjectedMesh;
  /** True while something else on the face matters more. */
  isFaded?: boolean;
}

export const WireframeLayer = memo(({ mesh, isFaded }: WireframeLayerProps): ReactElement => (
  <Path
    testID="wireframe"
    d={buildWireframePath(mesh.points, mesh.visibility)}
    transform={PATH_UNIT_TRANSFORM}
    fill="none"
    stroke={colours.line}
    strokeOpacity={isFaded ? 0.12 : 0.5}
    strokeWidth={0.5 * UNITS_PER_POINT}
    strokeLinejoin="bevel"
  />
));
