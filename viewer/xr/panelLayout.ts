import { mat4 } from 'gl-matrix';
import { sizes } from '../../src/config/theme';
import type { Point, Size } from '../../src/domain/geometry/shapes';
import type { Matrix4 } from '../../src/domain/mesh/meshFrame';

/** In panel points, from the top left. */
export interface Rectangle extends Point, Size {}

/** A button, or the index of a row. `action` disconnects, or returns to pairing after the end. */
export type PanelTarget = 'recentre' | 'action' | number;

export const PANEL_SIZE: Size = { width: 420, height: 720 };
export const PANEL_MARGIN = sizes.screenMargin;
export const CONTENT_WIDTH = PANEL_SIZE.width - 2 * PANEL_MARGIN;

const METRES_PER_POINT = 0.00066;
/** The middle of the panel's left edge relative to the face, in metres. */
const PANEL_ORIGIN = [0.17, 0, 0];
/** Turns the panel towards the wearer, in radians. */
const PANEL_YAW = -0.45;
const FIRST_ROW_Y = 78;
const ROW_HEIGHT = 39;
const GAP = 8;

const BUTTON_BOUNDS = {
  y: PANEL_SIZE.height - PANEL_MARGIN - sizes.largeButton,
  width: (CONTENT_WIDTH - GAP) / 2,
  height: sizes.largeButton,
};

/** Returns the matrix from panel points, with +y down, to metres from the face's centre. */
export function computePanelMatrix(): Matrix4 {
  const matrix: Matrix4 = [];
  mat4.fromTranslation(matrix, PANEL_ORIGIN);
  mat4.rotateY(matrix, matrix, PANEL_YAW);
  mat4.scale(matrix, matrix, [METRES_PER_POINT, -METRES_PER_POINT, METRES_PER_POINT]);
  mat4.translate(matrix, matrix, [0, -PANEL_SIZE.height / 2, 0]);
  return matrix;
}

export function getTargetBounds(target: PanelTarget): Rectangle {
  if (typeof target === 'number') {
    const y = FIRST_ROW_Y + target * ROW_HEIGHT;
    return { x: PANEL_MARGIN, y, width: CONTENT_WIDTH, height: ROW_HEIGHT };
  }
  const offsetX = target === 'action' ? BUTTON_BOUNDS.width + GAP : 0;
  return { ...BUTTON_BOUNDS, x: PANEL_MARGIN + offsetX };
}

export function findPanelTarget(point: Point, rowCount: number): PanelTarget | undefined {
  const targets: PanelTarget[] = ['recentre', 'action', ...Array(rowCount).keys()];
  return targets.find(target => {
    const { x, y, width, height } = getTargetBounds(target);
    return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
  });
}
