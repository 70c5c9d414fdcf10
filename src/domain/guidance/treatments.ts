import type { Effect, Guidance } from './guidanceSchema';

/** An effect with the legend colour that marks it and the product that makes it. */
export type Treatment = Pick<Guidance, 'colour' | 'effect' | 'productCategory'>;

export const DEFAULT_TREATMENTS: Record<Effect, Treatment> = {
  advance: { colour: 'gold', effect: 'advance', productCategory: 'concealerLight' },
  recede: { colour: 'blue', effect: 'recede', productCategory: 'contourMatte' },
  lift: { colour: 'rose', effect: 'lift', productCategory: 'blush' },
  soften: { colour: 'rose', effect: 'soften', productCategory: 'blush' },
  warm: { colour: 'warmRed', effect: 'warm', productCategory: 'lipTint' },
  keepNatural: { colour: 'mint', effect: 'keepNatural', productCategory: 'skinTint' },
  mattify: { colour: 'violet', effect: 'mattify', productCategory: 'antiShinePowder' },
  select: { colour: 'cyan', effect: 'select', productCategory: 'none' },
};
