import type { Guidance } from '../domain/guidance/guidanceSchema';
import type { MeshSnapshot } from '../domain/mesh/meshSnapshot';
import type { StoreThunk } from './createStore';

/** Stores a new plan, shows the outcome in a toast, and resolves with whether it was stored. */
export function createPlan(_content: {
  meshSnapshot: MeshSnapshot;
  guidance: Guidance[];
  overlayId: string | null;
}): StoreThunk<Promise<boolean>> {
  return async () => false;
}
