import coachingTable from '../../assets/phrases/coaching.json';
import type { SkinTone } from '../settings/skinTone';
import type { Effect, Guidance } from './guidanceSchema';
import { getShadeAdvice } from './phrases';
import { parseRegion, type SurfaceId } from './surfaces';

interface Technique {
  where: string;
  /** The tool and the amount of product. */
  tool: string;
  blend: string;
  check: string;
}

/** The lines of one step, each short enough for one row on a phone. */
interface Coaching extends Technique {
  shade: string;
}

const EFFECT_TECHNIQUES: Record<Effect, Technique> = coachingTable.effects;
const SURFACE_TECHNIQUES: Record<
  SurfaceId,
  Partial<Record<Effect, Technique>>
> = coachingTable.surfaces;

/**
 * Returns how to apply `item`. A manual item stays where it was painted, and takes its effect's
 * general technique unless the table has one for that surface.
 */
export function getCoaching(item: Guidance, skinTone: SkinTone): Coaching {
  const surface = parseRegion(item.region)?.surface;
  const generalTechnique = EFFECT_TECHNIQUES[item.effect];
  const { where, tool, blend, check } =
    (surface && SURFACE_TECHNIQUES[surface.id][item.effect]) ?? generalTechnique;
  return {
    where: item.source === 'manual' ? generalTechnique.where : where,
    shade: getShadeAdvice(item.productCategory, skinTone),
    tool,
    blend,
    check,
  };
}

/** Returns the last step, which covers all mint surfaces at once. */
export function getNaturalCoaching(skinTone: SkinTone): Coaching & { reason: string } {
  return { ...coachingTable.naturalStep, shade: getShadeAdvice('skinTint', skinTone) };
}
