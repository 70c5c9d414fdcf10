import { vec3 } from 'gl-matrix';
import {
  getVertexPoint,
  projectMesh,
  createMeshProjector,
} from '../../../src/domain/geometry/projectedMesh';
import { getPictureSize } from '../../../src/domain/geometry/projection';
import { getVertex } from '../../../src/domain/mesh/meshFrame';
import { LANDMARKS } from '../../../src/domain/mesh/topology';
import {
  createCameraFrame,
  createProjectedMesh,
  PHONE_VIEW,
} from '../../support/projectionFixtures';

const VIEW_SIZES = [
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];
const CORNERS = [
  [-0.08, -0.1],
  [-0.08, 0.1],
  [0.08, -0.1],
  [0.08, 0.1],
];

test.each(
  [9 / 16, 3 / 4, 16 / 9].flatMap(aspect => [
    [aspect, false],
    [aspect, true],
  ]),
)(
  'projectMesh matches the covering picture when pictureAspect is %f and mirror is %s',
  (pictureAspect, mirror) => {
    const viewport = { scale: 2.5, translateX: -40, translateY: 70 };
    for (const size of VIEW_SIZES) {
      for (const corner of CORNERS) {
        const trackedFrame = createCameraFrame({ pictureAspect, position: [...corner, -0.5] });
        const position = getVertex(trackedFrame.frame.vertices, LANDMARKS.pronasale);
        vec3.transformMat4(position, position, trackedFrame.frame.transform);
        const [deviceX, deviceY] = vec3.transformMat4([], position, trackedFrame.projection);
        const box = getPictureSize(size);
        const halfHeight = (Math.max(box.height, box.width / pictureAspect) / 2) * viewport.scale;

        const point = getVertexPoint(
          projectMesh(trackedFrame, { ...size, mirror, viewport }),
          LANDMARKS.pronasale,
        );

        expect(point.x).toBeCloseTo(
          size.width / 2 - 40 + (mirror ? -1 : 1) * deviceX * halfHeight * pictureAspect,
          2,
        );
        expect(point.y).toBeCloseTo(size.height / 2 + 70 - deviceY * halfHeight, 2);
      }
    }
  },
);

test.each([false, true])(
  'projectMesh hides the far side of a turned face when mirror is %s',
  mirror => {
    const { visibility } = createProjectedMesh({ yawDegrees: 45 }, { mirror });
    expect(visibility[LANDMARKS.zygionLeft]).toBe(0);
    expect(visibility[LANDMARKS.zygionRight]).toBe(1);
    expect(visibility[LANDMARKS.pronasale]).toBe(1);
  },
);

test('createMeshProjector refreshes visibility on every fourth call', () => {
  const projectFrame = createMeshProjector();
  projectFrame(createCameraFrame({ yawDegrees: -45 }), PHONE_VIEW);
  const turnedFrame = createCameraFrame({ yawDegrees: 45 });
  const flags = [1, 2, 3, 4].map(
    () => projectFrame(turnedFrame, PHONE_VIEW).visibility[LANDMARKS.zygionLeft],
  );
  expect(flags).toEqual([1, 1, 1, 0]);
});
