import { mat4 } from 'gl-matrix';
import type { Matrix4, TrackedFrame, Vector3 } from '../mesh/meshFrame';
import { VERTEX_COUNT } from '../mesh/topology';
import type { Point, Size } from './shapes';
import type { Viewport } from './viewport';

/** How the picture is placed in a view. It always covers the view, centred, before `viewport`. */
export interface ViewGeometry extends Size {
  mirror: boolean;
  viewport: Viewport;
}

/** No camera picture is narrower than this, so a view of this aspect ratio magnifies none. */
const MIN_PICTURE_ASPECT = 9 / 16;

/**
 * Returns the size of the camera view for a stage. It overhangs a narrow stage, so that the picture
 * still reaches the edges when it shrinks to fit above a sheet.
 */
export function getPictureSize({ width, height }: Size): Size {
  return {
    width: Math.max(width, height * MIN_PICTURE_ASPECT),
    height,
  };
}

/** Returns the homogeneous matrix from face space to view points, with +y down. */
export function computeScreenMatrix(
  { frame, projection }: TrackedFrame,
  { width, height, mirror, viewport }: ViewGeometry,
): Matrix4 {
  const pictureAspect = Math.abs(projection[5] / projection[0]);
  const picture = getPictureSize({ width, height });
  const halfPictureHeight =
    (Math.max(picture.height, picture.width / pictureAspect) * viewport.scale) / 2;
  const matrix: Matrix4 = [];
  mat4.fromTranslation(matrix, [
    width / 2 + viewport.translateX,
    height / 2 + viewport.translateY,
    0,
  ]);
  mat4.scale(matrix, matrix, [
    halfPictureHeight * pictureAspect * (mirror ? -1 : 1),
    -halfPictureHeight,
    1,
  ]);
  mat4.multiply(matrix, matrix, projection);
  mat4.multiply(matrix, matrix, frame.transform);
  return matrix;
}

/** Projects one face-space position with a matrix from `computeScreenMatrix`. */
export function projectPosition(matrix: Matrix4, position: Vector3): Point {
  const x = position[0];
  const y = position[1];
  const z = position[2];
  const w = matrix[3] * x + matrix[7] * y + matrix[11] * z + matrix[15];
  return {
    x: (matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12]) / w,
    y: (matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13]) / w,
  };
}

/** Bulk form of `projectPosition`: returns flat `[x, y, …]` and allocates nothing per vertex. */
export function projectVertices(vertices: Float32Array, matrix: Matrix4): Float32Array {
  const [xx, yx, , wx, xy, yy, , wy, xz, yz, , wz, xOffset, yOffset, , wOffset] = matrix;
  const points = new Float32Array(VERTEX_COUNT * 2);
  for (let source = 0, target = 0, count = points.length; target < count;) {
    const x = vertices[source++];
    const y = vertices[source++];
    const z = vertices[source++];
    const w = wx * x + wy * y + wz * z + wOffset;
    points[target++] = (xx * x + xy * y + xz * z + xOffset) / w;
    points[target++] = (yx * x + yy * y + yz * z + yOffset) / w;
  }
  return points;
}
