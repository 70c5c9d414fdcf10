import { LANDMARKS } from '../mesh/topology';
import { getNumberPath } from './digitPaths';
import { thinLabels, type LabelOptions, type VertexLabel } from './labelThinning';
import { formatPoint } from './pathUnits';
import { getVertexPoint, measureFaceHeight, type ProjectedMesh } from './projectedMesh';

/** Returns the labels whose vertices are in view. */
type LabelLayout = (mesh: ProjectedMesh, options: LabelOptions) => VertexLabel[];

const POSE_VERTEX_IDS = [
  LANDMARKS.meshTop,
  LANDMARKS.menton,
  LANDMARKS.zygionLeft,
  LANDMARKS.zygionRight,
];
/** Movement relative to the nose tip, in face heights, after which labels are thinned again. */
const POSE_TOLERANCE = 0.015;

/** In em. A halo's line stops short of its number's ends, which its round caps cover. */
const HALO_INSET = 0.25;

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

/** Returns a layout for consecutive frames. It thins only when the pose, zoom or options change. */
export function createLabelLayout(): LabelLayout {
  let cache: { mesh: ProjectedMesh; options: LabelOptions; labels: VertexLabel[] } | undefined;
  return (mesh, options) => {
    if (cache?.options !== options || hasPoseChanged(cache.mesh, mesh)) {
      cache = { mesh, options, labels: thinLabels(mesh, options, cache?.labels) };
    }
    const { points, width, height } = mesh;
    return cache.labels.filter(({ vertexId }) => {
      const x = points[vertexId * 2];
      const y = points[vertexId * 2 + 1];
      return x >= 0 && x <= width && y >= 0 && y <= height;
    });
  };
}

/** Returns, in path units, the centre lines of the digits and one line through each number. */
export function buildLabelPaths(
  { points }: ProjectedMesh,
  labels: readonly VertexLabel[],
  fontSize: number,
): { digitPath: string; haloPath: string } {
  const inset = HALO_INSET * fontSize;
  const digitParts: string[] = [];
  const haloParts: string[] = [];
  for (const { vertexId, offsetX, offsetY, width } of labels) {
    const left = points[vertexId * 2] + offsetX - width / 2;
    const y = points[vertexId * 2 + 1] + offsetY;
    digitParts.push('M', formatPoint(left, y), getNumberPath(vertexId, fontSize));
    haloParts.push('M', formatPoint(left + inset, y), formatPoint(left + width - inset, y));
  }
  return { digitPath: digitParts.join(''), haloPath: haloParts.join('') };
}
