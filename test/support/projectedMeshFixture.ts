import { mat4 } from 'gl-matrix';
import { createFrontalFrame } from '../../src/domain/geometry/frontalFrame';
import { projectMesh } from '../../src/domain/geometry/projectedMesh';
import { IDENTITY_VIEWPORT } from '../../src/domain/geometry/viewport';
import { createReplayVertices } from './meshFixtures';

/** Returns `face1` in the middle of a 390×844 view, about 340 points tall at `scale` 1. */
export function createProjectedMesh({ mirror = false, yawRadians = 0, ...viewport } = {}) {
  const framing = { width: 5, height: 2.5, offsetY: 0 };
  const { frame, projection } = createFrontalFrame(createReplayVertices(), framing);
  const transform = mat4.rotateY([], frame.transform, yawRadians);
  return projectMesh(
    { frame: { ...frame, transform }, projection },
    { width: 390, height: 844, mirror, viewport: { ...IDENTITY_VIEWPORT, ...viewport } },
  );
}
