import { vec3 } from 'gl-matrix';
import { overlayColours } from '../../../config/overlayColours';
import { computeMidPlane } from '../../measurement/symmetry';
import { getVertex, type Vector3 } from '../../mesh/meshFrame';
import { LANDMARKS, MIDLINE_VERTEX_IDS, MIRROR_VERTEX_IDS } from '../../mesh/topology';
import { computeHeadOccluder, type Ellipsoid } from './occlusion';
import { findOverlay, type Overlay, type OverlayLine } from './overlays';
import { buildDot, smoothPolyline } from './polylines';

export interface OverlayStroke {
  polylines: Vector3[][];
  colour: string;
  /** In points. */
  width: number;
  isDashed: boolean;
  opacity: number;
}

export interface OverlayLabel {
  /** The centre of the text. */
  position: Vector3;
  text: string;
}

/** Line work in face space, in drawing order. */
export interface OverlayShapes {
  strokes: OverlayStroke[];
  labels: OverlayLabel[];
  /** Hides the strokes behind it. Absent where lines show through the head. */
  occluder?: Ellipsoid;
}

/** A point on the midline is the same array in `left` and `right`. */
interface ResolvedPoints {
  left: Vector3[];
  right: Vector3[];
  faceWidth: number;
}

/** In face widths. */
const DOT_RADIUS = 0.002;
/** How far the axis continues past each end of the midline, as a fraction of its length. */
const AXIS_OVERHANG = 0.08;

/** Returns the positions of `points` in both halves of the face. */
function resolvePoints(vertices: Float32Array, points: Overlay['points']): ResolvedPoints {
  // Signed, so that a positive offsetX points outwards whichever way the tracker's x axis runs.
  const signedWidth = vertices[LANDMARKS.zygionLeft * 3] - vertices[LANDMARKS.zygionRight * 3];
  const faceWidth = Math.abs(signedWidth);
  const resolvePoint = (point: number[], vertexId: number, scaleX: number): Vector3 => [
    vertices[vertexId * 3] + point[1] * scaleX,
    vertices[vertexId * 3 + 1] + point[2] * faceWidth,
    vertices[vertexId * 3 + 2] + point[3] * faceWidth,
  ];
  const left = points.map(point => resolvePoint(point, point[0], signedWidth));
  const right = points.map((point, index) => {
    const mirrorId = MIRROR_VERTEX_IDS[point[0]];
    const isOnMidline = mirrorId === point[0] && point[1] === 0;
    return isOnMidline ? left[index] : resolvePoint(point, mirrorId, -signedWidth);
  });
  return { left, right, faceWidth };
}

function buildLine(line: OverlayLine, { left, right, faceWidth }: ResolvedPoints): Vector3[][] {
  const { pointIndices, alignX, alignY, curvature } = line;
  const buildHalf = (half: Vector3[]): Vector3[] =>
    pointIndices.map((index): Vector3 => {
      const position = half[index];
      if (alignY !== undefined) {
        const baseY = (left[alignY][1] + right[alignY][1]) / 2;
        const deltaX = position[0] - half[alignY][0];
        return [position[0], baseY + (curvature * deltaX * deltaX) / faceWidth, position[2]];
      }
      return alignX === undefined ? position : [half[alignX][0], position[1], position[2]];
    });
  const isOnMidline = (index: number): boolean => left[index] === right[index];
  const polylines = [buildHalf(left)];
  if (line.isJoined) {
    const sharedCount = isOnMidline(pointIndices[0]) ? 1 : 0;
    polylines[0] = buildHalf(right).slice(sharedCount).reverse().concat(polylines[0]);
  } else if (!pointIndices.every(isOnMidline)) {
    polylines.push(buildHalf(right));
  }
  return line.isSmooth ? polylines.map(smoothPolyline) : polylines;
}

function computeMeanPosition(positions: readonly Vector3[]): Vector3 {
  const mean: Vector3 = [0, 0, 0];
  positions.forEach(position => vec3.scaleAndAdd(mean, mean, position, 1 / positions.length));
  return mean;
}

/** Fits a bundled overlay to `vertices`. An unknown `overlayId` gives empty lists. */
export function computeOverlayShapes(vertices: Float32Array, overlayId: string): OverlayShapes {
  const overlay = findOverlay(overlayId);
  const points = resolvePoints(vertices, overlay?.points ?? []);
  const { left, right, faceWidth } = points;
  if (!overlay || faceWidth === 0) {
    return { strokes: [], labels: [] };
  }
  const getBothHalves = (index: number): Vector3[] =>
    left[index] === right[index] ? [left[index]] : [left[index], right[index]];
  return {
    strokes: overlay.strokes.map(({ lines, dotIndices, colour, width, isDashed, opacity }) => ({
      polylines: lines
        .flatMap(line => buildLine(line, points))
        .concat(
          dotIndices.flatMap(getBothHalves).map(centre => buildDot(centre, DOT_RADIUS * faceWidth)),
        ),
      colour: overlayColours[colour],
      width,
      isDashed,
      opacity,
    })),
    labels: overlay.labels.map(({ text, pointIndices, isCentred }) => ({
      position: computeMeanPosition(
        isCentred ? pointIndices.flatMap(getBothHalves) : pointIndices.map(index => left[index]),
      ),
      text,
    })),
    occluder: overlay.showsThroughHead ? undefined : computeHeadOccluder(vertices),
  };
}

/** Returns the line where the mid-sagittal plane meets the face, with a dashed end on each side. */
export function computeAxisShapes(vertices: Float32Array): OverlayShapes {
  const { origin, normal } = computeMidPlane(vertices);
  const planeOffset = vec3.dot(origin, normal);
  const profile = MIDLINE_VERTEX_IDS.map(vertexId => {
    const position = getVertex(vertices, vertexId);
    vec3.scaleAndAdd(position, position, normal, planeOffset - vec3.dot(position, normal));
    return position;
  });
  const top = profile[0];
  const chin = profile[profile.length - 1];
  const buildOverhang = (end: Vector3, oppositeEnd: Vector3): Vector3[] => {
    const tip: Vector3 = [0, 0, 0];
    vec3.lerp(tip, end, oppositeEnd, -AXIS_OVERHANG);
    return [end, tip];
  };
  const overhangs = [buildOverhang(top, chin), buildOverhang(chin, top)];
  const style = { colour: overlayColours.white, width: 1.4, opacity: 1 };
  return {
    strokes: [
      { ...style, polylines: overhangs, isDashed: true },
      { ...style, polylines: [profile], isDashed: false },
    ],
    labels: [],
  };
}
