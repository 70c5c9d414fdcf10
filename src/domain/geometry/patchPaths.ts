import type { Guidance } from '../guidance/guidanceSchema';
import { getPatchOutline, hasSoftEdge, PATCH_BAND_FRACTIONS } from './patchOutline';
import { formatCircle, formatUnits, UNIT_TOKENS, UNITS_PER_POINT } from './pathUnits';
import { getVertexPoint, measureFaceHeight, type ProjectedMesh } from './projectedMesh';
import { projectRing } from './ringControlPoints';

/** Radius of an isolated vertex's disc, per unit of band fraction and of face height. */
const DISC_RADIUS_RATIO = 0.016;

/**
 * Returns the closed quadratic B-spline of `controls` at `fraction`, in path units. Control points
 * are even, so each midpoint is exact and the `T` command recovers them without drift.
 */
function formatSpline(controls: readonly number[], fraction: number): string {
  const count = controls.length;
  if (count < 12) {
    return '';
  }
  const unitTokens = UNIT_TOKENS;
  const fixedFraction = Math.round(fraction * 256);
  let path = 'M';
  let previousX = 0;
  let previousY = 0;
  for (let step = 0; step < count + 8; step += 4) {
    const index = step % count;
    const halfX = controls[index] + ((controls[index + 2] * fixedFraction + 128) >> 8);
    const halfY = controls[index + 1] + ((controls[index + 3] * fixedFraction + 128) >> 8);
    if (step > 0) {
      const x = previousX + halfX;
      const y = previousY + halfY;
      path += (unitTokens[x] ?? formatUnits(x)) + (unitTokens[y] ?? formatUnits(y));
      if (step <= 8) {
        path += step === 4 ? `Q${formatUnits(halfX * 2)}${formatUnits(halfY * 2)}` : 'T';
      }
    }
    previousX = halfX;
    previousY = halfY;
  }
  return `${path}Z`;
}

/** Returns a closed smooth curve along a loop of vertices, in path units. */
export function formatLoop(mesh: ProjectedMesh, vertexIds: readonly number[]): string {
  const { points } = mesh;
  const weight = UNITS_PER_POINT / 2;
  const controls: number[] = [];
  for (let index = 0, count = vertexIds.length; index < count; index++) {
    const offset = vertexIds[index] * 2;
    controls.push((points[offset] * weight) | 0, (points[offset + 1] * weight) | 0, 0, 0);
  }
  return formatSpline(controls, 0);
}

/** Returns one path for each band of `items`, innermost first. The items share one colour. */
export function buildPatchBands(mesh: ProjectedMesh, items: readonly Guidance[]): string[] {
  const fractions = hasSoftEdge(items) ? PATCH_BAND_FRACTIONS : [PATCH_BAND_FRACTIONS[1]];
  const bands = fractions.map(() => '');
  for (const item of items) {
    const { rings, isolatedVertexIds } = getPatchOutline(item);
    for (const ring of rings) {
      // Every band follows a mesh loop exactly.
      const loopPath = ring.innerIds === ring.outerIds ? formatLoop(mesh, ring.innerIds) : null;
      const controls = loopPath ? [] : projectRing(mesh, ring);
      for (let bandIndex = 0; bandIndex < bands.length; bandIndex++) {
        bands[bandIndex] += loopPath ?? formatSpline(controls, fractions[bandIndex]);
      }
    }
    for (const vertexId of isolatedVertexIds) {
      if (mesh.visibility[vertexId] === 1) {
        const { x, y } = getVertexPoint(mesh, vertexId);
        const unitRadius = DISC_RADIUS_RATIO * measureFaceHeight(mesh);
        fractions.forEach((fraction, bandIndex) => {
          bands[bandIndex] += formatCircle(x, y, (0.35 + fraction) * unitRadius);
        });
      }
    }
  }
  return bands;
}
