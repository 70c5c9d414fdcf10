import fc from 'fast-check';
import { mat2d, mat4, vec2 } from 'gl-matrix';
import {
  buildLipPath,
  getLipCoverage,
  layOutEffectSpots,
} from '../../../../src/domain/geometry/effect/effectShapes';
import {
  getVertexClusters,
  MAX_CLUSTER_COUNT,
} from '../../../../src/domain/geometry/effect/vertexClusters';
import { createFrontalFrame } from '../../../../src/domain/geometry/frontalFrame';
import { UNITS_PER_POINT } from '../../../../src/domain/geometry/pathUnits';
import { getVertexPoint, projectMesh } from '../../../../src/domain/geometry/projectedMesh';
import { isPointInPolygon } from '../../../../src/domain/geometry/shapes';
import { findSilhouetteVertexIds } from '../../../../src/domain/geometry/silhouette';
import { IDENTITY_VIEWPORT } from '../../../../src/domain/geometry/viewport';
import { createPrincipleGuidance } from '../../../../src/domain/guidance/principleGuidance';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { REGION_MAPS } from '../../../../src/domain/mesh/regionMap';
import { LANDMARKS, LOOPS, VERTEX_COUNT } from '../../../../src/domain/mesh/topology';

const ALL_VERTEX_IDS = Array.from({ length: VERTEX_COUNT }, (_, vertexId) => vertexId);
const [BLUSH_ITEM] = createPrincipleGuidance('lift');

function projectFace(yawRadians = 0) {
  const trackedFrame = createFrontalFrame(REFERENCE_VERTICES);
  mat4.rotateY(trackedFrame.frame.transform, trackedFrame.frame.transform, yawRadians);
  return projectMesh(trackedFrame, {
    width: 400,
    height: 400,
    mirror: false,
    viewport: IDENTITY_VIEWPORT,
  });
}

const FRONTAL_MESH = projectFace();

test.each(REGION_MAPS)('layOutEffectSpots covers every vertex of $region', ({ vertexIds }) => {
  const spots = layOutEffectSpots(FRONTAL_MESH, { ...BLUSH_ITEM, vertexIds });
  const uncoveredIds = vertexIds.filter(vertexId => {
    const { x, y } = getVertexPoint(FRONTAL_MESH, vertexId);
    return spots.every(
      ({ transform }) =>
        vec2.length(
          vec2.transformMat2d(
            [],
            [x * UNITS_PER_POINT, y * UNITS_PER_POINT],
            mat2d.invert([], transform)!,
          ),
        ) >= 1,
    );
  });
  expect(spots.length).toBeLessThanOrEqual(2);
  expect(uncoveredIds).toEqual([]);
});

test('any vertex set is partitioned into a bounded number of finite spots', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ALL_VERTEX_IDS, { minLength: 1 }), vertexIds => {
      const spots = layOutEffectSpots(FRONTAL_MESH, { ...BLUSH_ITEM, vertexIds });
      expect(getVertexClusters(vertexIds).flat().sort()).toEqual([...vertexIds].sort());
      expect(spots.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
      expect(spots.flatMap(spot => [...spot.transform, spot.strength]).every(Number.isFinite)).toBe(
        true,
      );
    }),
    { seed: 1, numRuns: 30, examples: [[[7]], [[152, 601]], [ALL_VERTEX_IDS]] },
  );
});

test('a spot fades as its cheek turns away from the camera', () => {
  const strengths = layOutEffectSpots(projectFace(1), BLUSH_ITEM).map(spot => spot.strength);
  expect(Math.max(...strengths)).toBe(1);
  expect(Math.min(...strengths)).toBeLessThan(0.6);
});

test('findSilhouetteVertexIds encloses a cheek that bulges past the outer loop', () => {
  const mesh = projectFace(0.55);
  const enclosesCheek = (vertexIds: number[]) =>
    isPointInPolygon(
      getVertexPoint(mesh, LANDMARKS.cheekApexLeft),
      vertexIds.map(vertexId => getVertexPoint(mesh, vertexId)),
    );
  expect(enclosesCheek(LOOPS.outer)).toBe(false);
  expect(enclosesCheek(findSilhouetteVertexIds(mesh.points))).toBe(true);
});

test('getLipCoverage confines a tint to the lips only when it lies on them', () => {
  const [lipItem] = createPrincipleGuidance('warm');
  expect(getLipCoverage(lipItem)).toBe('full');
  expect(getLipCoverage({ ...lipItem, vertexIds: [26, 27] })).toBe('partial');
  expect(getLipCoverage({ ...lipItem, vertexIds: [LANDMARKS.cheekApexLeft] })).toBe('none');
  expect(getLipCoverage({ ...lipItem, effect: 'advance' })).toBe('none');
});

test.each([
  [0.003, 1],
  [0.008, 2],
])('buildLipPath with a gap of %f m has %i loops', (gapMetres, expectedLoopCount) => {
  const vertices = REFERENCE_VERTICES.slice();
  vertices[LANDMARKS.stomionLower * 3 + 1] -= gapMetres;
  expect(buildLipPath({ ...FRONTAL_MESH, vertices }).match(/M/g)).toHaveLength(expectedLoopCount);
});
