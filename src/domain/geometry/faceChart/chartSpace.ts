import { glMatrix, mat2d } from 'gl-matrix';
import type { Matrix4 } from '../../mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../mesh/referenceFace';
import { LANDMARKS, LOOPS, VERTEX_COUNT } from '../../mesh/topology';
import { findSilhouetteVertexIds } from '../silhouette';
import type { AffineMatrix, ChartSpot, SpotPaint } from './chartTypes';
import {
  fitSpline,
  mapCurve,
  mirrorCurve,
  reverseCurve,
  type Curve,
  type Position,
} from './curves';

/** A spot on the reference face. Unless `x` is 0 it is repeated on the other side. */
export type SpotDefinition = readonly [
  paint: SpotPaint,
  opacity: number,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  rotationDegrees?: number,
];

/**
 * One mesh in the face plane. Artwork is defined on the +x half of the reference face, in
 * millimetres with +y down, and the `warp` functions map it onto this mesh.
 */
export interface ChartSpace {
  vertices: Float32Array;
  silhouette: Curve;
  /** The size of this face relative to the reference face. */
  scale: number;
  getPosition(vertexId: number): Position;
  warpCurve(curve: Curve): Curve;
  /** Returns `curve` and its mirror image. */
  warpPair(curve: Curve): Curve[];
  /** Joins `half`, which starts on the midline, to its mirror image. */
  warpSymmetric(half: Curve): Curve;
  warpSpots(definitions: readonly SpotDefinition[]): ChartSpot[];
}

const MILLIMETRES_PER_METRE = 1000;
/** Within about this distance, in millimetres, anchors share their influence. */
const ANCHOR_RADIUS = 6;
/** The light source is offset towards −x, so shadows there are weaker by this factor. */
const LIT_SIDE_SHADOW_RATIO = 0.72;
/** Taubin smoothing. The steps sum to the shrinkage of `formatLoop`, so both outlines agree. */
const SMOOTHING_STEPS = [0.5, 0.5, -1, 0.5, 0.5, -0.7];

const FEATURE_VERTEX_IDS = Object.values(LANDMARKS).filter(id => !LOOPS.outer.includes(id));

function smoothLoop(loop: Position[], weight: number): Position[] {
  return loop.map(([x, y], index) => {
    const previous = loop[(index || loop.length) - 1];
    const next = loop[(index + 1) % loop.length];
    return [
      x + ((previous[0] + next[0]) / 2 - x) * weight,
      y + ((previous[1] + next[1]) / 2 - y) * weight,
    ];
  });
}

interface FacePlane extends Pick<ChartSpace, 'getPosition'> {
  outline: Position[];
  anchors: Position[];
  width: number;
}

function projectToFacePlane(vertices: Float32Array): FacePlane {
  const points = new Float32Array(VERTEX_COUNT * 2);
  for (let vertexId = 0; vertexId < VERTEX_COUNT; vertexId++) {
    points[vertexId * 2] = vertices[vertexId * 3] * MILLIMETRES_PER_METRE;
    points[vertexId * 2 + 1] = -vertices[vertexId * 3 + 1] * MILLIMETRES_PER_METRE;
  }
  const getPosition = (id: number): Position => [points[id * 2], points[id * 2 + 1]];
  const polygon = findSilhouetteVertexIds(points).map(getPosition);
  const outline = SMOOTHING_STEPS.reduce(smoothLoop, polygon);
  return {
    getPosition,
    outline,
    anchors: [
      ...outline.filter((_, index) => index % 2 === 0),
      ...FEATURE_VERTEX_IDS.map(getPosition),
    ],
    width: getPosition(LANDMARKS.zygionLeft)[0] - getPosition(LANDMARKS.zygionRight)[0],
  };
}

const REFERENCE_PLANE = projectToFacePlane(REFERENCE_VERTICES);

/** Returns a uniform scaling plus the inverse-distance interpolation of the anchors' residuals. */
function createWarp(anchors: Position[], scale: number): (position: Position) => Position {
  const sources = REFERENCE_PLANE.anchors.flat();
  const residuals = anchors.flat().map((value, index) => value - sources[index] * scale);
  return ([x, y]) => {
    let sumX = 0;
    let sumY = 0;
    let weightSum = 0;
    for (let offset = 0; offset < sources.length; offset += 2) {
      const deltaX = x - sources[offset];
      const deltaY = y - sources[offset + 1];
      const squaredDistance = deltaX * deltaX + deltaY * deltaY + ANCHOR_RADIUS * ANCHOR_RADIUS;
      const weight = 1 / (squaredDistance * squaredDistance);
      sumX += residuals[offset] * weight;
      sumY += residuals[offset + 1] * weight;
      weightSum += weight;
    }
    return [x * scale + sumX / weightSum, y * scale + sumY / weightSum];
  };
}

export function createChartSpace(vertices: Float32Array): ChartSpace {
  const { getPosition, outline, anchors, width } = projectToFacePlane(vertices);
  const scale = width / REFERENCE_PLANE.width;
  const warpPosition = createWarp(anchors, scale);
  const warpCurve = (curve: Curve): Curve => mapCurve(curve, warpPosition);
  return {
    vertices,
    silhouette: fitSpline([...outline, outline[0]]),
    scale,
    getPosition,
    warpCurve,
    warpPair: curve => [curve, mirrorCurve(curve)].map(warpCurve),
    warpSymmetric: half => warpCurve([...reverseCurve(mirrorCurve(half)), ...half.slice(2)]),
    warpSpots: definitions =>
      definitions.flatMap(([paint, opacity, x, y, radiusX, radiusY, rotationDegrees = 0]) =>
        (x === 0 ? [1] : [1, -1]).map(side => {
          const transform: AffineMatrix = [1, 0, 0, 1, ...warpPosition([x * side, y])];
          mat2d.rotate(transform, transform, glMatrix.toRadian(side * rotationDegrees));
          mat2d.scale(transform, transform, [radiusX * scale, radiusY * scale]);
          const ratio = paint === 'shadow' && side < 0 ? LIT_SIDE_SHADOW_RATIO : 1;
          return { transform, paint, opacity: opacity * ratio };
        }),
      ),
  };
}

/** Returns the transform from chart coordinates to view points, for an affine screen `matrix`. */
export function computeChartTransform(matrix: Matrix4): AffineMatrix {
  const unit = 1 / MILLIMETRES_PER_METRE;
  return [
    matrix[0] * unit,
    matrix[1] * unit,
    -matrix[4] * unit,
    -matrix[5] * unit,
    matrix[12],
    matrix[13],
  ];
}
