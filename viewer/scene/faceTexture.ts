import type { Texture } from 'three';
import { ARROW_WIDTH, getPatchFill, getPatchStroke, LINE_HALO } from '../../src/config/markStyles';
import { colours } from '../../src/config/theme';
import { clayFeatureColours, viewerColours } from '../../src/config/viewerColours';
import { layOutArrows } from '../../src/domain/geometry/arrowLayout';
import { buildBrows } from '../../src/domain/geometry/faceChart/brows';
import {
  computeChartTransform,
  createChartSpace,
} from '../../src/domain/geometry/faceChart/chartSpace';
import type { ChartGroup } from '../../src/domain/geometry/faceChart/chartTypes';
import { buildEyes } from '../../src/domain/geometry/faceChart/eyes';
import { buildMouth } from '../../src/domain/geometry/faceChart/mouth';
import { buildPatchBands } from '../../src/domain/geometry/patchPaths';
import { UNITS_PER_POINT } from '../../src/domain/geometry/pathUnits';
import { groupPatches, type PatchGroup } from '../../src/domain/geometry/planGroups';
import type { Guidance } from '../../src/domain/guidance/guidanceSchema';
import { createDrawableTexture } from './canvasTexture';
import { UNWRAPPED_MESH } from './unwrappedMesh';

type Context = CanvasRenderingContext2D;

interface FaceTexture {
  texture: Texture;
  drawMarks(
    guidance: readonly Guidance[],
    selectedIds: readonly string[],
    showPatches: boolean,
    showArrows: boolean,
  ): void;
}

const PIXELS_PER_POINT = 4;

function fillPath(
  context: Context,
  path: string,
  colour: string,
  opacity: number,
  fillRule?: CanvasFillRule,
): void {
  context.fillStyle = colour;
  context.globalAlpha = opacity;
  context.fill(new Path2D(path), fillRule);
}

function strokePath(
  context: Context,
  path: string,
  colour: string,
  opacity: number,
  widthUnits: number,
  dashUnits: number[] = [],
): void {
  context.strokeStyle = colour;
  context.globalAlpha = opacity;
  context.lineWidth = widthUnits;
  context.setLineDash(dashUnits);
  context.stroke(new Path2D(path));
}

/** The unwrapped face is wider than the real one, but its features are life size. */
const CHART_SPACE = { ...createChartSpace(UNWRAPPED_MESH.vertices), scale: 1 };
const FEATURE_GROUPS = [
  ...buildEyes(CHART_SPACE),
  buildBrows(CHART_SPACE),
  buildMouth(CHART_SPACE),
];

/** Draws the filled shapes of `group`. The lights take the place of its soft shadows. */
function drawFeature(context: Context, { clipPath, marks }: ChartGroup): void {
  context.save();
  context.transform(...computeChartTransform(UNWRAPPED_MESH.matrix));
  if (clipPath) {
    context.clip(new Path2D(clipPath));
  }
  for (const mark of marks) {
    const colour = clayFeatureColours[mark.paint];
    if (colour && 'path' in mark && !mark.strokeWidth) {
      fillPath(context, mark.path, colour, mark.opacity);
    }
  }
  context.restore();
}

function drawPatch(context: Context, group: PatchGroup): void {
  const { fill, fillOpacity, fillRule } = getPatchFill(group);
  const { stroke, strokeOpacity, strokeWidth, strokeDasharray } = getPatchStroke(group);
  const bands = buildPatchBands(UNWRAPPED_MESH, group.items);
  bands.forEach(band => fillPath(context, band, fill, fillOpacity, fillRule));
  strokePath(context, bands.at(-1)!, stroke, strokeOpacity, strokeWidth, strokeDasharray);
}

function drawArrows(context: Context, path: string): void {
  const haloUnits = (ARROW_WIDTH + LINE_HALO.width) * UNITS_PER_POINT;
  strokePath(context, path, colours.halo, LINE_HALO.opacity, haloUnits);
  strokePath(context, path, colours.line, 1, ARROW_WIDTH * UNITS_PER_POINT);
}

/** The features, patches and arrows, in the layout of `UNWRAPPED_MESH`. */
export function createFaceTexture(): FaceTexture {
  const { texture, redrawCanvas } = createDrawableTexture(UNWRAPPED_MESH, PIXELS_PER_POINT);
  return {
    texture,
    drawMarks: (guidance, selectedIds, showPatches, showArrows) =>
      redrawCanvas(context => {
        context.fillStyle = viewerColours.clay;
        context.fillRect(0, 0, UNWRAPPED_MESH.width, UNWRAPPED_MESH.height);
        FEATURE_GROUPS.forEach(group => drawFeature(context, group));
        context.scale(1 / UNITS_PER_POINT, 1 / UNITS_PER_POINT);
        if (showPatches) {
          groupPatches(guidance, selectedIds).forEach(group => drawPatch(context, group));
        }
        if (showArrows) {
          drawArrows(context, layOutArrows(UNWRAPPED_MESH, guidance, selectedIds).path);
        }
      }),
  };
}
