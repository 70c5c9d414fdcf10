import type { Effect, Guidance } from '../../guidance/guidanceSchema';
import { areLipsParted } from '../../measurement/landmarkDistances';
import { memoiseByReference } from '../../memoiseByReference';
import { getRegionVertexIds } from '../../mesh/regionMap';
import { LANDMARKS, LOOPS } from '../../mesh/topology';
import type { AffineMatrix } from '../faceChart/chartTypes';
import { formatLoop } from '../patchPaths';
import { UNITS_PER_POINT } from '../pathUnits';
import { getVertexPoint, measureFaceHeight, type ProjectedMesh } from '../projectedMesh';
import { findSilhouetteVertexIds } from '../silhouette';
import { measureSpread } from './pointSpread';
import { getVertexClusters } from './vertexClusters';

/** The effects that put a product on the skin. Effect view draws nothing for the others. */
export const PRODUCT_EFFECTS = ['advance', 'recede', 'lift', 'soften', 'warm', 'mattify'] as const;
export type ProductEffect = (typeof PRODUCT_EFFECTS)[number];

/** A soft-edged ellipse: the unit circle under `transform`, in path units. */
interface EffectSpot {
  transform: AffineMatrix;
  /** Below 1 where the spot's vertices are scattered or face away from the camera. */
  strength: number;
}

/** The radii at which a spot has faded out, in standard deviations; a sweep tapers lengthways. */
const MAJOR_RADIUS = 3.25;
const MINOR_RADIUS = 2.7;
/** How far blending carries a product past its vertices, as a share of the face's height. */
const BLEND_DEVIATION_RATIO = 0.033;

const LIP_VERTEX_IDS = new Set(getRegionVertexIds('lips'));

/** The top of the outer loop, which crosses a real forehead below the hairline. */
const TOP_EDGE_VERTEX_IDS = [...LOOPS.outer.slice(-7), ...LOOPS.outer.slice(0, 8)];

/** Only contour may fade out over hair, so other products are centred below the top edge. */
const getSpotVertexIds = memoiseByReference(({ effect, vertexIds }: Guidance): number[] => {
  const lowerIds = vertexIds.filter(vertexId => !TOP_EDGE_VERTEX_IDS.includes(vertexId));
  return effect === 'recede' || lowerIds.length === 0 ? vertexIds : lowerIds;
});

export function isProductEffect(effect: Effect): effect is ProductEffect {
  return PRODUCT_EFFECTS.some(productEffect => productEffect === effect);
}

/** Returns how much of the lips an item tints. A tint on the lips stops at their border. */
export const getLipCoverage = memoiseByReference(
  ({ effect, vertexIds }: Guidance): 'none' | 'partial' | 'full' => {
    const lipVertexCount = vertexIds.filter(vertexId => LIP_VERTEX_IDS.has(vertexId)).length;
    if (effect !== 'warm' || lipVertexCount < vertexIds.length / 2) {
      return 'none';
    }
    return lipVertexCount < LIP_VERTEX_IDS.size * 0.75 ? 'partial' : 'full';
  },
);

/** Fits an ellipse to each cluster of `item` as projected, so it foreshortens with the head. */
export function layOutEffectSpots(mesh: ProjectedMesh, item: Guidance): EffectSpot[] {
  const { points, visibility } = mesh;
  const blendVariance = (measureFaceHeight(mesh) * BLEND_DEVIATION_RATIO) ** 2;
  return getVertexClusters(getSpotVertexIds(item)).map(vertexIds => {
    const { x, y, angle, majorVariance, minorVariance } = measureSpread(points, 2, vertexIds);
    const majorDeviation = Math.sqrt(majorVariance + blendVariance);
    const minorDeviation = Math.sqrt(minorVariance + blendVariance);
    const density = (vertexIds.length * blendVariance) / (majorDeviation * minorDeviation);
    const major = majorDeviation * MAJOR_RADIUS * UNITS_PER_POINT;
    const minor = minorDeviation * MINOR_RADIUS * UNITS_PER_POINT;
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    let visibleCount = 0;
    for (let index = 0; index < vertexIds.length; index++) {
      visibleCount += visibility[vertexIds[index]];
    }
    return {
      transform: [
        major * cosine,
        major * sine,
        -minor * sine,
        minor * cosine,
        x * UNITS_PER_POINT,
        y * UNITS_PER_POINT,
      ],
      strength: (Math.min(density ** 2, 1) * visibleCount) / vertexIds.length,
    };
  });
}

function formatLoops(mesh: ProjectedMesh, loops: readonly number[][]): string {
  return loops.map(loop => formatLoop(mesh, loop)).join('');
}

/**
 * Returns the skin in path units, with its top edge raised by `foreheadRatio` of the face's height.
 * Its holes wind against the outline, so either fill rule leaves them clear.
 */
export function buildSkinPath(mesh: ProjectedMesh, foreheadRatio: number): string {
  const top = getVertexPoint(mesh, LANDMARKS.meshTop);
  const chin = getVertexPoint(mesh, LANDMARKS.menton);
  const points = mesh.points.slice();
  for (const vertexId of TOP_EDGE_VERTEX_IDS) {
    points[vertexId * 2] += (top.x - chin.x) * foreheadRatio;
    points[vertexId * 2 + 1] += (top.y - chin.y) * foreheadRatio;
  }
  const holes = [LOOPS.eyeLeft, LOOPS.eyeRight, LOOPS.mouth];
  return formatLoops({ ...mesh, points }, [findSilhouetteVertexIds(points), ...holes]);
}

const PARTED_LIP_LOOPS = [LOOPS.vermilion, [...LOOPS.mouth].reverse()];

/** Returns the lips in path units, without an open mouth. */
export function buildLipPath(mesh: ProjectedMesh): string {
  return formatLoops(mesh, areLipsParted(mesh.vertices) ? PARTED_LIP_LOOPS : [LOOPS.vermilion]);
}
