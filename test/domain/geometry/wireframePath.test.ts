import { buildWireframePath } from '../../../src/domain/geometry/wireframePath';
import { QUADS, VERTEX_COUNT } from '../../../src/domain/mesh/topology';
import { createProjectedMesh, parseSubpaths } from '../../support/projectionFixtures';

const formatEdge = (...vertexIds) => vertexIds.sort((first, second) => first - second).join();

/** Each vertex lies at x = its ID; y spans negative values and values past the lookup table. */
const POINTS = Float32Array.from({ length: VERTEX_COUNT * 2 }, (_, index) =>
  index % 2 === 0 ? index / 2 : index - 500,
);

function listDrawnEdges(visibility) {
  return parseSubpaths(buildWireframePath(POINTS, visibility))
    .flatMap(points => points.slice(1).map((point, index) => formatEdge(point.x, points[index].x)))
    .sort();
}

function listQuadEdges(visibility) {
  const edges = QUADS.flatMap(quad =>
    quad.map((vertexId, index) => [vertexId, quad[(index + 1) % 4]]),
  );
  return [
    ...new Set(
      edges.filter(edge => edge.every(id => visibility[id])).map(edge => formatEdge(...edge)),
    ),
  ].sort();
}

test('buildWireframePath draws each of the 2374 quad edges once', () => {
  const visibility = new Uint8Array(VERTEX_COUNT).fill(1);
  expect(listDrawnEdges(visibility)).toHaveLength(2374);
  expect(listDrawnEdges(visibility)).toEqual(listQuadEdges(visibility));
});

test('buildWireframePath omits exactly the edges that touch a hidden vertex', () => {
  const { visibility } = createProjectedMesh({ yawDegrees: 40 });
  expect(listDrawnEdges(visibility).length).toBeLessThan(2200);
  expect(listDrawnEdges(visibility)).toEqual(listQuadEdges(visibility));
});

test('buildWireframePath returns an empty path when no edge is visible', () => {
  const visibility = new Uint8Array(VERTEX_COUNT);
  visibility[0] = 1;
  expect(buildWireframePath(POINTS, visibility)).toBe('');
});

test('buildWireframePath formats off-screen coordinates', () => {
  const points = parseSubpaths(
    buildWireframePath(POINTS, new Uint8Array(VERTEX_COUNT).fill(1)),
  ).flat();
  expect(points.map(({ y }) => y)).toEqual(points.map(({ x }) => x * 2 + 1 - 500));
});
