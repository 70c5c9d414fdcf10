import { MIDLINE_VERTEX_IDS, MIRROR_VERTEX_IDS, VERTEX_COUNT } from '../mesh/topology';
import { DIGIT_HEIGHT, measureNumberWidth } from './digitPaths';
import { measureFaceHeight, type ProjectedMesh } from './projectedMesh';
import { clampValue } from './shapes';
import { getSelectionDiameter } from './vertexMarkers';

export interface LabelOptions {
  /** In points, at any zoom. */
  fontSize: number;
  /** These are always labelled. */
  selectedVertexIds: readonly number[];
  /** False labels only `selectedVertexIds`. */
  showAll: boolean;
}

export interface VertexLabel {
  vertexId: number;
  /** From the vertex to the centre of its label, in points. */
  offsetX: number;
  offsetY: number;
  width: number;
}

/** By vertex ID, in em. */
const LABEL_WIDTHS = Array.from({ length: VERTEX_COUNT }, (_, id) => measureNumberWidth(id));
const MAX_LABEL_WIDTH = Math.max(...LABEL_WIDTHS);

/** The midline and then mirrored pairs, so that a frontal face is labelled symmetrically. */
const PRIORITY_ORDER = [
  ...new Set([
    ...MIDLINE_VERTEX_IDS,
    ...MIRROR_VERTEX_IDS.flatMap((mirrorId, vertexId) => [vertexId, mirrorId]),
  ]),
];

/** Directions from a vertex to its label, in order of preference. */
const DIRECTIONS_X = [0, 0, 1, -1, 1, -1, 1, -1];
const DIRECTIONS_Y = [-1, 1, 0, 0, -1, -1, 1, 1];
const VERTEX_CLEARANCE = 2;

/** The gap between labels, in em. A wide one keeps a small face visible under its labels. */
const MAX_GAP = 1.3;
const MIN_GAP = 0.4;
/** From this face height, in points, labels use `MIN_GAP` and every direction. */
const FULL_DETAIL_FACE_HEIGHT = 1100;
/** A label that is already shown needs only this share of the gap, which prevents flicker. */
const RETAINED_GAP_RATIO = 0.6;
/** Rows of digits stay distinct at a smaller gap than numbers within a row. */
const VERTICAL_GAP_RATIO = 0.7;

/** Finding a free side for each label of a larger selection would slow the brush. */
const MAX_ARRANGED_SELECTION = 100;

const GRID_SIZE = 64;

interface CollisionGrid {
  hasCollision(x: number, y: number, width: number, gap: number): boolean;
  insertBox(x: number, y: number, width: number): void;
}

/** Returns a spatial hash of boxes of one `height`, each given by its centre and width. */
function createCollisionGrid(maxWidth: number, height: number, maxGap: number): CollisionGrid {
  const cellWidth = maxWidth + maxGap;
  const cellHeight = height + maxGap;
  const mask = GRID_SIZE - 1;
  const cells = new Array<number[] | undefined>(GRID_SIZE * GRID_SIZE).fill(undefined);
  return {
    hasCollision(x, y, width, gap) {
      const centreColumn = Math.floor(x / cellWidth);
      const centreRow = Math.floor(y / cellHeight);
      const minDeltaY = height + gap * VERTICAL_GAP_RATIO;
      for (let row = centreRow - 1; row <= centreRow + 1; row++) {
        for (let column = centreColumn - 1; column <= centreColumn + 1; column++) {
          const boxes = cells[(row & mask) * GRID_SIZE + (column & mask)];
          for (let offset = 0; boxes && offset < boxes.length; offset += 3) {
            const deltaY = boxes[offset + 1] - y;
            if (
              deltaY < minDeltaY &&
              deltaY > -minDeltaY &&
              Math.abs(boxes[offset] - x) < (boxes[offset + 2] + width) / 2 + gap
            ) {
              return true;
            }
          }
        }
      }
      return false;
    },
    insertBox(x, y, width) {
      const cellIndex =
        (Math.floor(y / cellHeight) & mask) * GRID_SIZE + (Math.floor(x / cellWidth) & mask);
      (cells[cellIndex] ??= []).push(x, y, width);
    },
  };
}

/**
 * Returns a label for each selected vertex and for as many other visible vertices as fit without
 * overlap, `previousLabels` first. It ignores the edges of the view, so panning changes nothing.
 */
export function thinLabels(
  mesh: ProjectedMesh,
  { fontSize, selectedVertexIds, showAll }: LabelOptions,
  previousLabels: readonly VertexLabel[] = [],
): VertexLabel[] {
  const { points, visibility } = mesh;
  const detail = clampValue(measureFaceHeight(mesh) / FULL_DETAIL_FACE_HEIGHT, 0, 1);
  const fullGap = fontSize * (MAX_GAP + (MIN_GAP - MAX_GAP) * detail);
  const height = fontSize * DIGIT_HEIGHT;
  const grid = createCollisionGrid(fontSize * MAX_LABEL_WIDTH, height, fullGap);
  const isLabelled = new Uint8Array(VERTEX_COUNT);
  const labels: VertexLabel[] = [];

  /** Without a `gap` the label is inserted whatever it overlaps. */
  function insertLabel(vertexId: number, direction: number, clearance: number, gap?: number): void {
    const width = fontSize * LABEL_WIDTHS[vertexId];
    const offsetX = DIRECTIONS_X[direction] * (clearance + width / 2);
    const offsetY = DIRECTIONS_Y[direction] * (clearance + height / 2);
    const x = points[vertexId * 2] + offsetX;
    const y = points[vertexId * 2 + 1] + offsetY;
    if (gap === undefined || !grid.hasCollision(x, y, width, gap)) {
      grid.insertBox(x, y, width);
      isLabelled[vertexId] = 1;
      labels.push({ vertexId, offsetX, offsetY, width });
    }
  }

  function insertVisibleLabels(vertexIds: readonly number[], gap: number): void {
    const directionCount = detail === 1 ? DIRECTIONS_X.length : 1;
    for (const vertexId of vertexIds) {
      for (let direction = 0; direction < directionCount && !isLabelled[vertexId]; direction++) {
        if (visibility[vertexId]) {
          insertLabel(vertexId, direction, VERTEX_CLEARANCE, gap);
        }
      }
    }
  }

  const selectionClearance = getSelectionDiameter(mesh) / 2 + VERTEX_CLEARANCE;
  const sideCount = selectedVertexIds.length <= MAX_ARRANGED_SELECTION ? 4 : 0;
  for (const vertexId of selectedVertexIds) {
    for (let direction = 0; direction < sideCount && !isLabelled[vertexId]; direction++) {
      insertLabel(vertexId, direction, selectionClearance, fontSize * MIN_GAP);
    }
    if (!isLabelled[vertexId]) {
      insertLabel(vertexId, 0, selectionClearance);
    }
  }
  if (showAll) {
    const previousIds = previousLabels.map(label => label.vertexId);
    insertVisibleLabels(previousIds, fullGap * RETAINED_GAP_RATIO);
    insertVisibleLabels(PRIORITY_ORDER, fullGap);
  }
  return labels;
}
