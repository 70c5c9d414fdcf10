import { mat3, vec3 } from 'gl-matrix';
import type { Point, Size } from '../../src/domain/geometry/shapes';
import type { Matrix4 } from '../../src/domain/mesh/meshFrame';
import { QR_SIDE_METRES } from '../../src/domain/pairing/qrPayload';

/** Browsers give no lens data. This is across the longer side of the image, in radians. */
const ASSUMED_FIELD_OF_VIEW = (70 * Math.PI) / 180;

/**
 * Returns the parallelogram whose corners lie on `rays`, up to scale, or null when no such shape is
 * in front of the camera. Its diagonals share a midpoint, so a = b − c + d fixes the depths.
 */
function fitParallelogram([a, b, c, d]: vec3[]): vec3[] | null {
  const inverse = mat3.invert([], [...b, ...vec3.negate([], c), ...d]);
  const depths = inverse && [1, ...vec3.transformMat3([], a, inverse)];
  return depths?.every(depth => depth > 0)
    ? [a, b, c, d].map((ray, index) => vec3.scale([], ray, depths[index]))
    : null;
}

/**
 * Returns the matrix from QR space to camera space, where the camera looks along −z, or null when
 * `corners` are degenerate. They are in pixels, clockwise from the symbol's top left.
 */
export function estimateQrPose(corners: readonly Point[], { width, height }: Size): Matrix4 | null {
  const focalLength = Math.max(width, height) / 2 / Math.tan(ASSUMED_FIELD_OF_VIEW / 2);
  const positions = fitParallelogram(
    corners.map(({ x, y }) => [x - width / 2, height / 2 - y, -focalLength]),
  );
  if (!positions) {
    return null;
  }
  const [topLeft, topRight, bottomRight, bottomLeft] = positions;
  const right = vec3.subtract([], topRight, topLeft);
  const up = vec3.subtract([], topLeft, bottomLeft);
  const normal = vec3.cross([], right, up);
  const metresPerUnit = QR_SIDE_METRES / Math.sqrt(vec3.length(normal));
  const centre = vec3.scale([], vec3.lerp([], topLeft, bottomRight, 0.5), metresPerUnit);
  const axes = [vec3.cross([], up, normal), up, normal];
  return [...axes.flatMap(axis => [...vec3.normalize([], axis), 0]), ...centre, 1];
}
