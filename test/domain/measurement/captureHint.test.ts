import { mat4, quat } from 'gl-matrix';
import { getCaptureHint } from '../../../src/domain/measurement/captureHint';
import { getVertex, measureDistance } from '../../../src/domain/mesh/meshFrame';
import { createMeshFrame, createReplayVertices, REPLAY_FACE_IDS } from '../../support/meshFixtures';

function createPosedFrame({ yaw = 0, pitch = 0, roll = 0, x = 0, mouthOpening = 0 }) {
  const frame = createMeshFrame();
  const rotation = quat.fromEuler(quat.create(), pitch, yaw, roll);
  mat4.fromRotationTranslation(frame.transform, rotation, [x, 0, -0.4]);
  const [lipX, lipY, lipZ] = getVertex(frame.vertices, 24);
  const lipGap = mouthOpening * measureDistance(frame.vertices, 1069, 1101);
  frame.vertices.set([lipX, lipY - lipGap, lipZ], 25 * 3);
  return frame;
}

describe('getCaptureHint', () => {
  test.each([
    [{ yaw: 9.9 }, null],
    [{ yaw: 10.1 }, 'faceCamera'],
    [{ yaw: -10.1 }, 'faceCamera'],
    [{ pitch: -14.9 }, null],
    [{ pitch: 15.1 }, 'faceCamera'],
    [{ pitch: -15.1 }, 'faceCamera'],
    [{ roll: 90, pitch: 12 }, null],
    [{ mouthOpening: 0.089 }, null],
    [{ mouthOpening: 0.091 }, 'relaxMouth'],
    [{ mouthOpening: 0.2, yaw: 20 }, 'faceCamera'],
  ])('%j gives %s', (pose, expectedHint) => {
    expect(getCaptureHint(createPosedFrame(pose))).toBe(expectedHint);
  });

  test('measures yaw from the line to the camera, not from its optical axis', () => {
    expect(getCaptureHint(createPosedFrame({ x: 0.15 }))).toBe('faceCamera');
    expect(getCaptureHint(createPosedFrame({ x: 0.15, yaw: -20 }))).toBeNull();
  });

  test.each(REPLAY_FACE_IDS)('gives no hint for the relaxed %s', faceId => {
    expect(getCaptureHint(createMeshFrame({ vertices: createReplayVertices(faceId) }))).toBeNull();
  });
});
