import { ADJACENT_QUADS, LOOPS, VERTEX_COUNT } from '../mesh/topology';
import { getVertexPoint, type ProjectedMesh } from './projectedMesh';
import { isPointInPolygon, measurePointDistance, type Point } from './shapes';

/** A vertex on the silhouette can be picked from this many points outside the face. */
const EDGE_TOLERANCE = 4;

/** Returns null only when no vertex is visible. */
function findNearestVisibleVertex(mesh: ProjectedMesh, { x, y }: Point): number | null {
  const { points, visibility } = mesh;
  let nearestId: number | null = null;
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
  return nearestId;
}

function isOnFace(mesh: ProjectedMesh, point: Point, nearestId: number): boolean {
  const enclosesPoint = (vertexIds: readonly number[]): boolean =>
    isPointInPolygon(
      point,
      vertexIds.map(vertexId => getVertexPoint(mesh, vertexId)),
    );
  // The silhouette can bulge past the outer loop, and the quads leave the eyes and mouth open.
  return (
    measurePointDistance(point, getVertexPoint(mesh, nearestId)) <= EDGE_TOLERANCE ||
    ADJACENT_QUADS[nearestId].some(enclosesPoint) ||
    enclosesPoint(LOOPS.outer)
  );
}

/** Returns the visible vertex nearest to `point`, or null when `point` is off the face. */
export function findNearestVertex(mesh: ProjectedMesh, point: Point): number | null {
  const nearestId = findNearestVisibleVertex(mesh, point);
  return nearestId !== null && isOnFace(mesh, point, nearestId) ? nearestId : null;
}

/**
 * Returns, in order, the vertices that `findNearestVertex` gives between `start` and `end`. It
 * walks their Voronoi cells instead of sampling, so a segment of any length skips none.
 */
export function findVerticesAlongSegment(mesh: ProjectedMesh, start: Point, end: Point): number[] {
  const { points, visibility } = mesh;
  const { x: startX, y: startY } = start;
  const deltaX = end.x - startX;
  const deltaY = end.y - startY;
  const vertexIds: number[] = [];
  let entryProgress = 0;
  let currentId = findNearestVisibleVertex(mesh, start);
  while (currentId !== null) {
    const currentX = points[currentId * 2] - startX;
    const currentY = points[currentId * 2 + 1] - startY;
    const currentSquaredDistance = currentX * currentX + currentY * currentY;
    let nextId: number | null = null;
    let exitProgress = 1;
    for (let vertexId = 0, count = VERTEX_COUNT; vertexId < count; vertexId++) {
      const x = points[vertexId * 2] - startX;
      const y = points[vertexId * 2 + 1] - startY;
      const dotProduct = (x - currentX) * deltaX + (y - currentY) * deltaY;
      if (dotProduct > 0 && visibility[vertexId] === 1) {
        const bisectorProgress = (x * x + y * y - currentSquaredDistance) / (2 * dotProduct);
        if (bisectorProgress < exitProgress) {
          nextId = vertexId;
          exitProgress = bisectorProgress;
        }
      }
    }
    for (const progress of [entryProgress, (entryProgress + exitProgress) / 2, exitProgress]) {
      const point = { x: startX + deltaX * progress, y: startY + deltaY * progress };
      if (isOnFace(mesh, point, currentId)) {
        vertexIds.push(currentId);
        break;
      }
    }
    currentId = nextId;
    entryProgress = exitProgress;
  }
  return vertexIds;
}
