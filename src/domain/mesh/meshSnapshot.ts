import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';
import { assertValidVertices, COORDINATE_COUNT, type MeshFrame } from './meshFrame';
import { VERTEX_COUNT } from './topology';

const VERTICES_BASE64_LENGTH = (COORDINATE_COUNT * Float32Array.BYTES_PER_ELEMENT * 4) / 3;

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const vertexIdSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(VERTEX_COUNT - 1),
);

export const matrix4Schema = v.pipe(v.array(finiteNumberSchema), v.length(16));

export const verticesBase64Schema = v.pipe(
  v.string(),
  v.length(VERTICES_BASE64_LENGTH),
  v.base64(),
);

export const meshSnapshotSchema = v.object({
  vertexCount: v.literal(VERTEX_COUNT),
  verticesBase64: verticesBase64Schema,
  transform: matrix4Schema,
  capturedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** The serialisable form of a `MeshFrame`, used by the store and the database. */
export type MeshSnapshot = v.InferOutput<typeof meshSnapshotSchema>;

/** Encodes `vertices` as little-endian Float32, the byte order of every supported device. */
export function encodeVertices(vertices: Float32Array): string {
  return fromByteArray(new Uint8Array(vertices.buffer, vertices.byteOffset, vertices.byteLength));
}

/** Inverse of `encodeVertices`. Throws when the byte count is not a multiple of 4. */
export function decodeVertices(verticesBase64: string): Float32Array {
  return new Float32Array(toByteArray(verticesBase64).buffer);
}

const decodedFrames = new WeakMap<MeshSnapshot, MeshFrame>();

export function encodeMeshFrame(frame: MeshFrame): MeshSnapshot {
  const { vertices, ...metadata } = frame;
  const snapshot = { ...metadata, verticesBase64: encodeVertices(vertices) };
  decodedFrames.set(snapshot, frame);
  return snapshot;
}

/** Returns the same `MeshFrame` for the same `snapshot` object. Throws on invalid vertices. */
export function decodeMeshSnapshot(snapshot: MeshSnapshot): MeshFrame {
  let frame = decodedFrames.get(snapshot);
  if (!frame) {
    const { verticesBase64, ...metadata } = snapshot;
    frame = { ...metadata, vertices: decodeVertices(verticesBase64) };
    assertValidVertices(frame.vertices);
    decodedFrames.set(snapshot, frame);
  }
  return frame;
}
