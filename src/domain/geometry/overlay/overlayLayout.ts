import type { Matrix4, Vector3 } from '../../mesh/meshFrame';
import { formatPoint } from '../pathUnits';
import { computeMarkScale, measureFaceHeight, type ProjectedMesh } from '../projectedMesh';
import { projectPosition } from '../projection';
import type { Point } from '../shapes';
import { createPolylineClipper } from './occlusion';
import type { OverlayLabel, OverlayShapes } from './overlayShapes';

/** `x` and `y` are the centre; `width` is in points at a `labelScale` of 1. */
interface PositionedLabel extends Point {
  text: string;
  width: number;
}

interface OverlayLayout {
  /** One path for each stroke, in path units. */
  paths: string[];
  labels: PositionedLabel[];
  /** Factors for stroke widths and for labels, so that they suit the size of the face. */
  lineScale: number;
  labelScale: number;
}

/** Sizes in points at a scale of 1. */
export const LABEL_HEIGHT = 18;
export const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 6;
const LABEL_GAP = 2;
const CHARACTER_WIDTH = 5.8;

const MIN_LINE_SCALE = 0.5;
const MIN_LABEL_SCALE = 0.8;
/** Labels would hide a face that is smaller than this, in points. */
const MIN_LABELLED_FACE_HEIGHT = 110;

function formatPolylines(matrix: Matrix4, polylines: readonly Vector3[][]): string {
  let path = '';
  for (const polyline of polylines) {
    path += 'M';
    for (let index = 0; index < polyline.length; index++) {
      const { x, y } = projectPosition(matrix, polyline[index]);
      path += formatPoint(x, y);
    }
  }
  return path;
}

/** Projects `labels`, and moves each one below any higher label that it would overlap. */
function layOutLabels(
  matrix: Matrix4,
  labels: readonly OverlayLabel[],
  labelScale: number,
): PositionedLabel[] {
  const positionedLabels = labels
    .map(({ position, text }) => ({
      ...projectPosition(matrix, position),
      text,
      width: Math.max(text.length * CHARACTER_WIDTH + LABEL_PADDING * 2, LABEL_HEIGHT),
    }))
    .sort((first, second) => first.y - second.y);
  positionedLabels.forEach((label, labelIndex) => {
    for (let index = 0; index < labelIndex; index++) {
      const { x, y, width } = positionedLabels[index];
      if (Math.abs(label.x - x) < ((label.width + width) / 2 + LABEL_GAP) * labelScale) {
        label.y = Math.max(label.y, y + (LABEL_HEIGHT + LABEL_GAP) * labelScale);
      }
    }
  });
  return positionedLabels;
}

/** Projects `shapes` into the view of `mesh`. */
export function layOutOverlay(mesh: ProjectedMesh, shapes: OverlayShapes): OverlayLayout {
  const faceHeight = measureFaceHeight(mesh);
  const lineScale = computeMarkScale(mesh, MIN_LINE_SCALE);
  const labelScale = Math.max(lineScale, MIN_LABEL_SCALE);
  const labels = faceHeight >= MIN_LABELLED_FACE_HEIGHT ? shapes.labels : [];
  const clipPolyline = shapes.occluder && createPolylineClipper(mesh.matrix, shapes.occluder);
  return {
    paths: shapes.strokes.map(({ polylines }) =>
      formatPolylines(mesh.matrix, clipPolyline ? polylines.flatMap(clipPolyline) : polylines),
    ),
    labels: layOutLabels(mesh.matrix, labels, labelScale),
    lineScale,
    labelScale,
  };
}
