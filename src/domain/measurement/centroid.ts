import type { Vector3 } from '../mesh/meshFrame';

/** Returns the mean position of `vertexIds`, which must be non-empty. */
export function computeCentroid(vertices: Float32Array, vertexIds: readonly number[]): Vector3 {
  const count = vertexIds.length;
  let x = 0;
  let y = 0;
  let z = 0;
  for (let index = 0; index < count; index++) {
    const offset = vertexIds[index] * 3;
    x += vertices[offset];
    y += vertices[offset + 1];
    z += vertices[offset + 2];
  }
  return [x / count, y / count, z / count];
}
