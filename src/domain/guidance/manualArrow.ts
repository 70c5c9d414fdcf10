import { vec2 } from 'gl-matrix';
import { computeCentroid } from '../measurement/centroid';
import { measureFaceWidth } from '../measurement/landmarkDistances';
import type { Segment } from '../measurement/ratios';
import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import { MIDLINE_VERTEX_IDS, MIRROR_VERTEX_IDS } from '../mesh/topology';
import { hasStrokeOnBothSides } from './arrows';
import type { Effect } from './guidanceSchema';
import { parseRegion } from './surfaces';

/** A position or direction in the frontal plane of face space. */
type Vector2 = [x: number, y: number];

/** Fractions of the face width. */
const ARROW_LENGTH = 0.14;
const MIN_ARROW_LENGTH = 0.09;

/** Stroke direction on the +x side of the face, so +x is outward. */
const EFFECT_STROKES: Record<Effect, Vector2> = {
  advance: [2, 1],
  recede: [1, 0],
  lift: [1, 1],
  soften: [2, 1],
  warm: [1, 0],
  mattify: [0, -1],
  keepNatural: [1, 0],
  select: [1, 0],
};

const ALL_VERTEX_IDS = [...MIRROR_VERTEX_IDS.keys()];

function getFrontalPosition(vertices: Float32Array, vertexId: number): Vector2 {
  return [vertices[vertexId * 3], vertices[vertexId * 3 + 1]];
}

/** Light and shade follow the form under them, so on a review surface they take its stroke. */
function getStrokeDirection(region: string, effect: Effect): Vector2 {
  const surface = parseRegion(region)?.surface;
  const direction: Vector2 = [...EFFECT_STROKES[effect]];
  if (surface && (effect === 'advance' || effect === 'recede')) {
    const [from, to] = surface.arrow.map(vertexId =>
      getFrontalPosition(REFERENCE_VERTICES, vertexId),
    );
    vec2.subtract(direction, to, from);
  }
  vec2.normalize(direction, direction);
  return direction;
}

function measureFrontalDistance(vertices: Float32Array, vertexId: number, point: number[]): number {
  return Math.hypot(vertices[vertexId * 3] - point[0], vertices[vertexId * 3 + 1] - point[1]);
}

function findNearestId(vertices: Float32Array, candidateIds: number[], point: number[]): number {
  const distances = candidateIds.map(id => measureFrontalDistance(vertices, id, point));
  return candidateIds[distances.indexOf(Math.min(...distances))];
}

/** Returns the `vertexIds` that satisfy `predicate`, or all of them when none does. */
function filterIdsWithFallback(
  vertexIds: number[],
  predicate: (vertexId: number) => boolean,
): number[] {
  const preferredIds = vertexIds.filter(predicate);
  return preferredIds.length > 0 ? preferredIds : vertexIds;
}

/**
 * Returns an arrow that runs through the middle of `selection` along the stroke of `effect`. A
 * selection in two halves gets it on the larger one. Its tip is selected; its tail is any vertex.
 */
export function computeManualArrow(
  vertices: Float32Array,
  selection: ReadonlySet<number>,
  region: string,
  effect: Effect,
): Segment {
  const selectedIds = [...selection];
  const [midlineX] = computeCentroid(vertices, MIDLINE_VERTEX_IDS);
  const sideSign = computeCentroid(vertices, selectedIds)[0] < midlineX ? -1 : 1;
  const isMirrored = hasStrokeOnBothSides(region);
  const isCentral = !isMirrored && MIDLINE_VERTEX_IDS.some(id => selection.has(id));
  const sideIds = filterIdsWithFallback(
    selectedIds,
    id => isCentral || (vertices[id * 3] - midlineX) * sideSign >= 0,
  );

  const faceWidth = measureFaceWidth(vertices);
  const [strokeX, strokeY] = getStrokeDirection(region, effect);
  const computeStrokePosition = (vertexId: number, length: number): Vector2 => {
    const [x, y] = getFrontalPosition(vertices, vertexId);
    return [x + sideSign * strokeX * length * faceWidth, y + strokeY * length * faceWidth];
  };

  const centreId = findNearestId(vertices, sideIds, computeCentroid(vertices, sideIds));
  const tipIds = isMirrored
    ? filterIdsWithFallback(sideIds, id => selection.has(MIRROR_VERTEX_IDS[id]))
    : sideIds;
  const tipId = findNearestId(vertices, tipIds, computeStrokePosition(centreId, ARROW_LENGTH / 2));
  const tip = getFrontalPosition(vertices, tipId);
  const tailIds = filterIdsWithFallback(
    ALL_VERTEX_IDS,
    id => measureFrontalDistance(vertices, id, tip) >= MIN_ARROW_LENGTH * faceWidth,
  );
  return [findNearestId(vertices, tailIds, computeStrokePosition(tipId, -ARROW_LENGTH)), tipId];
}
