import { LOOPS, QUADS, VERTEX_COUNT } from '../mesh/topology';
import { getVertexPoint, type ProjectedMesh } from './projectedMesh';
import { isPointInPolygon, type Point } from './shapes';

/** A vertex on the silhouette can be picked from this many points outside the face. */
const EDGE_TOLERANCE = 4;

/** Returns the visible vertex nearest to `point`, or null when `point` is off the face. */
export function findNearestVertex(mesh: ProjectedMesh, point: Point): number | null {
  const { points, visibility } = mesh;
  const { x, y } = point;
  let nearestId = -1;
  let nearestSquaredDistance = Infinity;
  for (let vertexId = 0, count = VERTEX_COUNT; vertexId < count; vertexId++) {
    const deltaX = points[vertexId * 2] - x;
    const deltaY = points[vertexId * 2 + 1] - y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance < nearestSquaredDistance && visibility[vertexId] === 1) {
      nearestId = vertexId;
      nearestSquaredDistance = squaredDistance;
    }
  }
  const enclosesPoint = (vertexIds: readonly number[]): boolean =>
    isPointInPolygon(
      point,
      vertexIds.map(vertexId => getVertexPoint(mesh, vertexId)),
    );
  // The silhouette can bulge past the outer loop, at the jaw and when the head turns.
  const isOnFace =
    nearestSquaredDistance <= EDGE_TOLERANCE ** 2 ||
    enclosesPoint(LOOPS.outer) ||
    QUADS.some(quad => quad.includes(nearestId) && enclosesPoint(quad));
  return nearestId >= 0 && isOnFace ? nearestId : null;
}
