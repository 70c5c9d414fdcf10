import { memo, type ReactElement } from 'react';
import { formatCircle, formatPoint } from '../../domain/geometry/pathUnits';
import { getVertexPoint, type ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Segment } from '../../domain/measurement/ratios';
import { HaloPath } from './HaloPath';

interface SegmentLayerProps {
  mesh: ProjectedMesh;
  /** The first is drawn solid and the second dashed. */
  segments: readonly Segment[];
}

const LINE_WIDTH = 2;
const DASHES = [4, 6];
const DOT_RADIUS = 3.5;

/** The measured lines of a ratio or a mirrored pair, with a dot at each end. */
export const SegmentLayer = memo(({ mesh, segments }: SegmentLayerProps): ReactElement => {
  const endPoints = segments.map(segment => segment.map(id => getVertexPoint(mesh, id)));
  // A ring whose stroke is as wide as its diameter is a disc, and keeps the halo.
  const dots = endPoints.flat().map(({ x, y }) => formatCircle(x, y, DOT_RADIUS / 2));
  return (
    <>
      {endPoints.map(([start, end], index) => (
        <HaloPath
          key={index}
          testID="segment"
          path={`M${formatPoint(start.x, start.y)}${formatPoint(end.x, end.y)}`}
          width={LINE_WIDTH}
          dashes={index > 0 ? DASHES : undefined}
        />
      ))}
      <HaloPath path={dots.join('')} width={DOT_RADIUS} />
    </>
  );
});
