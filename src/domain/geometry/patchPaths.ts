import type { Guidance } from '../guidance/guidanceSchema';
import { getPatchOutline, PATCH_BAND_FRACTIONS, type OutlineRing } from './patchOutline';
import { formatCircle, formatUnits, UNIT_TOKENS, UNITS_PER_POINT } from './pathUnits';
import { measureFaceHeight, type ProjectedMesh } from './projectedMesh';

/** Mint has no soft edge: only its outline is drawn. */
const MINT_BAND_FRACTIONS = [PATCH_BAND_FRACTIONS[1]];
/** Radius of an isolated vertex's disc, per unit of band fraction and of face height. */
const DISC_RADIUS_RATIO = 0.016;

/** Returns `ring` without the edges that start at a hidden vertex. A mesh loop is kept whole. */
function getVisibleRing(ring: OutlineRing, visibility: Uint8Array): OutlineRing {
  const { innerIds, outerIds } = ring;
  let visibleCount = 0;
  for (let index = 0, count = innerIds.length; index < count; index++) {
    visibleCount += visibility[innerIds[index]];
  }
  if (visibleCount === innerIds.length || innerIds === outerIds) {
    return ring;
  }
  const isEdgeVisible = (_: number, index: number): boolean => visibility[innerIds[index]] === 1;
  return { innerIds: innerIds.filter(isEdgeVisible), outerIds: outerIds.filter(isEdgeVisible) };
}

/**
 * Returns, in path units, the closed quadratic B-spline whose control points lie at `fraction`
 * along the ring's edges. Control points are rounded to even units, so each midpoint is exact and
 * the `T` command recovers every control point by reflection without drift.
 */
export function formatRing(
  points: Float32Array,
  { innerIds, outerIds }: OutlineRing,
  fraction: number,
): string {
  const count = innerIds.length;
  if (count < 3) {
    return '';
  }
  const unitTokens = UNIT_TOKENS;
  const outerWeight = (fraction * UNITS_PER_POINT) / 2;
  const innerWeight = UNITS_PER_POINT / 2 - outerWeight;
  let path = 'M';
  let previousX = 0;
  let previousY = 0;
  for (let step = 0; step < count + 2; step++) {
    const innerOffset = innerIds[step % count] * 2;
    const outerOffset = outerIds[step % count] * 2;
    const halfX = (points[innerOffset] * innerWeight + points[outerOffset] * outerWeight) | 0;
    const halfY =
      (points[innerOffset + 1] * innerWeight + points[outerOffset + 1] * outerWeight) | 0;
    if (step > 0) {
      const x = previousX + halfX;
      const y = previousY + halfY;
      path += (unitTokens[x] ?? formatUnits(x)) + (unitTokens[y] ?? formatUnits(y));
      if (step < 3) {
        path += step === 1 ? `Q${formatUnits(halfX * 2)}${formatUnits(halfY * 2)}` : 'T';
      }
    }
    previousX = halfX;
    previousY = halfY;
  }
  return `${path}Z`;
}

/** Returns one path for each band of `items`, innermost first. The items share one colour. */
export function buildPatchBands(mesh: ProjectedMesh, items: readonly Guidance[]): string[] {
  const { points, visibility } = mesh;
  const outlines = items.map(getPatchOutline);
  const rings = outlines.flatMap(outline =>
    outline.rings.map(ring => getVisibleRing(ring, visibility)),
  );
  const discVertexIds = outlines.flatMap(outline =>
    outline.isolatedVertexIds.filter(vertexId => visibility[vertexId] === 1),
  );
  const fractions = items[0].colour === 'mint' ? MINT_BAND_FRACTIONS : PATCH_BAND_FRACTIONS;
  return fractions.map(fraction => {
    let path = '';
    for (const ring of rings) {
      path += formatRing(points, ring, fraction);
    }
    for (const vertexId of discVertexIds) {
      const radius = (0.35 + fraction) * DISC_RADIUS_RATIO * measureFaceHeight(mesh);
      path += formatCircle(points[vertexId * 2], points[vertexId * 2 + 1], radius);
    }
    return path;
  });
}
