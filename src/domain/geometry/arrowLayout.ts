import { getArrows } from '../guidance/arrows';
import type { Guidance } from '../guidance/guidanceSchema';
import { memoiseByReference } from '../memoiseByReference';
import { formatPoint } from './pathUnits';
import { isArrowShown } from './planGroups';
import { computeMarkScale, getVertexPoint, type ProjectedMesh } from './projectedMesh';
import { measurePointDistance, type Point } from './shapes';

export interface Badge extends Point {
  item: Guidance;
  stepNumber: number;
}

interface ArrowLayout {
  /** Every shaft and head, in path units. */
  path: string;
  /** In view points; no two overlap. */
  badges: Badge[];
  /** Factor for line widths and badges, so that they suit the size of the face. */
  markScale: number;
}

/** Keeps a badge's number legible on a small face. */
const MIN_MARK_SCALE = 0.8;
/** Sizes in points at a `markScale` of 1. */
export const BADGE_RADIUS = 9;
const HEAD_LENGTH = 6;
const HEAD_HALF_WIDTH = 3.6;
/** Minimum distance from a badge's centre to its arrow's tip. */
const MIN_BADGE_TO_TIP = 25;
const BADGE_GAP = 1.5;
/** Several `arrowTo` vertices lie on their patch's outline, so the drawn tip stops short of them. */
const AUTOMATIC_LENGTH_RATIO = 0.88;

const getCachedArrows = memoiseByReference(getArrows);

/** Moves `badge` straight away from the first badge that it overlaps, until it overlaps none. */
function separateBadge(badge: Badge, existingBadges: readonly Badge[], spacing: number): void {
  const overlapsBadge = (other: Point): boolean =>
    (badge.x - other.x) ** 2 + (badge.y - other.y) ** 2 < spacing * spacing;
  const overlappedBadge = existingBadges.find(overlapsBadge);
  if (overlappedBadge) {
    const angle = Math.atan2(badge.y - overlappedBadge.y, badge.x - overlappedBadge.x);
    for (let distance = spacing + 0.01; existingBadges.some(overlapsBadge); distance += 2) {
      badge.x = overlappedBadge.x + Math.cos(angle) * distance;
      badge.y = overlappedBadge.y + Math.sin(angle) * distance;
    }
  }
}

/** Lays out the arrows and numbered badges of `guidance`, which is in the order shown. */
export function layOutArrows(
  mesh: ProjectedMesh,
  guidance: readonly Guidance[],
  selectedIds: readonly string[],
): ArrowLayout {
  const markScale = computeMarkScale(mesh, MIN_MARK_SCALE);
  const headLength = HEAD_LENGTH * markScale;
  const headHalfWidth = HEAD_HALF_WIDTH * markScale;
  const badges: Badge[] = [];
  let path = '';
  guidance.forEach((item, itemIndex) => {
    if (!isArrowShown(item, selectedIds)) {
      return;
    }
    const arrows = getCachedArrows(item).filter(arrow => mesh.visibility[arrow[1]] === 1);
    arrows.forEach((arrow, arrowIndex) => {
      const tail = getVertexPoint(mesh, arrow[0]);
      const target = getVertexPoint(mesh, arrow[1]);
      const lengthRatio = item.source === 'auto' ? AUTOMATIC_LENGTH_RATIO : 1;
      const tip = {
        x: tail.x + (target.x - tail.x) * lengthRatio,
        y: tail.y + (target.y - tail.y) * lengthRatio,
      };
      const length = measurePointDistance(tail, tip) || 1;
      const unitX = (tip.x - tail.x) / length;
      const unitY = (tip.y - tail.y) / length;
      const baseX = tip.x - unitX * headLength;
      const baseY = tip.y - unitY * headLength;
      const tipToken = formatPoint(tip.x, tip.y);
      path += `M${formatPoint(tail.x, tail.y)}${tipToken}`;
      path += `M${formatPoint(baseX - unitY * headHalfWidth, baseY + unitX * headHalfWidth)}${tipToken}`;
      path += formatPoint(baseX + unitY * headHalfWidth, baseY - unitX * headHalfWidth);
      // Consecutive steps alternate between the two sides of the face.
      if (item.colour !== 'mint' && arrowIndex === itemIndex % arrows.length) {
        const distance = Math.max(length, MIN_BADGE_TO_TIP * markScale);
        const badge = {
          item,
          stepNumber: itemIndex + 1,
          x: tip.x - unitX * distance,
          y: tip.y - unitY * distance,
        };
        separateBadge(badge, badges, (BADGE_RADIUS * 2 + BADGE_GAP) * markScale);
        badges.push(badge);
      }
    });
  });
  return { path, badges, markScale };
}
