import topology from '../../assets/mesh/topology.json';

export const VERTEX_COUNT = topology.vertexCount;

/** Four vertex IDs each, counter-clockwise when seen from the front. */
export const QUADS: readonly (readonly number[])[] = topology.quads;

/** The ID of each vertex's mirror image; a midline vertex maps to itself. */
export const MIRROR_VERTEX_IDS: readonly number[] = topology.mirrorVertexIds;

/** Ordered from the top of the mesh to the chin. */
export const MIDLINE_VERTEX_IDS: readonly number[] = topology.midlineVertexIds;

export const LOOPS = topology.loops;

export const LANDMARKS = topology.landmarks;

/** Ordered from the inner to the outer end. */
export const BROW_VERTEX_IDS = {
  left: topology.browLeftVertexIds,
  right: topology.browRightVertexIds,
};

function buildNeighbourTable(): number[][] {
  const neighbourTable = Array.from({ length: VERTEX_COUNT }, (): number[] => []);
  for (const quad of QUADS) {
    quad.forEach((vertexId, cornerIndex) => {
      const nextVertexId = quad[(cornerIndex + 1) % 4];
      if (!neighbourTable[vertexId].includes(nextVertexId)) {
        neighbourTable[vertexId].push(nextVertexId);
        neighbourTable[nextVertexId].push(vertexId);
      }
    });
  }
  return neighbourTable;
}

/** For each vertex, the vertices that share a quad edge with it. */
export const NEIGHBOUR_VERTEX_IDS: readonly (readonly number[])[] = buildNeighbourTable();

function buildQuadTable(): (readonly number[])[][] {
  const quadTable = Array.from({ length: VERTEX_COUNT }, (): (readonly number[])[] => []);
  QUADS.forEach(quad => quad.forEach(vertexId => quadTable[vertexId].push(quad)));
  return quadTable;
}

/** For each vertex, the quads that it is a corner of. */
export const ADJACENT_QUADS: readonly (typeof QUADS)[] = buildQuadTable();
