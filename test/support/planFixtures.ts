import { computeGuidance } from '../../src/domain/guidance/computeGuidance';
import { encodeMeshFrame } from '../../src/domain/mesh/meshSnapshot';
import type { Plan } from '../../src/domain/plan/planSchema';
import { createManualItem, createMeshFrame } from './meshFixtures';

const FRAME = createMeshFrame();

const SAVED_PLAN: Plan = {
  id: 'plan-1',
  name: 'Soft daytime',
  createdAt: '2027-01-07T09:30:00.000Z',
  updatedAt: '2027-01-07T09:30:00.000Z',
  meshSnapshot: encodeMeshFrame(FRAME),
  guidance: computeGuidance(FRAME.vertices, [createManualItem('manual-1')]),
  overlayId: null,
  notes: '',
  status: 'saved',
};

/** Returns the twelve-item plan of `face1`, one item of which is manual. */
export function createSavedPlan(overrides: Partial<Plan> = {}): Plan {
  return { ...SAVED_PLAN, ...overrides };
}

/** Returns "Plan 1" to "Plan `planCount`", each a minute newer than the one before. */
export function createSavedPlans(planCount: number): Plan[] {
  return Array.from({ length: planCount }, (_, index) =>
    createSavedPlan({
      id: `plan-${index + 1}`,
      name: `Plan ${index + 1}`,
      createdAt: new Date(Date.parse(SAVED_PLAN.createdAt) + index * 60_000).toISOString(),
    }),
  );
}
