import { memoiseByReference } from '../memoiseByReference';
import { measureDistance } from '../mesh/meshFrame';
import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import { NEIGHBOUR_VERTEX_IDS, VERTEX_COUNT } from '../mesh/topology';
import { formatUnits, UNIT_TOKENS, UNITS_PER_POINT } from './pathUnits';

/** Ends a polyline in a sequence of vertex IDs. */
const TERMINATOR = -1;

/** Returns polylines, each followed by `TERMINATOR`, that cover every quad edge exactly once. */
function buildEdgeSequence(): number[] {
  const unusedNeighbours = NEIGHBOUR_VERTEX_IDS.map(vertexIds => [...vertexIds]);
  const sequence: number[] = [];
  const appendPolyline = (startId: number): void => {
    sequence.push(startId);
    for (let vertexId = startId; unusedNeighbours[vertexId].length > 0;) {
      const nextId = unusedNeighbours[vertexId].pop()!;
      unusedNeighbours[nextId].splice(unusedNeighbours[nextId].indexOf(vertexId), 1);
      sequence.push(nextId);
      vertexId = nextId;
    }
    sequence.push(TERMINATOR);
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

/** For each vertex, the indices at which it occurs in `EDGE_SEQUENCE`. */
const SEQUENCE_INDICES = NEIGHBOUR_VERTEX_IDS.map((): number[] => []);
EDGE_SEQUENCE.forEach((vertexId, index) => SEQUENCE_INDICES[vertexId]?.push(index));

const VERTEX_FLAGS = Uint8Array.from(EDGE_SEQUENCE, vertexId => Number(vertexId !== TERMINATOR));

/** Splits `EDGE_SEQUENCE` at hidden vertices. It loops over those alone, as most are visible. */
const getVisiblePolylines = memoiseByReference((visibility: Uint8Array): number[][] => {
  const flags = VERTEX_FLAGS.slice();
  for (let id = visibility.indexOf(0); id >= 0; id = visibility.indexOf(0, id + 1)) {
    const indices = SEQUENCE_INDICES[id];
    for (let index = 0; index < indices.length; index++) {
      flags[indices[index]] = 0;
    }
  }
  const polylines: number[][] = [];
  for (let start = flags.indexOf(1); start >= 0;) {
    const end = flags.indexOf(0, start);
    if (end - start > 1) {
      polylines.push(EDGE_SEQUENCE.slice(start, end));
    }
    start = flags.indexOf(1, end);
  }
  return polylines;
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

/** Returns the quad edges between visible vertices as one path in path units. */
export function buildWireframePath(points: Float32Array, visibility: Uint8Array): string {
  // Local bindings avoid a module lookup in each iteration.
  const unitTokens = UNIT_TOKENS;
  const unitsPerPoint = UNITS_PER_POINT;
  const tokens = new Array<string>(VERTEX_COUNT);
  for (let vertexId = 0, count = VERTEX_COUNT; vertexId < count; vertexId++) {
    const x = (points[vertexId * 2] * unitsPerPoint) | 0;
    const y = (points[vertexId * 2 + 1] * unitsPerPoint) | 0;
    tokens[vertexId] = (unitTokens[x] ?? formatUnits(x)) + (unitTokens[y] ?? formatUnits(y));
  }
  const polylines = getVisiblePolylines(visibility);
  let path = '';
  for (let polylineIndex = 0; polylineIndex < polylines.length; polylineIndex++) {
    const vertexIds = polylines[polylineIndex];
    path += 'M';
    for (let index = 0, count = vertexIds.length; index < count; index++) {
      path += tokens[vertexIds[index]];
    }
  }
  return path;
}
