import { NEIGHBOUR_VERTEX_IDS } from './topology';

export const MIN_BRUSH_RADIUS = 1;
export const MAX_BRUSH_RADIUS = 20;

/**
 * Returns the vertices fewer than `radius` edges from any of `touchedVertexIds`. No edge crosses
 * the mouth or an eye, so the brush goes round them.
 */
export function findBrushVertices(touchedVertexIds: readonly number[], radius: number): number[] {
  const visitedIds = new Set(touchedVertexIds);
  const queue = [...visitedIds];
  for (let distance = 1, index = 0; distance < radius; distance++) {
    for (const ringEnd = queue.length; index < ringEnd; index++) {
      for (const neighbourId of NEIGHBOUR_VERTEX_IDS[queue[index]]) {
        if (!visitedIds.has(neighbourId)) {
          visitedIds.add(neighbourId);
          queue.push(neighbourId);
        }
      }
    }
  }
  return queue;
}
