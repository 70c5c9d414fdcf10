import type { Segment } from '../measurement/ratios';
import { MIRROR_VERTEX_IDS } from '../mesh/topology';
import type { Guidance } from './guidanceSchema';
import { parseRegion } from './surfaces';

export function mirrorArrow([fromId, toId]: Segment): Segment {
  return [MIRROR_VERTEX_IDS[fromId], MIRROR_VERTEX_IDS[toId]];
}

export function hasStrokeOnBothSides(region: string): boolean {
  const surfaceRegion = parseRegion(region);
  return region === 'lips' || (!!surfaceRegion?.surface.isPaired && !surfaceRegion.side);
}

/**
 * Returns an item's arrow, and its mirror image when the item covers both sides or is the lips.
 * A mirrored arrow is left out when its tip would miss a painted patch or meet the first tip.
 */
export function getArrows(item: Guidance): [fromId: number, toId: number][] {
  const arrow: Segment = [item.arrowFrom, item.arrowTo];
  const mirroredArrow = mirrorArrow(arrow);
  const [, mirroredTipId] = mirroredArrow;
  const hasMirroredTip = mirroredTipId !== item.arrowTo && item.vertexIds.includes(mirroredTipId);
  return hasStrokeOnBothSides(item.region) && hasMirroredTip ? [arrow, mirroredArrow] : [arrow];
}
