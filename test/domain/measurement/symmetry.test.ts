import { vec3 } from 'gl-matrix';
import { computeCentroid } from '../../../src/domain/measurement/centroid';
import { computeMidPlane, measureSymmetry } from '../../../src/domain/measurement/symmetry';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { getRegionVertexIds } from '../../../src/domain/mesh/regionMap';
import { createReplayVertices, mapVertices, translateRegion } from '../../support/meshFixtures';

const matchVector = (vector: number[]) => vector.map(value => expect.closeTo(value, 6));

describe('computeMidPlane', () => {
  test('passes through the centroid of all vertices', () => {
    const vertices = createReplayVertices('face6');
    const centroid = computeCentroid(vertices, [...Array(1220).keys()]);
    expect(computeMidPlane(vertices).origin).toEqual(matchVector(centroid));
  });

  test('follows a mesh that is rotated in face space', () => {
    const angle = 0.3;
    const { normal, forward } = computeMidPlane(
      mapVertices(REFERENCE_VERTICES, position =>
        vec3.rotateY(position, position, [0, 0, 0], angle),
      ),
    );
    expect(normal).toEqual(matchVector([Math.cos(angle), 0, -Math.sin(angle)]));
    expect(forward).toEqual(matchVector([Math.sin(angle), 0, Math.cos(angle)]));
  });
});

describe('measureSymmetry', () => {
  test('returns 0 for each of the eight pairs of a symmetric face', () => {
    expect(measureSymmetry(REFERENCE_VERTICES)).toEqual(
      [
        'foreheadEdge',
        'temple',
        'underEye',
        'cheekbone',
        'cheekToTemple',
        'cheekHollow',
        'jaw',
        'noseSide',
      ].map(region => ({ region, differencePercent: expect.closeTo(0, 4) })),
    );
  });

  test.each([
    ['templeLeft', 0.004],
    ['templeRight', -0.004],
  ])(
    'divides the unsigned difference by the mean of both sides when %s moves out',
    (movedRegion, offsetX) => {
      const templeIds = getRegionVertexIds('templeLeft');
      const [distance] = computeCentroid(REFERENCE_VERTICES, templeIds);
      const planeShift = (0.004 * templeIds.length) / 1220;
      const expectedPercent = ((0.004 - 2 * planeShift) / (distance + 0.002)) * 100;
      expect(
        measureSymmetry(translateRegion(REFERENCE_VERTICES, movedRegion, [offsetX, 0, 0])),
      ).toContainEqual({
        region: 'temple',
        differencePercent: expect.closeTo(expectedPercent, 3),
      });
    },
  );

  test('returns null when both sides lie in the plane', () => {
    const flatVertices = mapVertices(REFERENCE_VERTICES, ([, y, z]) => [0, y, z]);
    expect(measureSymmetry(flatVertices).map(row => row.differencePercent)).toEqual(
      Array(8).fill(null),
    );
  });
});
