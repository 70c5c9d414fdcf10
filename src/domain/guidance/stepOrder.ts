import type { Guidance, ProductCategory } from './guidanceSchema';

/** Creams go before powders, and lips come last. */
const APPLICATION_ORDER: readonly ProductCategory[] = [
  'concealerLight',
  'contourMatte',
  'blush',
  'highlighterSoft',
  'antiShinePowder',
  'lipTint',
];
const MANUAL_RANK = APPLICATION_ORDER.length;
const NATURAL_RANK = MANUAL_RANK + 1;

function isNatural(item: Guidance): boolean {
  return item.colour === 'mint';
}

function getRank(item: Guidance): number {
  const isManual = item.source === 'manual';
  if (isNatural(item)) {
    return isManual ? NATURAL_RANK : NATURAL_RANK + 1;
  }
  return isManual ? MANUAL_RANK : APPLICATION_ORDER.indexOf(item.productCategory);
}

/**
 * Returns automatic items in application order, then manual items, then mint items (manual ones
 * first). The sort is stable.
 */
export function sortGuidance(items: readonly Guidance[]): Guidance[] {
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Separates the numbered steps from the unnumbered mint items. */
export function splitSteps(guidance: readonly Guidance[]): {
  numberedItems: Guidance[];
  naturalItems: Guidance[];
} {
  return {
    numberedItems: guidance.filter(item => !isNatural(item)),
    naturalItems: guidance.filter(isNatural),
  };
}
