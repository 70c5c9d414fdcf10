import { mat4 } from 'gl-matrix';
import { getVertex, type Matrix4, type TrackedFrame } from '../mesh/meshFrame';
import { LANDMARKS, VERTEX_COUNT } from '../mesh/topology';

/** The part of the face plane that covers the view, in multiples of the mesh's height. */
export interface Framing {
  width: number;
  height: number;
  /** Offset of the picture's centre from the mesh's centre; positive is up. */
  offsetY: number;
}

const PORTRAIT_FRAMING: Framing = { width: 1.7, height: 1.7, offsetY: 0.08 };

const CAMERA_DISTANCE_METRES = 0.4;

/**
 * Places `vertices` before a fixed frontal camera. The projection is orthographic, so the screen
 * matrix is affine and a face chart that was built once can be placed with an SVG transform.
 */
export function createFrontalFrame(
  vertices: Float32Array,
  framing: Framing = PORTRAIT_FRAMING,
): TrackedFrame {
  const [topX, topY] = getVertex(vertices, LANDMARKS.meshTop);
  const [chinX, chinY] = getVertex(vertices, LANDMARKS.menton);
  const meshHeight = topY - chinY;
  const halfWidth = (framing.width * meshHeight) / 2;
  const halfHeight = (framing.height * meshHeight) / 2;
  const transform: Matrix4 = [];
  mat4.fromTranslation(transform, [
    -(topX + chinX) / 2,
    -(topY + chinY) / 2,
    -CAMERA_DISTANCE_METRES,
  ]);
  const centreY = framing.offsetY * meshHeight;
  const projection: Matrix4 = [];
  mat4.ortho(projection, -halfWidth, halfWidth, centreY - halfHeight, centreY + halfHeight, 0, 1);
  const capturedAt = new Date(0).toISOString();
  return { frame: { vertexCount: VERTEX_COUNT, vertices, transform, capturedAt }, projection };
}
