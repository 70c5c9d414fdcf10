import { mat4, vec3 } from 'gl-matrix';
import { clampValue } from '../../src/domain/geometry/shapes';
import type { Matrix4, Vector3 } from '../../src/domain/mesh/meshFrame';

/** In head space, in metres. It is left of centre, so that the face and panel share the view. */
const DEFAULT_POSITION: Vector3 = [-0.12, -0.04, -0.62];
const MIN_DEPTH_METRES = 0.55;
const MAX_DEPTH_METRES = 0.9;
/** The largest offset from the line of sight, as a fraction of the depth. */
const MAX_OFFSET_RATIO = 0.5;
const MAX_ELEVATION = Math.PI / 3;

/** Returns the position of `anchorPose`, moved into view and to reading distance if necessary. */
function constrainPosition(anchorPose: Matrix4): Vector3 {
  const [x, y, z] = mat4.getTranslation([], anchorPose);
  const depth = clampValue(-z, MIN_DEPTH_METRES, MAX_DEPTH_METRES);
  const maxOffset = depth * MAX_OFFSET_RATIO;
  return [clampValue(x, -maxOffset, maxOffset), clampValue(y, -maxOffset, maxOffset), -depth];
}

/**
 * Returns the face's pose in the space of `headPose`, level and turned towards the head. It lies at
 * `anchorPose`, which is in head space, or in front of the wearer when that is null.
 */
export function computePlacement(headPose: Matrix4, anchorPose: Matrix4 | null): Matrix4 {
  const position = anchorPose ? constrainPosition(anchorPose) : DEFAULT_POSITION;
  const headPosition = mat4.getTranslation([], headPose);
  const [x, y, z] = vec3.subtract([], vec3.transformMat4([], position, headPose), headPosition);
  const elevation = clampValue(Math.atan2(y, Math.hypot(x, z)), -MAX_ELEVATION, MAX_ELEVATION);
  const placement: Matrix4 = [];
  mat4.fromTranslation(placement, headPosition);
  mat4.rotateY(placement, placement, Math.atan2(-x, -z));
  mat4.rotateX(placement, placement, elevation);
  mat4.translate(placement, placement, [0, 0, -Math.hypot(x, y, z)]);
  return placement;
}
