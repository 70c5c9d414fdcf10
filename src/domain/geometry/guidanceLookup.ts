import type { Guidance } from '../guidance/guidanceSchema';
import { BADGE_RADIUS, layOutArrows } from './arrowLayout';
import type { ProjectedMesh } from './projectedMesh';
import { measurePointDistance, type Point } from './shapes';
import { findNearestVertex } from './vertexLookup';

/** Returns the item whose numbered badge lies under `point`. */
export function findBadgeItem(
  mesh: ProjectedMesh,
  guidance: readonly Guidance[],
  selectedIds: readonly string[],
  point: Point,
): Guidance | undefined {
  const { badges, markScale } = layOutArrows(mesh, guidance, selectedIds);
  return badges.find(badge => measurePointDistance(badge, point) <= (BADGE_RADIUS + 1) * markScale)
    ?.item;
}

/** Returns the topmost item whose patch lies under `point`. */
export function findPatchItem(
  mesh: ProjectedMesh,
  guidance: readonly Guidance[],
  point: Point,
): Guidance | undefined {
  const vertexId = findNearestVertex(mesh, point);
  const items = guidance.filter(item => vertexId !== null && item.vertexIds.includes(vertexId));
  return items.filter(item => item.source === 'manual').pop() ?? items[0];
}
