import { LOOPS, NEIGHBOUR_VERTEX_IDS } from '../mesh/topology';

/** The far cheek of a turned head hides fewer rings of vertices than this. */
const RING_COUNT = 6;

/** For each vertex of the outer loop, the chain of vertices that leads inward from it. */
function buildInwardChains(): number[][] {
  const chains = LOOPS.outer.map(vertexId => [vertexId]);
  for (let ringIndex = 0; ringIndex < RING_COUNT - 1; ringIndex++) {
    const visitedIds = new Set(chains.flat());
    for (const chain of chains) {
      const lastId = chain[ringIndex];
      chain.push(NEIGHBOUR_VERTEX_IDS[lastId].find(id => !visitedIds.has(id)) ?? lastId);
    }
  }
  return chains;
}

const INWARD_CHAINS = buildInwardChains();

/**
 * Returns the vertices on the outline of `points` (flat `[x, y, …]`), in the order of the outer
 * loop. The outline leaves that loop where the jaw or a cheek bulges past it.
 */
export function findSilhouetteVertexIds(points: ArrayLike<number>): number[] {
  let centreX = 0;
  let centreY = 0;
  for (const chain of INWARD_CHAINS) {
    centreX += points[chain[RING_COUNT - 1] * 2] / INWARD_CHAINS.length;
    centreY += points[chain[RING_COUNT - 1] * 2 + 1] / INWARD_CHAINS.length;
  }
  return INWARD_CHAINS.map(chain => {
    let farthestId = chain[0];
    let maxSquaredDistance = 0;
    for (let ringIndex = 0; ringIndex < RING_COUNT; ringIndex++) {
      const x = points[chain[ringIndex] * 2] - centreX;
      const y = points[chain[ringIndex] * 2 + 1] - centreY;
      if (x * x + y * y > maxSquaredDistance) {
        maxSquaredDistance = x * x + y * y;
        farthestId = chain[ringIndex];
      }
    }
    return farthestId;
  });
}
