import type { Guidance } from '../guidance/guidanceSchema';
import { memoiseByReference } from '../memoiseByReference';
import { LOOPS, NEIGHBOUR_VERTEX_IDS, QUADS, VERTEX_COUNT } from '../mesh/topology';

/**
 * A closed sequence of edges that leave a patch. The outline crosses the edge from `innerIds[i]`
 * to `outerIds[i]`; where both are equal it passes through that vertex.
 */
export interface OutlineRing {
  innerIds: readonly number[];
  outerIds: readonly number[];
}

/** The shape of a patch in topology alone. Fill its rings with the even-odd rule. */
interface PatchOutline {
  rings: OutlineRing[];
  /** Vertices with no neighbour in the patch; each is drawn as a disc. */
  isolatedVertexIds: number[];
}

/** The three fills of a patch end this far along the edges that leave it. */
export const PATCH_BAND_FRACTIONS = [0.1, 0.32, 0.55] as const;

const encodeEdge = (fromId: number, toId: number): number => fromId * VERTEX_COUNT + toId;

const BOUNDARY_LOOPS = [LOOPS.outer, LOOPS.mouth, LOOPS.eyeLeft, LOOPS.eyeRight];

/** Maps each directed edge to the next vertex of the quad on its left. */
const NEXT_VERTEX_IN_QUAD = new Map(
  QUADS.flatMap(quad =>
    quad.map(
      (id, index) => [encodeEdge(id, quad[(index + 1) % 4]), quad[(index + 2) % 4]] as const,
    ),
  ),
);

/** Maps each boundary vertex to the next one, in the direction that has no quad on its left. */
const NEXT_VERTEX_ON_BOUNDARY = new Map(
  BOUNDARY_LOOPS.flatMap(loop => {
    const vertexIds = NEXT_VERTEX_IN_QUAD.has(encodeEdge(loop[0], loop[1]))
      ? [...loop].reverse()
      : loop;
    return vertexIds.map((id, index) => [id, vertexIds[(index + 1) % loop.length]] as const);
  }),
);

/** Follows the outline from one leaving edge, polygon by polygon, until it closes. */
function traceRing(
  members: ReadonlySet<number>,
  visitedEdges: Set<number>,
  firstInnerId: number,
  firstOuterId: number,
): OutlineRing {
  const innerIds: number[] = [];
  const outerIds: number[] = [];
  let innerId = firstInnerId;
  let outerId = firstOuterId;
  while (!visitedEdges.has(encodeEdge(outerId, innerId))) {
    visitedEdges.add(encodeEdge(outerId, innerId));
    innerIds.push(innerId);
    outerIds.push(outerId);
    const isOnBoundary = !NEXT_VERTEX_IN_QUAD.has(encodeEdge(outerId, innerId));
    let previousId = outerId;
    let currentId = innerId;
    while (members.has(currentId)) {
      if (isOnBoundary) {
        innerIds.push(currentId);
        outerIds.push(currentId);
      }
      const nextId = isOnBoundary
        ? NEXT_VERTEX_ON_BOUNDARY.get(currentId)!
        : NEXT_VERTEX_IN_QUAD.get(encodeEdge(previousId, currentId))!;
      previousId = currentId;
      currentId = nextId;
    }
    innerId = previousId;
    outerId = currentId;
  }
  return { innerIds, outerIds };
}

function traceOutline(vertexIds: readonly number[]): PatchOutline {
  const members = new Set(vertexIds);
  const visitedEdges = new Set<number>();
  const outline: PatchOutline = { rings: [], isolatedVertexIds: [] };
  for (const innerId of members) {
    const outerIds = NEIGHBOUR_VERTEX_IDS[innerId].filter(vertexId => !members.has(vertexId));
    if (outerIds.length === NEIGHBOUR_VERTEX_IDS[innerId].length) {
      outline.isolatedVertexIds.push(innerId);
      continue;
    }
    for (const outerId of outerIds) {
      if (!visitedEdges.has(encodeEdge(outerId, innerId))) {
        outline.rings.push(traceRing(members, visitedEdges, innerId, outerId));
      }
    }
  }
  // No edge leaves a boundary loop that lies wholly inside the patch.
  for (const loop of BOUNDARY_LOOPS) {
    if (loop.every(vertexId => members.has(vertexId))) {
      outline.rings.push({ innerIds: loop, outerIds: loop });
    }
  }
  return outline;
}

const LIP_OUTLINE: PatchOutline = {
  rings: [LOOPS.vermilion, LOOPS.mouth].map(loop => ({ innerIds: loop, outerIds: loop })),
  isolatedVertexIds: [],
};

const followsLipLoops = ({ region, source }: Guidance): boolean =>
  region === 'lips' && source === 'auto';

/** Returns the outline of an item's patch, traced once per item. */
export const getPatchOutline = memoiseByReference((item: Guidance): PatchOutline =>
  followsLipLoops(item) ? LIP_OUTLINE : traceOutline(item.vertexIds),
);

/** Mint and the lips have a crisp edge, so they are drawn as one band. */
export function hasSoftEdge(items: readonly Guidance[]): boolean {
  return items.some(item => item.colour !== 'mint' && !followsLipLoops(item));
}
