import { VERTEX_COUNT } from './topology';

export const COORDINATE_COUNT = VERTEX_COUNT * 3;

/** A column-major 4×4 matrix. */
export type Matrix4 = number[];

export type Vector3 = [x: number, y: number, z: number];

export interface MeshFrame {
  vertexCount: number;
  /** Flat `[x, y, z, …]` in metres, in face space: +y up, +z out of the face. Never mutated. */
  vertices: Float32Array;
  /** Face space to camera space; the camera looks along −z. */
  transform: Matrix4;
  capturedAt: string;
}

/** A frame with the projection of the unmirrored picture that it belongs to. */
export interface TrackedFrame {
  frame: MeshFrame;
  projection: Matrix4;
}

/** Returns false when any of `values` is NaN or infinite. */
export function hasOnlyFiniteValues(values: ArrayLike<number>): boolean {
  let sum = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    sum += values[index];
  }
  return Number.isFinite(sum);
}

/** Throws unless `vertices` holds 1220 finite positions. */
export function assertValidVertices(vertices: ArrayLike<number>): void {
  if (vertices.length !== COORDINATE_COUNT) {
    throw new RangeError(
      `vertices.length must be ${COORDINATE_COUNT}, received ${vertices.length}`,
    );
  }
  if (!hasOnlyFiniteValues(vertices)) {
    const index = Array.from(vertices).findIndex(value => !Number.isFinite(value));
    throw new RangeError(`vertices[${index}] must be finite, received ${vertices[index]}`);
  }
}

export function getVertex(vertices: Float32Array, vertexId: number): Vector3 {
  const offset = vertexId * 3;
  return [vertices[offset], vertices[offset + 1], vertices[offset + 2]];
}

/** Returns the distance between two vertices, in metres. */
export function measureDistance(vertices: Float32Array, firstId: number, secondId: number): number {
  return Math.hypot(
    vertices[firstId * 3] - vertices[secondId * 3],
    vertices[firstId * 3 + 1] - vertices[secondId * 3 + 1],
    vertices[firstId * 3 + 2] - vertices[secondId * 3 + 2],
  );
}
