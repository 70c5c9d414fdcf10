import { mat4 } from 'gl-matrix';
import type { NativeFrame } from '../../../../specs/NativeFaceTracker';
import { COORDINATE_COUNT, type Matrix4 } from '../../../domain/mesh/meshFrame';
import { resampleVertices } from '../../../domain/mesh/resampleVertices';
import { MIRROR_VERTEX_IDS } from '../../../domain/mesh/topology';
import type { MeshSample, RawFace } from '../../tracking/meshSource';

const X_REFLECTION = mat4.fromScaling(mat4.create(), [-1, 1, 1]);

function reflectOutput(matrix: Matrix4): Matrix4 {
  return mat4.multiply([], X_REFLECTION, matrix) as Matrix4;
}

function reflectInput(matrix: Matrix4): Matrix4 {
  return mat4.multiply([], matrix, X_REFLECTION) as Matrix4;
}

/** Negates x and swaps each vertex with its mirror vertex, which preserves IDs and winding. */
function reflectVertices(source: Float32Array): Float32Array {
  const vertices = new Float32Array(COORDINATE_COUNT);
  let offset = 0;
  for (const mirrorVertexId of MIRROR_VERTEX_IDS) {
    const sourceOffset = mirrorVertexId * 3;
    vertices[offset++] = -source[sourceOffset];
    vertices[offset++] = source[sourceOffset + 1];
    vertices[offset++] = source[sourceOffset + 2];
  }
  return vertices;
}

/** Returns a face at the same camera-space positions whose `transform` has no reflection. */
function removeReflection({ vertices, transform }: RawFace): RawFace {
  return mat4.determinant(transform) < 0
    ? { vertices: reflectVertices(resampleVertices(vertices)), transform: reflectInput(transform) }
    : { vertices, transform };
}

/**
 * Converts a frame of the mirrored picture to one of the unmirrored picture, in which +x is the
 * user's own left.
 *
 * ARCore mirrors in the projection (`projection[0] < 0`), so one more reflection cancels it. ARKit
 * pairs the mirrored picture with an ordinary projection, so the reflection moves into the
 * transform, and from there into the mesh unless the transform already contained one.
 */
export function decodeNativeFrame(frame: NativeFrame): Omit<MeshSample, 'isLowLight'> {
  const isProjectionMirrored = frame.projection[0] < 0;
  const projection = reflectOutput(frame.projection);
  return {
    projection: isProjectionMirrored ? projection : reflectInput(projection),
    faces: frame.faces.map(({ vertices, transform }) =>
      removeReflection({
        vertices: new Float32Array(vertices),
        transform: isProjectionMirrored ? transform : reflectOutput(transform),
      }),
    ),
  };
}
