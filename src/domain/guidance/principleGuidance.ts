import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import { LANDMARKS, NEIGHBOUR_VERTEX_IDS } from '../mesh/topology';
import type { Effect, Guidance } from './guidanceSchema';
import { createManualGuidance } from './manualGuidance';
import { createSurfaceGuidance } from './surfaceGuidance';
import { SURFACES, type SurfaceId } from './surfaces';
import { DEFAULT_TREATMENTS } from './treatments';

const EXAMPLE_SURFACE_IDS: Record<Exclude<Effect, 'select'>, SurfaceId[]> = {
  advance: ['cheekbone', 'chin', 'underEye'],
  recede: ['temple', 'cheekHollow', 'jaw'],
  lift: ['cheekToTemple'],
  soften: ['temple', 'cheekToTemple'],
  warm: ['lips'],
  mattify: ['foreheadCentre', 'noseTip'],
  keepNatural: ['underEye', 'noseSide'],
};

/** Returns items that show where `effect` typically goes. They hold no measurement. */
export function createPrincipleGuidance(effect: Effect): Guidance[] {
  if (effect === 'select') {
    return [
      createManualGuidance({
        id: 'example-select',
        vertexIds: [LANDMARKS.cheekApexLeft, ...NEIGHBOUR_VERTEX_IDS[LANDMARKS.cheekApexLeft]],
        option: DEFAULT_TREATMENTS.select,
        vertices: REFERENCE_VERTICES,
      }),
    ];
  }
  return SURFACES.filter(({ id }) => EXAMPLE_SURFACE_IDS[effect].includes(id)).map(surface =>
    createSurfaceGuidance({ surface }, effect),
  );
}

/** An example plan that shows the five principles that use a product, for illustrations. */
export const EXAMPLE_GUIDANCE: readonly Guidance[] = (
  ['advance', 'recede', 'lift', 'warm', 'mattify'] as const
)
  .flatMap(createPrincipleGuidance)
  .filter(({ region }) => region !== 'underEye' && region !== 'jaw');
