import fc from 'fast-check';
import { getVertexPoint } from '../../../src/domain/geometry/projectedMesh';
import {
  findNearestVertex,
  findVerticesAlongSegment,
} from '../../../src/domain/geometry/vertexLookup';
import { LANDMARKS, VERTEX_COUNT } from '../../../src/domain/mesh/topology';
import { createOrthographicMesh } from '../../support/projectionFixtures';

describe('findNearestVertex', () => {
  test('picks the vertex under the point at any zoom and pan, mirrored or not', () => {
    const restMesh = createOrthographicMesh();
    const translation = fc.integer({ min: -400, max: 400 });
    fc.assert(
      fc.property(
        fc.constantFrom(LANDMARKS.cheekApexLeft, LANDMARKS.browPeakRight, LANDMARKS.pronasale),
        fc.record({
          mirror: fc.boolean(),
          scale: fc.double({ min: 1, max: 5, noNaN: true }),
          translateX: translation,
          translateY: translation,
        }),
        (vertexId, view) => {
          const { x, y } = getVertexPoint(restMesh, vertexId);
          const point = {
            x: 195 + (x + 1 - 195) * view.scale * (view.mirror ? -1 : 1) + view.translateX,
            y: 422 + (y - 1 - 422) * view.scale + view.translateY,
          };
          expect(findNearestVertex(createOrthographicMesh(view), point)).toBe(vertexId);
        },
      ),
      { seed: 5 },
    );
  });

  test('picks the other cheek at the same point of a mirrored view', () => {
    const point = getVertexPoint(createOrthographicMesh(), LANDMARKS.cheekApexLeft);
    const mirroredMesh = createOrthographicMesh({ mirror: true });
    expect(findNearestVertex(mirroredMesh, point)).toBe(LANDMARKS.cheekApexRight);
  });

  test('returns null off the face', () => {
    const mesh = createOrthographicMesh();
    const { x, y } = getVertexPoint(mesh, LANDMARKS.meshTop);
    expect(findNearestVertex(mesh, { x, y: y - 3 })).toBe(LANDMARKS.meshTop);
    expect(findNearestVertex(mesh, { x, y: y - 6 })).toBeNull();
  });

  test('never picks a hidden vertex of a turned head', () => {
    const mesh = createOrthographicMesh({ yawRadians: 0.7 });
    const hiddenIds = [...Array(VERTEX_COUNT).keys()].filter(id => !mesh.visibility[id]);
    const pickedIds = hiddenIds.map(id => findNearestVertex(mesh, getVertexPoint(mesh, id)));
    expect(hiddenIds.length).toBeGreaterThan(50);
    expect(pickedIds.filter(id => hiddenIds.includes(id))).toEqual([]);
  });
});

describe('findVerticesAlongSegment', () => {
  test.each([{}, { mirror: true, scale: 3, translateY: -60 }])(
    'finds in one step every vertex that a slow drag touches, in view %j',
    view => {
      const mesh = createOrthographicMesh(view);
      const getPoint = progress => ({ x: 110 + 170 * progress, y: 330 + 190 * progress });
      const expectedIds = new Set(
        Array.from({ length: 4001 }, (_, step) => findNearestVertex(mesh, getPoint(step / 4000))),
      );
      expect(expectedIds.size).toBeGreaterThan(10);
      expect(findVerticesAlongSegment(mesh, getPoint(0), getPoint(1))).toEqual([...expectedIds]);
    },
  );

  test('finds the face between two points that are both off it', () => {
    const mesh = createOrthographicMesh();
    const { y } = getVertexPoint(mesh, LANDMARKS.pronasale);
    expect(findVerticesAlongSegment(mesh, { x: 0, y }, { x: 390, y })).toContain(
      LANDMARKS.pronasale,
    );
  });

  test('finds nothing beside the face, and one vertex for a segment of zero length', () => {
    const mesh = createOrthographicMesh();
    const point = getVertexPoint(mesh, LANDMARKS.glabella);
    expect(findVerticesAlongSegment(mesh, { x: 0, y: 20 }, { x: 390, y: 20 })).toEqual([]);
    expect(findVerticesAlongSegment(mesh, point, point)).toEqual([LANDMARKS.glabella]);
  });
});
