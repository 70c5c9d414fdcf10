import regionTable from '../../assets/phrases/regions.json';
import type { Effect } from './guidanceSchema';
import { GENERAL_REGION, parseRegion, type SurfaceId } from './surfaces';

interface RegionPhrases {
  name: string;
  /** The name of one side of a paired surface. */
  sideName?: string;
  reasons: Record<Effect, string>;
  /** The reasons of the two items that the mirror rule yields. */
  splitReasons?: Partial<Record<Effect, string>>;
}

const REGION_PHRASES: Record<SurfaceId | typeof GENERAL_REGION, RegionPhrases> = regionTable;

/** Returns the phrases of the surface that `region` belongs to, or the general ones. */
export function getRegionPhrases(region: string): RegionPhrases {
  return REGION_PHRASES[parseRegion(region)?.surface.id ?? GENERAL_REGION];
}

export function getReason(region: string, effect: Effect, isSplitPair = false): string {
  const { reasons, splitReasons } = getRegionPhrases(region);
  return (isSplitPair && splitReasons?.[effect]) || reasons[effect];
}
