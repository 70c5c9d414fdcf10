import { getRegionVertexIds } from '../mesh/regionMap';
import { mirrorArrow } from './arrows';
import type { Effect, Guidance, Measurement } from './guidanceSchema';
import { getReason } from './regionPhrases';
import { formatRegion, listMappedRegions, type SurfaceRegion } from './surfaces';
import { DEFAULT_TREATMENTS } from './treatments';

/** Creates the automatic item that applies `effect` to a surface, or to one side of a split pair. */
export function createSurfaceGuidance(
  surfaceRegion: SurfaceRegion,
  effect: Effect,
  measurement?: Measurement,
): Guidance {
  const { surface, side } = surfaceRegion;
  const { colour, productCategory } = DEFAULT_TREATMENTS[effect];
  const region = formatRegion(surfaceRegion);
  const [arrowFrom, arrowTo] = side === 'Right' ? mirrorArrow(surface.arrow) : surface.arrow;
  return {
    id: `${region}-${effect}`,
    colour,
    region,
    vertexIds: listMappedRegions(surfaceRegion)
      .flatMap(getRegionVertexIds)
      .sort((first, second) => first - second),
    effect,
    reason: getReason(region, effect, side !== undefined),
    productCategory: (effect === 'advance' && surface.advanceProduct) || productCategory,
    source: 'auto',
    arrowFrom,
    arrowTo,
    ...(measurement && { measurement }),
  };
}
