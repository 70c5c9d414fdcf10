import { measureDistance } from '../mesh/meshFrame';
import { LANDMARKS } from '../mesh/topology';

/** Trackers report a gap of a few millimetres between full lips that are closed. */
const MAX_CLOSED_GAP_METRES = 0.005;

/** Returns the distance between the widest points of the face, in metres. */
export function measureFaceWidth(vertices: Float32Array): number {
  return measureDistance(vertices, LANDMARKS.zygionLeft, LANDMARKS.zygionRight);
}

/** Returns the distance between the inner edges of the lips on the midline, in metres. */
export function measureLipGap(vertices: Float32Array): number {
  return measureDistance(vertices, LANDMARKS.stomionUpper, LANDMARKS.stomionLower);
}

/** Returns true when the lips are drawn apart, with the inside of the mouth between them. */
export function areLipsParted(vertices: Float32Array): boolean {
  return measureLipGap(vertices) > MAX_CLOSED_GAP_METRES;
}
