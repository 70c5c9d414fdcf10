import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { OverlayLayer } from '../../../components/face/OverlayLayer';
import { FaceIllustration } from '../../../components/stage/FaceIllustration';
import { colours } from '../../../config/theme';
import type { Framing } from '../../../domain/geometry/frontalFrame';
import { formatPoint, PATH_UNIT_TRANSFORM } from '../../../domain/geometry/pathUnits';
import type { ProjectedMesh } from '../../../domain/geometry/projectedMesh';
import { LOOPS } from '../../../domain/mesh/topology';

interface OverlayPreviewProps {
  /** Null shows the bare face. */
  overlayId: string | null;
  size: number;
}

const PREVIEW_FRAMING: Framing = { width: 1.32, height: 1.32, offsetY: 0.02 };
const FEATURE_LOOPS = [LOOPS.eyeLeft, LOOPS.eyeRight, LOOPS.vermilion];

function formatLoop({ points }: ProjectedMesh, vertexIds: number[]): string {
  return `M${vertexIds.map(id => formatPoint(points[id * 2], points[id * 2 + 1])).join('')}Z`;
}

/** An overlay on a flat silhouette, which keeps thin lines legible at thumbnail size. */
export const OverlayPreview = memo(({ overlayId, size }: OverlayPreviewProps): ReactElement => (
  <FaceIllustration width={size} height={size} framing={PREVIEW_FRAMING}>
    {mesh => (
      <>
        <G transform={PATH_UNIT_TRANSFORM}>
          <Path d={formatLoop(mesh, LOOPS.outer)} fill={colours.stageCentre} />
          <Path
            d={FEATURE_LOOPS.map(loop => formatLoop(mesh, loop)).join('')}
            fill={colours.track}
          />
        </G>
        {overlayId !== null && <OverlayLayer mesh={mesh} overlayId={overlayId} opacity={1} />}
      </>
    )}
  </FaceIllustration>
));
