import type { Guidance } from '../guidance/guidanceSchema';
import { splitSteps } from '../guidance/stepOrder';

/** Returns the items of each step: one numbered item at a time, then every mint item together. */
export function buildPlanSteps(guidance: Guidance[]): Guidance[][] {
  const { numberedItems, naturalItems } = splitSteps(guidance);
  return [...numberedItems.map(item => [item]), naturalItems].filter(items => items.length > 0);
}

/** Returns a summary such as "8 steps · 4 to keep natural". */
export function formatStepCounts(guidance: Guidance[]): string {
  const { numberedItems, naturalItems } = splitSteps(guidance);
  return [
    numberedItems.length > 0 &&
      `${numberedItems.length} ${numberedItems.length === 1 ? 'step' : 'steps'}`,
    naturalItems.length > 0 && `${naturalItems.length} to keep natural`,
  ]
    .filter(Boolean)
    .join(' · ');
}
