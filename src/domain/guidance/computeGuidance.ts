import { computeMidPlane } from '../measurement/symmetry';
import { assertValidVertices } from '../mesh/meshFrame';
import { MAX_GUIDANCE_COUNT, type Guidance } from './guidanceSchema';
import { MAX_MANUAL_COUNT } from './manualGuidance';
import { sortGuidance } from './stepOrder';
import { applySurfaceRule, getDeviationMagnitude } from './surfaceRules';
import { hasReservedSlot, SURFACES, type Surface } from './surfaces';

/** The items of one surface. The cap keeps or cuts them together. */
interface Candidate {
  surface: Surface;
  items: Guidance[];
}

function compareSlotPriority(first: Candidate, second: Candidate): number {
  return (
    Number(hasReservedSlot(second.surface)) - Number(hasReservedSlot(first.surface)) ||
    getDeviationMagnitude(second.items[0].measurement) -
      getDeviationMagnitude(first.items[0].measurement)
  );
}

/** Returns the candidates that fit in `slotCount` slots, in their original order. */
function applyCap(candidates: Candidate[], slotCount: number): Candidate[] {
  const keptCandidates = new Set<Candidate>();
  let freeSlotCount = slotCount;
  for (const candidate of [...candidates].sort(compareSlotPriority)) {
    if (candidate.items.length <= freeSlotCount) {
      keptCandidates.add(candidate);
      freeSlotCount -= candidate.items.length;
    }
  }
  return candidates.filter(candidate => keptCandidates.has(candidate));
}

/**
 * Runs AutoCorrect on `vertices` and returns its items with `manualItems` (oldest first), capped
 * and in the order shown. Throws a RangeError for an invalid or degenerate mesh.
 */
export function computeGuidance(vertices: Float32Array, manualItems: Guidance[] = []): Guidance[] {
  assertValidVertices(vertices);
  if (manualItems.length > MAX_MANUAL_COUNT) {
    throw new RangeError(
      `manualItems.length must be at most ${MAX_MANUAL_COUNT}, received ${manualItems.length}`,
    );
  }
  const midPlane = computeMidPlane(vertices);
  const candidates = SURFACES.map(surface => ({
    surface,
    items: applySurfaceRule(vertices, midPlane, surface),
  }));
  const keptCandidates = applyCap(candidates, MAX_GUIDANCE_COUNT - manualItems.length);
  return sortGuidance([...keptCandidates.flatMap(({ items }) => items), ...manualItems]);
}
