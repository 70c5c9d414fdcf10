import { memo, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { colours } from '../../config/theme';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import { buildWireframePath, hideFineVertices } from '../../domain/geometry/wireframePath';

interface WireframeLayerProps {
  mesh: ProjectedMesh;
  /** True while something else on the face matters more. */
  isFaded?: boolean;
  /** Adds a dark edge, so that single vertices can be told apart on light skin. */
  hasHalo?: boolean;
}

export const WireframeLayer = memo(
  ({ mesh, isFaded, hasHalo }: WireframeLayerProps): ReactElement => {
    const pathProps: PathProps = {
      d: buildWireframePath(
        mesh.points,
        isFaded ? hideFineVertices(mesh.visibility) : mesh.visibility,
      ),
      transform: PATH_UNIT_TRANSFORM,
      fill: 'none',
      strokeLinejoin: 'bevel',
    };
    return (
      <>
        {hasHalo && (
          <Path
            {...pathProps}
            stroke={colours.halo}
            strokeOpacity={0.14}
            strokeWidth={2 * UNITS_PER_POINT}
          />
        )}
        <Path
          {...pathProps}
          testID="wireframe"
          stroke={colours.line}
          strokeOpacity={isFaded ? 0.14 : 0.55}
          strokeWidth={(hasHalo ? 0.9 : 0.5) * UNITS_PER_POINT}
        />
      </>
    );
  },
);
