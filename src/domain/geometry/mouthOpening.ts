import { measureDistance } from '../mesh/meshFrame';
import { LANDMARKS } from '../mesh/topology';

/** Trackers report a gap of a few millimetres between full lips that are closed. */
const MAX_CLOSED_GAP_METRES = 0.005;

/** Returns true when the lips are drawn apart, with the inside of the mouth between them. */
export function areLipsParted(vertices: Float32Array): boolean {
  return (
    measureDistance(vertices, LANDMARKS.stomionUpper, LANDMARKS.stomionLower) >
    MAX_CLOSED_GAP_METRES
  );
}
