import { Group } from 'three';
import { colours, fonts, legendColours } from '../../src/config/theme';
import { BADGE_RADIUS, layOutArrows, type Badge } from '../../src/domain/geometry/arrowLayout';
import {
  computeHeadOccluder,
  createPolylineClipper,
} from '../../src/domain/geometry/overlay/occlusion';
import { getVertexPoint, type ProjectedMesh } from '../../src/domain/geometry/projectedMesh';
import { getArrows } from '../../src/domain/guidance/arrows';
import { MAX_GUIDANCE_COUNT, type Guidance } from '../../src/domain/guidance/guidanceSchema';
import { getVertex, type Vector3 } from '../../src/domain/mesh/meshFrame';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import type { Annotation } from './layoutView';
import { createSpriteBatch } from './spriteBatch';

function drawBadge(context: CanvasRenderingContext2D, item: Guidance, itemIndex: number): void {
  context.beginPath();
  context.arc(0, 0, BADGE_RADIUS - 0.5, 0, 2 * Math.PI);
  context.fillStyle = legendColours[item.colour];
  context.fill();
  context.strokeStyle = colours.halo;
  context.lineWidth = 1.2;
  context.stroke();
  context.font = `10.5px ${fonts.bold}`;
  context.fillStyle = colours.textInverse;
  context.fillText(String(itemIndex + 1), 0, 0.7);
}

/** Returns the position of the arrow tail that `badge` sits on. */
function findBadgeAnchor(mesh: ProjectedMesh, badge: Badge): Vector3 {
  const measureOffset = ([fromId]: number[]): number =>
    Math.abs(getVertexPoint(mesh, fromId).x - badge.x);
  const [[tailId]] = getArrows(badge.item).sort((a, b) => measureOffset(a) - measureOffset(b));
  return getVertex(mesh.vertices, tailId);
}

/** Returns `mesh` with each arrow hidden whose tail, and so whose badge, is behind the head. */
function hideOccludedArrows(mesh: ProjectedMesh, guidance: readonly Guidance[]): ProjectedMesh {
  const clipPolyline = createPolylineClipper(mesh.matrix, computeHeadOccluder(mesh.vertices));
  const visibility = mesh.visibility.slice();
  for (const [tailId, tipId] of guidance.flatMap(getArrows)) {
    if (clipPolyline([getVertex(mesh.vertices, tailId)]).length === 0) {
      visibility[tipId] = 0;
    }
  }
  return { ...mesh, visibility };
}

export function createBadges(): Annotation {
  const cellSize = BADGE_RADIUS * 2 + 4;
  const batch = createSpriteBatch({
    cell: { width: cellSize, height: cellSize },
    cellCount: MAX_GUIDANCE_COUNT,
  });
  const drawAtlas = skipRepeatedCalls((items: Guidance[]) => batch.drawCells(items, drawBadge));
  return {
    object: new Group().add(batch.object),
    update(view, { guidance, selectedGuidanceIds, showArrows }) {
      const mesh = hideOccludedArrows(view.mesh, guidance);
      const layout = layOutArrows(mesh, showArrows ? guidance : [], selectedGuidanceIds);
      const sprites = layout.badges.map(badge => ({
        ...badge,
        cellIndex: guidance.indexOf(badge.item),
        anchor: findBadgeAnchor(mesh, badge),
      }));
      drawAtlas(guidance);
      batch.placeSprites(view, sprites, layout.markScale);
    },
  };
}
