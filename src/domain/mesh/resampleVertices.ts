import mesh468Map from '../../assets/mesh/mesh468Map.json';
import { COORDINATE_COUNT } from './meshFrame';

/** Coordinate count of the 468-vertex mesh that ARCore and MediaPipe report. */
export const SPARSE_COORDINATE_COUNT = 468 * 3;

const SOURCE_OFFSETS = mesh468Map.sourceVertexIds.map(vertexId => vertexId * 3);

/** Returns the 1220-vertex form of a 468-vertex mesh; a 1220-vertex mesh is returned unchanged. */
export function resampleVertices(source: Float32Array): Float32Array {
  if (source.length === COORDINATE_COUNT) {
    return source;
  }
  if (source.length !== SPARSE_COORDINATE_COUNT) {
    throw new RangeError(
      `vertices.length must be ${SPARSE_COORDINATE_COUNT} or ${COORDINATE_COUNT}, received ${source.length}`,
    );
  }
  const { weights } = mesh468Map;
  const vertices = new Float32Array(COORDINATE_COUNT);
  for (let offset = 0, count = vertices.length; offset < count; offset += 3) {
    const a = SOURCE_OFFSETS[offset];
    const b = SOURCE_OFFSETS[offset + 1];
    const c = SOURCE_OFFSETS[offset + 2];
    const weightA = weights[offset];
    const weightB = weights[offset + 1];
    const weightC = weights[offset + 2];
    vertices[offset] = source[a] * weightA + source[b] * weightB + source[c] * weightC;
    vertices[offset + 1] =
      source[a + 1] * weightA + source[b + 1] * weightB + source[c + 1] * weightC;
    vertices[offset + 2] =
      source[a + 2] * weightA + source[b + 2] * weightB + source[c + 2] * weightC;
  }
  return vertices;
}
