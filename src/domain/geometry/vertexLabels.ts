import { LANDMARKS } from '../mesh/topology';
import {
  DIGIT_HEIGHT,
  DIGIT_WIDTHS,
  LABEL_WIDTHS,
  thinLabels,
  type LabelOptions,
  type VertexLabel,
} from './labelThinning';
import { UNITS_PER_POINT } from './pathUnits';
import { getVertexPoint, measureFaceHeight, type ProjectedMesh } from './projectedMesh';

/** The labels in view as one run of text, so that any number of them needs one SVG node. */
interface LabelRun {
  vertexIds: number[];
  /** `vertexIds`, separated by spaces. */
  text: string;
  /** The origin of each character of `text`, in path units. */
  xPositions: number[];
  yPositions: number[];
}

type LabelLayout = (mesh: ProjectedMesh, options: LabelOptions) => LabelRun;

/** By vertex ID: the offset of each digit and of the trailing space from the label's centre, in em. */
const CHARACTER_OFFSETS = LABEL_WIDTHS.map((width, vertexId) => {
  let offset = -width / 2;
  return [offset, ...[...String(vertexId)].map(digit => (offset += DIGIT_WIDTHS[Number(digit)]))];
});

const POSE_VERTEX_IDS = [
  LANDMARKS.meshTop,
  LANDMARKS.menton,
  LANDMARKS.zygionLeft,
  LANDMARKS.zygionRight,
];
/** Movement relative to the nose tip, in face heights, after which labels are thinned again. */
const POSE_TOLERANCE = 0.015;

function hasPoseChanged(previous: ProjectedMesh, current: ProjectedMesh): boolean {
  const getMovement = (vertexId: number): [number, number] => {
    const start = getVertexPoint(previous, vertexId);
    const end = getVertexPoint(current, vertexId);
    return [end.x - start.x, end.y - start.y];
  };
  const [noseX, noseY] = getMovement(LANDMARKS.pronasale);
  const tolerance = POSE_TOLERANCE * measureFaceHeight(current);
  return POSE_VERTEX_IDS.map(getMovement).some(
    ([x, y]) => Math.hypot(x - noseX, y - noseY) > tolerance,
  );
}

function buildLabelRun(mesh: ProjectedMesh, labels: VertexLabel[], fontSize: number): LabelRun {
  const { points, width, height } = mesh;
  const unitsPerPoint = UNITS_PER_POINT;
  const vertexIds: number[] = [];
  const xPositions: number[] = [];
  const yPositions: number[] = [];
  let characterCount = 0;
  for (const { vertexId, offsetX, offsetY } of labels) {
    const x = points[vertexId * 2];
    const y = points[vertexId * 2 + 1];
    if (x >= 0 && x <= width && y >= 0 && y <= height) {
      const baseline = ((y + offsetY + (fontSize * DIGIT_HEIGHT) / 2) * unitsPerPoint) | 0;
      const offsets = CHARACTER_OFFSETS[vertexId];
      for (let index = 0; index < offsets.length; index++) {
        xPositions[characterCount] =
          ((x + offsetX + offsets[index] * fontSize) * unitsPerPoint) | 0;
        yPositions[characterCount++] = baseline;
      }
      vertexIds.push(vertexId);
    }
  }
  return { vertexIds, text: vertexIds.join(' '), xPositions, yPositions };
}

/** Returns a layout for consecutive frames. It thins only when the pose, zoom or options change. */
export function createLabelLayout(): LabelLayout {
  let cache: { mesh: ProjectedMesh; options: LabelOptions; labels: VertexLabel[] } | undefined;
  return (mesh, options) => {
    if (cache?.options !== options || hasPoseChanged(cache.mesh, mesh)) {
      cache = { mesh, options, labels: thinLabels(mesh, options, cache?.labels) };
    }
    return buildLabelRun(mesh, cache.labels, options.fontSize);
  };
}
