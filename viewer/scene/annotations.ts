import { Group } from 'three';
import { colours, fonts, legendColours } from '../../src/config/theme';
import { BADGE_RADIUS, layOutArrows, type Badge } from '../../src/domain/geometry/arrowLayout';
import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  layOutOverlay,
} from '../../src/domain/geometry/overlay/overlayLayout';
import {
  computeAxisShapes,
  computeOverlayShapes,
} from '../../src/domain/geometry/overlay/overlayShapes';
import { getVertexPoint, type ProjectedMesh } from '../../src/domain/geometry/projectedMesh';
import { getArrows } from '../../src/domain/guidance/arrows';
import { MAX_GUIDANCE_COUNT, type Guidance } from '../../src/domain/guidance/guidanceSchema';
import { getVertex, type Vector3 } from '../../src/domain/mesh/meshFrame';
import { VERTEX_COUNT } from '../../src/domain/mesh/topology';
import type { FaceContent } from '../faceContent';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import { createGuideLines } from './guideLines';
import type { LayoutView } from './layoutView';
import { createSpriteBatch } from './spriteBatch';

/** Marks that keep their apparent size, and so are laid out again when the viewpoint moves. */
interface Annotation {
  object: Group;
  update(view: LayoutView, content: FaceContent): void;
}

const ID_FONT_SIZE = 9;
const MAX_LABEL_COUNT = 16;

function drawHaloText(context: CanvasRenderingContext2D, text: string, fontSize: number): void {
  context.font = `${fontSize}px ${fonts.semiBold}`;
  context.strokeStyle = colours.halo;
  context.lineWidth = fontSize / 4;
  context.strokeText(text, 0, 0);
  context.fillStyle = colours.line;
  context.fillText(text, 0, 0);
}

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

function createBadges(): Annotation {
  const cellSize = BADGE_RADIUS * 2 + 4;
  const batch = createSpriteBatch(MAX_GUIDANCE_COUNT, { width: cellSize, height: cellSize }, 4);
  const drawAtlas = skipRepeatedCalls((items: Guidance[]) => batch.drawCells(items, drawBadge));
  return {
    object: new Group().add(batch.object),
    update(view, { guidance, selectedGuidanceIds, showArrows }) {
      const layout = layOutArrows(view.mesh, showArrows ? guidance : [], selectedGuidanceIds);
      const sprites = layout.badges.map(badge => ({
        ...badge,
        cellIndex: guidance.indexOf(badge.item),
        anchor: findBadgeAnchor(view.mesh, badge),
      }));
      drawAtlas(guidance);
      batch.placeSprites(view, sprites, layout.markScale);
    },
  };
}

function createVertexIds(): Annotation {
  const batch = createSpriteBatch(VERTEX_COUNT, { width: 30, height: 12 }, 3);
  const drawAtlas = skipRepeatedCalls(() =>
    batch.drawCells([...Array(VERTEX_COUNT).keys()], (context, vertexId) =>
      drawHaloText(context, String(vertexId), ID_FONT_SIZE),
    ),
  );
  return {
    object: new Group().add(batch.object),
    update(view, { showIds }) {
      if (showIds) {
        drawAtlas();
      }
      const vertexIds: number[] = showIds ? [] : [];
      batch.placeSprites(
        view,
        vertexIds.map(vertexId => ({
          ...getVertexPoint(view.mesh, vertexId),
          cellIndex: vertexId,
          anchor: getVertex(view.mesh.vertices, vertexId),
        })),
      );
    },
  };
}

function drawLabel(context: CanvasRenderingContext2D, text: string): void {
  context.font = `${LABEL_FONT_SIZE}px ${fonts.medium}`;
  const width = Math.max(context.measureText(text).width + LABEL_FONT_SIZE, LABEL_HEIGHT);
  context.beginPath();
  context.roundRect(-width / 2, -LABEL_HEIGHT / 2, width, LABEL_HEIGHT, LABEL_HEIGHT / 2);
  context.fillStyle = colours.stageEdge;
  context.fill();
  context.fillStyle = colours.line;
  context.fillText(text, 0, 0.7);
}

function createGuides(): Annotation {
  const lines = createGuideLines();
  const batch = createSpriteBatch(MAX_LABEL_COUNT, { width: 128, height: LABEL_HEIGHT + 4 }, 3);
  batch.object.renderOrder = 1;
  let atlasTexts: string[] = [];
  return {
    object: new Group().add(lines.object, batch.object),
    update(view, { overlayId, overlayOpacity, showAxis }) {
      const shapes = computeOverlayShapes(view.mesh.vertices, overlayId ?? '');
      const { labels, lineScale, labelScale } = layOutOverlay(view.mesh, shapes);
      const strokes = [
        ...shapes.strokes.map(stroke => ({ ...stroke, opacity: stroke.opacity * overlayOpacity })),
        ...(showAxis ? computeAxisShapes(view.mesh.vertices).strokes : []),
      ];
      lines.placeStrokes(
        view,
        strokes.map(stroke => ({ ...stroke, width: stroke.width * lineScale })),
      );
      if (labels.some(({ text }) => !atlasTexts.includes(text))) {
        atlasTexts = labels.map(({ text }) => text);
        batch.drawCells(atlasTexts, drawLabel);
      }
      const sprites = labels.map(label => ({
        ...label,
        cellIndex: atlasTexts.indexOf(label.text),
        anchor: shapes.labels.find(({ text }) => text === label.text)!.position,
      }));
      // Text needs more opacity than the lines that pass behind it.
      batch.object.material.opacity = Math.min(overlayOpacity * 2, 1);
      batch.placeSprites(view, sprites, labelScale);
    },
  };
}

/** Returns the badges, the guides and the vertex IDs, which are drawn in that order. */
export function createAnnotations(): Annotation[] {
  const annotations = [createBadges(), createGuides(), createVertexIds()];
  annotations.forEach(({ object }, index) => {
    object.renderOrder = index + 1;
  });
  return annotations;
}
