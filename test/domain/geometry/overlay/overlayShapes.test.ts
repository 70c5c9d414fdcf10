import { vec3 } from 'gl-matrix';
import { OVERLAYS } from '../../../../src/domain/geometry/overlay/overlays';
import {
  computeAxisShapes,
  computeOverlayShapes,
} from '../../../../src/domain/geometry/overlay/overlayShapes';
import { computeMidPlane } from '../../../../src/domain/measurement/symmetry';
import { COORDINATE_COUNT, getVertex } from '../../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { LANDMARKS } from '../../../../src/domain/mesh/topology';
import {
  createReplayVertices,
  mapVertices,
  REPLAY_FACE_IDS,
  translateRegion,
} from '../../../support/meshFixtures';

const getStrokePositions = ({ strokes }) => strokes.flatMap(({ polylines }) => polylines.flat());

function computePositions(vertices, overlayId) {
  const shapes = computeOverlayShapes(vertices, overlayId);
  return [...getStrokePositions(shapes), ...shapes.labels.map(({ position }) => position)];
}

const measureNearestDistance = (target, positions) =>
  Math.min(...positions.map(position => vec3.distance(position, target)));

describe.each(OVERLAYS)('computeOverlayShapes for $id', ({ id }) => {
  test('is symmetric on a symmetric face', () => {
    const positions = computePositions(REFERENCE_VERTICES, id);
    const errors = positions.map(([x, y, z]) => measureNearestDistance([-x, y, z], positions));
    expect(positions.length).toBeGreaterThan(20);
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });

  test.each([
    ['scaled and moved', ([x, y, z]) => [x * 0.8 + 0.01, y * 0.8 - 0.02, z * 0.8 + 0.03]],
    ['reflected', ([x, y, z]) => [-x, y, z]],
  ])('follows a %s mesh', (_, transformPosition) => {
    const vertices = createReplayVertices();
    const positions = computePositions(mapVertices(vertices, transformPosition), id);
    const errors = computePositions(vertices, id).map(position =>
      measureNearestDistance(transformPosition(position), positions),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });
});

test.each(REPLAY_FACE_IDS)('the mask passes through the features of %s', faceId => {
  const vertices = createReplayVertices(faceId);
  const positions = computePositions(vertices, 'goldenMask');
  for (const name of [
    'endocanthionLeft',
    'exocanthionRight',
    'subnasale',
    'cheilionLeft',
    'zygionRight',
    'menton',
  ]) {
    expect(measureNearestDistance(getVertex(vertices, LANDMARKS[name]), positions)).toBeCloseTo(
      0,
      6,
    );
  }
});

test.each([
  ['an unknown ID', REFERENCE_VERTICES, 'constructor'],
  ['a mesh without width', new Float32Array(COORDINATE_COUNT), 'facialThirds'],
])('computeOverlayShapes returns empty lists for %s', (_, vertices, overlayId) => {
  expect(computeOverlayShapes(vertices, overlayId)).toEqual({ strokes: [], labels: [] });
});

test('the axis spans the face and stays in the mid-sagittal plane when the nose does not', () => {
  const vertices = translateRegion(createReplayVertices(), 'noseTip', [0.004, 0, 0]);
  const { origin, normal } = computeMidPlane(vertices);
  const positions = getStrokePositions(computeAxisShapes(vertices));
  for (const position of positions) {
    expect(vec3.dot(vec3.subtract([], position, origin), normal)).toBeCloseTo(0, 6);
  }
  const yValues = positions.map(([, y]) => y);
  expect(Math.max(...yValues)).toBeGreaterThan(getVertex(vertices, LANDMARKS.meshTop)[1]);
  expect(Math.min(...yValues)).toBeLessThan(getVertex(vertices, LANDMARKS.menton)[1]);
});
