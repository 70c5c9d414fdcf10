import fc from 'fast-check';
import { mat4, quat, vec3 } from 'gl-matrix';
import { DEFAULT_ANCHOR, QR_SIDE_METRES } from '../../src/domain/pairing/qrPayload';
import { estimateQrPose } from '../../viewer/scan/qrPose';

const IMAGE = { width: 1280, height: 960 };
const FOCAL_LENGTH = 640 / Math.tan((35 * Math.PI) / 180);

const toPoints = coordinates => coordinates.map(([x, y]) => ({ x, y }));

// prettier-ignore
const UNIT_CORNERS = [[-0.5, 0.5], [0.5, 0.5], [0.5, -0.5], [-0.5, -0.5]];

function projectCorners(pose) {
  return UNIT_CORNERS.map(([unitX, unitY]) => {
    const corner = [unitX * QR_SIDE_METRES, unitY * QR_SIDE_METRES, 0];
    const [x, y, z] = vec3.transformMat4([], corner, pose);
    return [640 + (FOCAL_LENGTH * x) / -z, 480 - (FOCAL_LENGTH * y) / -z];
  });
}

const createRange = (min, max) => fc.integer({ min, max });
const poseArbitrary = fc
  .record({
    degrees: fc.tuple(createRange(-40, 40), createRange(-40, 40), createRange(-180, 180)),
    millimetres: fc.tuple(createRange(-80, 80), createRange(-80, 80), createRange(-400, -200)),
  })
  .map(({ degrees, millimetres }) =>
    mat4.fromRotationTranslation(
      [],
      quat.fromEuler([], ...degrees),
      vec3.scale([], millimetres, 0.001),
    ),
  );

test('estimateQrPose recovers the pose that produced exact corners', () => {
  fc.assert(
    fc.property(poseArbitrary, expectedPose => {
      const pose = estimateQrPose(toPoints(projectCorners(expectedPose)), IMAGE);
      expect(pose).toEqual(expectedPose.map(value => expect.closeTo(value, 6)));
    }),
    { seed: 7 },
  );
});

test('estimateQrPose places the anchor within 6 cm when corners are rounded to pixels', () => {
  const locateAnchor = pose => mat4.getTranslation([], mat4.multiply([], pose, DEFAULT_ANCHOR));
  fc.assert(
    fc.property(poseArbitrary, expectedPose => {
      const corners = projectCorners(expectedPose).map(corner => corner.map(Math.round));
      const pose = estimateQrPose(toPoints(corners), IMAGE);
      expect(vec3.distance(locateAnchor(pose), locateAnchor(expectedPose))).toBeLessThan(0.06);
    }),
    { seed: 7 },
  );
});

// prettier-ignore
test.each([
  ['collinear', [[100, 100], [200, 100], [300, 100], [400, 100]]],
  ['concave', [[100, 100], [200, 100], [120, 120], [100, 200]]],
])('estimateQrPose returns null for %s corners', (_, corners) => {
  expect(estimateQrPose(toPoints(corners), IMAGE)).toBeNull();
});
