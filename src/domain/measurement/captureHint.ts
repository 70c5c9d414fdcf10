import { glMatrix } from 'gl-matrix';
import { measureDistance, type MeshFrame } from '../mesh/meshFrame';
import { LANDMARKS } from '../mesh/topology';
import { measureLipGap } from './landmarkDistances';

type CaptureHint = 'faceCamera' | 'relaxMouth';

const MAX_YAW_RADIANS = glMatrix.toRadian(10);
const MAX_PITCH_RADIANS = glMatrix.toRadian(15);
/** Lip gap ÷ eye span. A lower limit fires on relaxed full lips. */
const MAX_MOUTH_OPENING = 0.09;

/** Returns the advice that would make `frame` a steadier capture, head pose first. */
export function getCaptureHint({ transform, vertices }: MeshFrame): CaptureHint | null {
  // The line from the face to the camera, projected on each face axis (a column of transform).
  const [x, y, z] = [0, 4, 8].map(
    offset =>
      -transform[offset] * transform[12] -
      transform[offset + 1] * transform[13] -
      transform[offset + 2] * transform[14],
  );
  const yaw = Math.atan2(x, z);
  const pitch = Math.atan2(y, Math.hypot(x, z));
  if (Math.abs(yaw) > MAX_YAW_RADIANS || Math.abs(pitch) > MAX_PITCH_RADIANS) {
    return 'faceCamera';
  }
  const eyeSpan = measureDistance(vertices, LANDMARKS.exocanthionLeft, LANDMARKS.exocanthionRight);
  return measureLipGap(vertices) > eyeSpan * MAX_MOUTH_OPENING ? 'relaxMouth' : null;
}
