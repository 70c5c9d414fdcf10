import { memoiseByReference } from '../memoiseByReference';
import { LANDMARKS, MIRROR_VERTEX_IDS, NEIGHBOUR_VERTEX_IDS, VERTEX_COUNT } from '../mesh/topology';
import { measureDistance } from '../mesh/meshFrame';
import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import type { OutlineRing } from './patchOutline';
import { UNITS_PER_POINT } from './pathUnits';
import type { ProjectedMesh } from './projectedMesh';

/** Averaging would shrink a shorter ring away from its vertices. */
const MIN_AVERAGED_EDGE_COUNT = 16;

const measureNoseTipDistance = (vertexId: number): number =>
  measureDistance(REFERENCE_VERTICES, vertexId, LANDMARKS.pronasale);

/** Returns the neighbour that lies nearest to the nose tip. */
const getInwardNeighbour = memoiseByReference((neighbourIds: readonly number[]): number =>
  neighbourIds.reduce((nearestId, vertexId) =>
    measureNoseTipDistance(vertexId) < measureNoseTipDistance(nearestId) ? vertexId : nearestId,
  ),
);

/** Returns the first visible vertex inward of `hiddenId`, or −1 when none is within two edges. */
function findVisibleInwardVertex(hiddenId: number, visibility: Uint8Array): number {
  const firstId = getInwardNeighbour(NEIGHBOUR_VERTEX_IDS[hiddenId]);
  const vertexId = visibility[firstId]
    ? firstId
    : getInwardNeighbour(NEIGHBOUR_VERTEX_IDS[firstId]);
  return visibility[vertexId] ? vertexId : -1;
}

/** Equal for a vertex and its mirror image, and lowest on the midline. */
function getSymmetricKey(vertexId: number): number {
  const mirrorId = MIRROR_VERTEX_IDS[vertexId];
  return mirrorId === vertexId ? 0 : 1 + Math.min(vertexId, mirrorId);
}

/**
 * Returns four vertex IDs for each control point of a ring: the inner ends of two edges, then their
 * outer ends. Averaging consecutive edges hides the steps of the mesh and halves the work. Pairs
 * are counted both ways from an edge chosen by `getSymmetricKey`, so mirrored rings stay mirrored.
 */
const getControlVertexIds = memoiseByReference(({ innerIds, outerIds }: OutlineRing): number[] => {
  const edgeCount = innerIds.length;
  if (edgeCount < MIN_AVERAGED_EDGE_COUNT) {
    return innerIds.flatMap((innerId, index) => [
      innerId,
      innerId,
      outerIds[index],
      outerIds[index],
    ]);
  }
  const keys = innerIds.map(
    (innerId, index) => getSymmetricKey(innerId) * VERTEX_COUNT + getSymmetricKey(outerIds[index]),
  );
  const anchorIndex = keys.indexOf(Math.min(...keys));
  const forwardPairs = [[0, 0]];
  const backwardPairs = [];
  let offset = 1;
  for (; edgeCount - 2 * offset >= 3; offset += 2) {
    forwardPairs.push([offset, offset + 1]);
    backwardPairs.unshift([edgeCount - offset - 1, edgeCount - offset]);
  }
  if (edgeCount >= 2 * offset) {
    forwardPairs.push([offset, edgeCount - offset]);
  }
  return [...forwardPairs, ...backwardPairs].flatMap(pair => {
    const [first, second] = pair.map(edgeOffset => (anchorIndex + edgeOffset) % edgeCount);
    return [innerIds[first], innerIds[second], outerIds[first], outerIds[second]];
  });
});

/** Moves each control point outward by the distance that averaging and the spline remove. */
function compensateShrinkage(controls: readonly number[]): number[] {
  const count = controls.length;
  const result = controls.slice();
  for (let index = 0, previous = count - 4; index < count; previous = index, index += 4) {
    const next = (index + 4) % count;
    result[index] += ((2 * controls[index] - controls[previous] - controls[next]) * 3) >> 4;
    result[index + 1] +=
      ((2 * controls[index + 1] - controls[previous + 1] - controls[next + 1]) * 3) >> 4;
  }
  return result;
}

/**
 * Returns `[x, y, spanX, spanY, …]` in pairs of path units: each control point at fraction 0, and
 * its offset at fraction 1. Where the ring passes behind the face it follows the silhouette.
 */
export function projectRing({ points, visibility }: ProjectedMesh, ring: OutlineRing): number[] {
  const vertexIds = getControlVertexIds(ring);
  const weight = UNITS_PER_POINT / 4;
  const controls: number[] = [];
  for (let index = 0, count = vertexIds.length; index < count; index += 4) {
    let a = vertexIds[index] * 2;
    let b = vertexIds[index + 1] * 2;
    let c = vertexIds[index + 2] * 2;
    let d = vertexIds[index + 3] * 2;
    if (visibility[a >> 1] === 0) {
      a = c = findVisibleInwardVertex(a >> 1, visibility) * 2;
    }
    if (visibility[b >> 1] === 0) {
      b = d = findVisibleInwardVertex(b >> 1, visibility) * 2;
    }
    if (a >= 0 && b >= 0) {
      const x = ((points[a] + points[b]) * weight) | 0;
      const y = ((points[a + 1] + points[b + 1]) * weight) | 0;
      const outerX = ((points[c] + points[d]) * weight) | 0;
      const outerY = ((points[c + 1] + points[d + 1]) * weight) | 0;
      controls.push(x, y, outerX - x, outerY - y);
    }
  }
  return ring.innerIds.length < MIN_AVERAGED_EDGE_COUNT ? controls : compensateShrinkage(controls);
}
