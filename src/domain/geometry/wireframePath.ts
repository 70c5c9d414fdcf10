import { memoiseByReference } from '../memoiseByReference';
import { measureDistance } from '../mesh/meshFrame';
import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import { NEIGHBOUR_VERTEX_IDS, VERTEX_COUNT } from '../mesh/topology';
import { formatUnits, UNIT_TOKENS, UNITS_PER_POINT } from './pathUnits';

/** Stands for a move command in a sequence of vertex IDs. */
const MOVE_INDEX = VERTEX_COUNT;

/** Returns polylines, each after a `MOVE_INDEX`, that cover every quad edge exactly once. */
function buildEdgeSequence(): number[] {
  const unusedNeighbours = NEIGHBOUR_VERTEX_IDS.map(vertexIds => [...vertexIds]);
  const sequence: number[] = [];
  const appendPolyline = (startId: number): void => {
    sequence.push(MOVE_INDEX, startId);
    for (let vertexId = startId; unusedNeighbours[vertexId].length > 0;) {
      const nextId = unusedNeighbours[vertexId].pop()!;
      unusedNeighbours[nextId].splice(unusedNeighbours[nextId].indexOf(vertexId), 1);
      sequence.push(nextId);
      vertexId = nextId;
    }
  };
  // A polyline must end at each vertex of odd degree, so starting there gives the fewest.
  unusedNeighbours.forEach((vertexIds, vertexId) => {
    if (vertexIds.length % 2 === 1) {
      appendPolyline(vertexId);
    }
  });
  unusedNeighbours.forEach((vertexIds, vertexId) => {
    if (vertexIds.length > 0) {
      appendPolyline(vertexId);
    }
  });
  return sequence;
}

const EDGE_SEQUENCE = buildEdgeSequence();

/** Returns `EDGE_SEQUENCE` without the edges that touch a hidden vertex. */
const getVisibleSequence = memoiseByReference((visibility: Uint8Array): number[] => {
  const source = EDGE_SEQUENCE;
  const moveIndex = MOVE_INDEX;
  const sequence: number[] = [];
  let length = 0;
  let runLength = 0;
  for (let index = 0, count = source.length; index < count; index++) {
    const vertexId = source[index];
    if (vertexId === moveIndex || visibility[vertexId] === 0) {
      runLength = 0;
    } else if (++runLength >= 2) {
      if (runLength === 2) {
        sequence[length++] = moveIndex;
        sequence[length++] = source[index - 1];
      }
      sequence[length++] = vertexId;
    }
  }
  return sequence;
});

/** Mean edge length, in metres, below which a vertex belongs to the rim of a feature. */
const FINE_EDGE_LENGTH = 0.0035;

const COARSE_VERTEX_FLAGS = NEIGHBOUR_VERTEX_IDS.map((neighbourIds, vertexId) => {
  const totalLength = neighbourIds.reduce(
    (sum, id) => sum + measureDistance(REFERENCE_VERTICES, vertexId, id),
    0,
  );
  return Number(totalLength / neighbourIds.length >= FINE_EDGE_LENGTH);
});

/** Hides the dense rims of the eyes, nose and lips, which a faded wireframe shows only as haze. */
export const hideFineVertices = memoiseByReference((visibility: Uint8Array): Uint8Array =>
  visibility.map((flag, vertexId) => flag & COARSE_VERTEX_FLAGS[vertexId]),
);

const VERTEX_TOKENS = Array.from({ length: VERTEX_COUNT + 1 }, () => 'M');

/** Returns the quad edges between visible vertices as one path in path units. */
export function buildWireframePath(points: Float32Array, visibility: Uint8Array): string {
  // Local bindings avoid a module lookup in each iteration.
  const unitTokens = UNIT_TOKENS;
  const unitsPerPoint = UNITS_PER_POINT;
  const tokens = VERTEX_TOKENS;
  for (let vertexId = 0, offset = 0, count = VERTEX_COUNT; vertexId < count; vertexId++) {
    const x = (points[offset++] * unitsPerPoint) | 0;
    const y = (points[offset++] * unitsPerPoint) | 0;
    tokens[vertexId] = (unitTokens[x] ?? formatUnits(x)) + (unitTokens[y] ?? formatUnits(y));
  }
  const sequence = getVisibleSequence(visibility);
  const parts = new Array<string>(sequence.length);
  for (let index = 0, count = sequence.length; index < count; index++) {
    parts[index] = tokens[sequence[index]];
  }
  return parts.join('');
}
