import { vec3 } from 'gl-matrix';
import replayFaces from '../../dev/tracking/replayFaces.json';
import type { Effect, Guidance, RatioDef } from '../../src/domain/guidance/guidanceSchema';
import { createManualGuidance } from '../../src/domain/guidance/manualGuidance';
import { DEFAULT_TREATMENTS } from '../../src/domain/guidance/treatments';
import { RATIO_DEFS } from '../../src/domain/measurement/ratios';
import {
  getVertex,
  measureDistance,
  type MeshFrame,
  type Vector3,
} from '../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';
import { getRegionVertexIds } from '../../src/domain/mesh/regionMap';
import { VERTEX_COUNT } from '../../src/domain/mesh/topology';

export const REPLAY_FACE_IDS = replayFaces.map(({ id }) => id);

/** Returns a copy of a replay face. `face1` shows all six principles and `face6` a split pair. */
export function createReplayVertices(faceId = 'face1'): Float32Array {
  return new Float32Array(replayFaces.find(({ id }) => id === faceId)!.vertices);
}

/** Returns `face1`, facing the camera from 0.4 m. */
export function createMeshFrame(overrides: Partial<MeshFrame> = {}): MeshFrame {
  return {
    vertexCount: VERTEX_COUNT,
    vertices: createReplayVertices(),
    transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, -0.4, 1],
    capturedAt: '2027-01-07T09:30:00.000Z',
    ...overrides,
  };
}

export function createManualItem(
  id: string,
  effect: Effect = 'mattify',
  vertexIds = [600, 601, 603],
): Guidance {
  const option = DEFAULT_TREATMENTS[effect];
  return createManualGuidance({ id, vertexIds, option, vertices: REFERENCE_VERTICES });
}

export function getRatioDef(ratioId: string): RatioDef {
  return RATIO_DEFS.find(({ id }) => id === ratioId)!;
}

/** Returns a copy of `vertices` with a ratio's numerator resized about its midpoint to `value`. */
export function setRatioValue(
  vertices: Float32Array,
  ratioId: string,
  value: number,
): Float32Array {
  const { vertexA, vertexB, vertexC, vertexD } = getRatioDef(ratioId);
  const scale =
    (value * measureDistance(vertices, vertexC, vertexD)) /
    measureDistance(vertices, vertexA, vertexB);
  const a = getVertex(vertices, vertexA);
  const b = getVertex(vertices, vertexB);
  const result = vertices.slice();
  result.set(vec3.lerp([0, 0, 0], b, a, (1 + scale) / 2), vertexA * 3);
  result.set(vec3.lerp([0, 0, 0], a, b, (1 + scale) / 2), vertexB * 3);
  return result;
}

/** Returns a copy of `vertices` with `mapPosition` applied to every vertex. */
export function mapVertices(
  vertices: Float32Array,
  mapPosition: (position: Vector3, vertexId: number) => ArrayLike<number>,
): Float32Array {
  const result = vertices.slice();
  for (let vertexId = 0; vertexId < VERTEX_COUNT; vertexId++) {
    result.set(mapPosition(getVertex(vertices, vertexId), vertexId), vertexId * 3);
  }
  return result;
}

/** Returns a copy of `vertices` with one mapped region moved by `offset`, in metres. */
export function translateRegion(
  vertices: Float32Array,
  region: string,
  offset: Vector3,
): Float32Array {
  const vertexIds = getRegionVertexIds(region);
  return mapVertices(vertices, (position, vertexId) =>
    vertexIds.includes(vertexId) ? vec3.add(position, position, offset) : position,
  );
}
