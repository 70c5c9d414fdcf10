import { createFrontalFrame, type Framing } from '../geometry/frontalFrame';
import { computeScreenMatrix, projectPosition } from '../geometry/projection';
import { IDENTITY_VIEWPORT } from '../geometry/viewport';
import { getVertex } from '../mesh/meshFrame';
import { LOOPS } from '../mesh/topology';

/** Side of the square that an outline is drawn in. Stored paths depend on it, so it is fixed. */
export const OUTLINE_SIZE = 1000;

/** Closed polygons with integer coordinates. Android throws when it draws a malformed path. */
export const OUTLINE_PATH_PATTERN = /^(M-?\d+ -?\d+(L-?\d+ -?\d+)+Z)+$/;

const OUTLINE_FRAMING: Framing = { width: 1.24, height: 1.24, offsetY: 0 };
const OUTLINE_LOOPS = [LOOPS.outer, LOOPS.eyeLeft, LOOPS.eyeRight, LOOPS.vermilion];

/** Returns the SVG path of a library thumbnail: the outer, eye and lip loops from the front. */
export function buildOutlinePath(vertices: Float32Array): string {
  const matrix = computeScreenMatrix(createFrontalFrame(vertices, OUTLINE_FRAMING), {
    width: OUTLINE_SIZE,
    height: OUTLINE_SIZE,
    mirror: false,
    viewport: IDENTITY_VIEWPORT,
  });
  const formatVertex = (vertexId: number): string => {
    const { x, y } = projectPosition(matrix, getVertex(vertices, vertexId));
    return `${Math.round(x)} ${Math.round(y)}`;
  };
  return OUTLINE_LOOPS.map(loop => `M${loop.map(formatVertex).join('L')}Z`).join('');
}
