import lessonTable from '../../assets/phrases/lessons.json';
import type { Framing } from '../geometry/frontalFrame';
import type { Effect, Guidance, LegendColour, ProductCategory } from '../guidance/guidanceSchema';
import { getEffectName } from '../guidance/phrases';
import { createPrincipleGuidance } from '../guidance/principleGuidance';
import { DEFAULT_TREATMENTS } from '../guidance/treatments';
import type { SkinTone } from '../settings/skinTone';

/** Only the six principles have `where` and `mistakes`. */
interface LessonText {
  caption: string;
  headline: string;
  why: string;
  where?: { area: string; advice: string }[];
  steps: string[];
  mistakes?: string[];
  check: string;
}

/** The picture on a lesson's gallery card. */
interface CardPicture {
  skinTone: SkinTone;
  framing: Framing;
}

export interface Lesson extends LessonText {
  effect: Effect;
  title: string;
  colour: LegendColour;
  card: CardPicture;
  /** The example items of the Map view. */
  guidance: Guidance[];
  /** The items of the Effect view; empty where a lesson has no such view. */
  appliedGuidance: Guidance[];
  productCategories: ProductCategory[];
}

/** Returns a square picture whose side is `size` mesh heights. */
function createCardPicture(skinTone: SkinTone, size: number, offsetY: number): CardPicture {
  return { skinTone, framing: { width: size, height: size, offsetY } };
}

/** In gallery order. */
const CARD_PICTURES: Record<Effect, CardPicture> = {
  advance: createCardPicture('tan', 1.16, -0.06),
  recede: createCardPicture('light', 1.16, -0.04),
  lift: createCardPicture('deep', 1.08, 0.02),
  warm: createCardPicture('medium', 0.6, -0.2),
  mattify: createCardPicture('veryDeep', 0.88, 0.22),
  keepNatural: createCardPicture('tan', 0.76, 0.02),
  soften: createCardPicture('light', 1.08, 0.08),
  select: createCardPicture('deep', 0.8, 0),
};

/** Keeping an area natural shows only against the products beside it. */
function getAppliedGuidance(effect: Effect, guidance: Guidance[]): Guidance[] {
  if (effect === 'keepNatural') {
    return [...createPrincipleGuidance('recede'), ...createPrincipleGuidance('lift')];
  }
  return effect === 'select' ? [] : guidance;
}

function createLesson(effect: Effect): Lesson {
  const guidance = createPrincipleGuidance(effect);
  const productCategories = new Set(guidance.map(item => item.productCategory));
  productCategories.delete('none');
  return {
    ...lessonTable[effect],
    effect,
    title: getEffectName(effect),
    colour: DEFAULT_TREATMENTS[effect].colour,
    card: CARD_PICTURES[effect],
    guidance,
    appliedGuidance: getAppliedGuidance(effect, guidance),
    productCategories: [...productCategories].sort(),
  };
}

/** One lesson for each effect, in gallery order. */
export const LESSONS: readonly Lesson[] = (Object.keys(CARD_PICTURES) as Effect[]).map(
  createLesson,
);

export function getLesson(effect: Effect): Lesson {
  return LESSONS.find(lesson => lesson.effect === effect)!;
}
