import fc from 'fast-check';
import { LABEL_HEIGHT, layOutOverlay } from '../../../../src/domain/geometry/overlay/overlayLayout';
import { OVERLAYS } from '../../../../src/domain/geometry/overlay/overlays';
import { computeOverlayShapes } from '../../../../src/domain/geometry/overlay/overlayShapes';
import { getVertexPoint } from '../../../../src/domain/geometry/projectedMesh';
import { LANDMARKS } from '../../../../src/domain/mesh/topology';
import { REPLAY_FACE_IDS } from '../../../support/meshFixtures';
import { createProjectedMesh, parseSubpaths } from '../../../support/projectionFixtures';

const computeLayout = (mesh, overlayId) =>
  layOutOverlay(mesh, computeOverlayShapes(mesh.vertices, overlayId));

const createViewport = scale => ({ scale, translateX: 12, translateY: -30 });

function isLandmarkOnMask(mesh, landmarkName) {
  const expected = getVertexPoint(mesh, LANDMARKS[landmarkName]);
  return parseSubpaths(computeLayout(mesh, 'goldenMask').paths.join(''))
    .flat()
    .some(({ x, y }) => Math.hypot(x - expected.x, y - expected.y) < 0.2);
}

describe.each([false, true])('with mirror %s', mirror => {
  test.each([
    [30, 'Right', 'Left'],
    [-30, 'Left', 'Right'],
  ])(
    'a mask turned by %d° follows the mesh and hides its far outline',
    (yawDegrees, nearSide, farSide) => {
      const mesh = createProjectedMesh({ yawDegrees }, { mirror, viewport: createViewport(2) });
      expect(isLandmarkOnMask(mesh, `zygion${nearSide}`)).toBe(true);
      expect(isLandmarkOnMask(mesh, `exocanthion${farSide}`)).toBe(true);
      expect(isLandmarkOnMask(mesh, `zygion${farSide}`)).toBe(false);
    },
  );
});

test.each(OVERLAYS)('nothing of $id is hidden on a frontal face close to the camera', ({ id }) => {
  for (const faceId of REPLAY_FACE_IDS) {
    const mesh = createProjectedMesh({ faceId, position: [0, 0, -0.22] });
    const shapes = computeOverlayShapes(mesh.vertices, id);
    expect(layOutOverlay(mesh, shapes)).toEqual(
      layOutOverlay(mesh, { ...shapes, occluder: undefined }),
    );
  }
});

test('labels never overlap, at any turn or size', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -50, max: 50 }),
      fc.double({ min: 0.4, max: 2, noNaN: true }),
      (yawDegrees, scale) => {
        const mesh = createProjectedMesh({ yawDegrees }, { viewport: createViewport(scale) });
        const { labels, labelScale } = computeLayout(mesh, 'phiLines');
        const overlapsAnother = label =>
          labels.some(
            other =>
              other !== label &&
              Math.abs(other.x - label.x) < ((other.width + label.width) / 2) * labelScale &&
              Math.abs(other.y - label.y) < LABEL_HEIGHT * labelScale,
          );
        expect(labels).toHaveLength(7);
        expect(labels.filter(overlapsAnother)).toEqual([]);
      },
    ),
    { seed: 5 },
  );
});

test('a thumbnail has thinner lines and no labels', () => {
  const mesh = createProjectedMesh({}, { viewport: createViewport(0.2) });
  expect(computeLayout(mesh, 'phiLines')).toMatchObject({ labels: [], lineScale: 0.5 });
});
