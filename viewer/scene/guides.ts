import { Group } from 'three';
import { colours, fonts } from '../../src/config/theme';
import { createPolylineClipper } from '../../src/domain/geometry/overlay/occlusion';
import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  layOutOverlay,
} from '../../src/domain/geometry/overlay/overlayLayout';
import {
  computeAxisShapes,
  computeOverlayShapes,
  type OverlayShapes,
  type OverlayStroke,
} from '../../src/domain/geometry/overlay/overlayShapes';
import type { ProjectedMesh } from '../../src/domain/geometry/projectedMesh';
import { createGuideLines } from './guideLines';
import type { Annotation } from './layoutView';
import { createSpriteBatch } from './spriteBatch';

const MAX_LABEL_COUNT = 16;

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

/** Returns the visible parts of the strokes of `shapes`, with their widths and opacities scaled. */
function fitStrokes(
  mesh: ProjectedMesh,
  { strokes, occluder }: OverlayShapes,
  lineScale: number,
  opacity: number,
): OverlayStroke[] {
  const clipPolyline = occluder && createPolylineClipper(mesh.matrix, occluder);
  return strokes.map(stroke => ({
    ...stroke,
    polylines: clipPolyline ? stroke.polylines.flatMap(clipPolyline) : stroke.polylines,
    width: stroke.width * lineScale,
    opacity: stroke.opacity * opacity,
  }));
}

/** The guide overlay with its labels, and the symmetry axis. */
export function createGuides(): Annotation {
  const lines = createGuideLines();
  const batch = createSpriteBatch({
    cell: { width: 128, height: LABEL_HEIGHT + 4 },
    cellCount: MAX_LABEL_COUNT,
  });
  batch.object.renderOrder = 1;
  let atlasTexts: string[] = [];
  return {
    object: new Group().add(lines.object, batch.object),
    update(view, { overlayId, overlayOpacity, showAxis }) {
      const shapes = computeOverlayShapes(view.mesh.vertices, overlayId ?? '');
      const { labels, lineScale, labelScale } = layOutOverlay(view.mesh, shapes);
      lines.placeStrokes(view, [
        ...fitStrokes(view.mesh, shapes, lineScale, overlayOpacity),
        ...(showAxis
          ? fitStrokes(view.mesh, computeAxisShapes(view.mesh.vertices), lineScale, 1)
          : []),
      ]);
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
