import * as v from 'valibot';
import { assertValidVertices } from '../mesh/meshFrame';
import { vertexIdSchema } from '../mesh/meshSnapshot';
import { getRegionVertexIds } from '../mesh/regionMap';
import { VERTEX_COUNT } from '../mesh/topology';
import { MAX_GUIDANCE_COUNT, type Guidance } from './guidanceSchema';
import { computeManualArrow } from './manualArrow';
import { getReason } from './regionPhrases';
import { GENERAL_REGION, hasReservedSlot, listMappedRegions, SURFACES } from './surfaces';
import { DEFAULT_TREATMENTS, type Treatment } from './treatments';

export const MAX_MANUAL_COUNT = MAX_GUIDANCE_COUNT - SURFACES.filter(hasReservedSlot).length;

export type PaintOption = Treatment;

/** In legend order, each colour's default first. */
export const PAINT_OPTIONS: readonly PaintOption[] = [
  DEFAULT_TREATMENTS.advance,
  DEFAULT_TREATMENTS.recede,
  DEFAULT_TREATMENTS.lift,
  DEFAULT_TREATMENTS.soften,
  DEFAULT_TREATMENTS.warm,
  DEFAULT_TREATMENTS.keepNatural,
  DEFAULT_TREATMENTS.mattify,
  { ...DEFAULT_TREATMENTS.mattify, productCategory: 'settingPowder' },
  DEFAULT_TREATMENTS.select,
];

interface ManualGuidanceInput {
  id: string;
  vertexIds: readonly number[];
  option: PaintOption;
  vertices: Float32Array;
}

function assertValidSelection(vertexIds: readonly number[]): void {
  if (vertexIds.length === 0) {
    throw new RangeError('vertexIds must hold at least 1 vertex ID, received 0');
  }
  const index = vertexIds.findIndex(vertexId => !v.is(vertexIdSchema, vertexId));
  if (index >= 0) {
    throw new RangeError(
      `vertexIds[${index}] must be an integer from 0 to ${VERTEX_COUNT - 1}, received ${vertexIds[index]}`,
    );
  }
}

/**
 * Returns a paired surface when each side holds over a third of `selection`, else the mapped
 * region that holds over half of it, else the general region.
 */
function findMajorityRegion(selection: ReadonlySet<number>): string {
  const computeShare = (region: string): number =>
    getRegionVertexIds(region).filter(vertexId => selection.has(vertexId)).length / selection.size;
  for (const surface of SURFACES) {
    const regions = listMappedRegions({ surface });
    if (surface.isPaired && regions.every(region => computeShare(region) > 1 / 3)) {
      return surface.id;
    }
    const majorityRegion = regions.find(region => computeShare(region) > 1 / 2);
    if (majorityRegion) {
      return majorityRegion;
    }
  }
  return GENERAL_REGION;
}

/** Turns painted `vertexIds` into a manual item. Throws a RangeError when there are none. */
export function createManualGuidance({
  id,
  vertexIds,
  option: { colour, effect, productCategory },
  vertices,
}: ManualGuidanceInput): Guidance {
  assertValidSelection(vertexIds);
  assertValidVertices(vertices);
  const selection = new Set([...vertexIds].sort((first, second) => first - second));
  const region = findMajorityRegion(selection);
  const [arrowFrom, arrowTo] = computeManualArrow(vertices, selection, region, effect);
  return {
    id,
    colour,
    region,
    vertexIds: [...selection],
    effect,
    reason: getReason(region, effect),
    productCategory,
    source: 'manual',
    arrowFrom,
    arrowTo,
  };
}
