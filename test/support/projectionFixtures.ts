import { mat4 } from 'gl-matrix';
import { createFrontalFrame } from '../../src/domain/geometry/frontalFrame';
import { projectMesh } from '../../src/domain/geometry/projectedMesh';
import { UNITS_PER_POINT } from '../../src/domain/geometry/pathUnits';
import { IDENTITY_VIEWPORT } from '../../src/domain/geometry/viewport';
import { createMeshFrame, createReplayVertices } from './meshFixtures';

export const PHONE_VIEW = { width: 390, height: 844, mirror: false, viewport: IDENTITY_VIEWPORT };

/** Returns a replay face before a 60° camera whose picture has `pictureAspect`. */
export function createCameraFrame({
  faceId = 'face1',
  yawDegrees = 0,
  position = [0, 0, -0.42],
  pictureAspect = 3 / 4,
} = {}) {
  const transform = mat4.fromTranslation([], position);
  mat4.rotateY(transform, transform, (yawDegrees * Math.PI) / 180);
  return {
    frame: createMeshFrame({ vertices: createReplayVertices(faceId), transform }),
    projection: mat4.perspective([], Math.PI / 3, pictureAspect, 0.01, 10),
  };
}

export function createProjectedMesh(frameOptions = {}, viewOptions = {}) {
  return projectMesh(createCameraFrame(frameOptions), { ...PHONE_VIEW, ...viewOptions });
}

/** Returns `face1` in the middle of a 390×844 view, about 340 points tall at `scale` 1. */
export function createOrthographicMesh({ mirror = false, yawRadians = 0, ...viewport } = {}) {
  const framing = { width: 5, height: 2.5, offsetY: 0 };
  const { frame, projection } = createFrontalFrame(createReplayVertices(), framing);
  const transform = mat4.rotateY([], frame.transform, yawRadians);
  return projectMesh(
    { frame: { ...frame, transform }, projection },
    { ...PHONE_VIEW, mirror, viewport: { ...IDENTITY_VIEWPORT, ...viewport } },
  );
}

/** Returns the points of each subpath of a path in path units, in view points. */
export function parseSubpaths(path) {
  return path
    .split('M')
    .slice(1)
    .map(subpath =>
      [...subpath.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
        x: x / UNITS_PER_POINT,
        y: y / UNITS_PER_POINT,
      })),
    );
}
