import { BROW_VERTEX_IDS } from '../../mesh/topology';
import type { ChartSpace } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import {
  computeJitter,
  encloseCurves,
  evaluateSegment,
  fillOutlines,
  fitSegment,
  interpolateCurves,
  mapCurve,
  sliceSegment,
  taperSegment,
  type Curve,
} from './curves';

/** Both edges run from the inner end to the tail, about the centre of the brow's vertices. */
const UPPER_EDGE = [-23.5, -2.9, -8, -6.3, 8, -9.8, 19, 2.9];
const LOWER_EDGE = [-24.5, 1.7, -8, -0.5, 5, -4.3, 19, 2.9];
const HAIR_COUNT = 30;

/** Trackers disagree about the slope of a brow, so it is moved whole and stays relaxed. */
function translateToBrows({ getPosition, scale }: ChartSpace, edge: Curve): Curve[] {
  return [BROW_VERTEX_IDS.left, BROW_VERTEX_IDS.right].map((vertexIds, side) => {
    const [centreX, centreY] = [0, 1].map(
      axis => vertexIds.reduce((sum, id) => sum + getPosition(id)[axis], 0) / vertexIds.length,
    );
    return mapCurve(edge, ([x, y]) => [
      centreX + (side === 0 ? x : -x) * scale,
      centreY + y * scale,
    ]);
  });
}

/** Hairs stand upright at the inner end and lie flatter towards the tail. */
function buildHairs(lowerEdge: Curve, upperEdge: Curve): Curve[] {
  return Array.from({ length: HAIR_COUNT }, (_, index) => {
    const startParameter = ((index + computeJitter(index, 1) * 0.6) / HAIR_COUNT) * 0.82 + 0.01;
    const parameterSpan = Math.min(0.015 + startParameter * 0.6, 0.17);
    const height = 0.85 + computeJitter(index, 2) * 0.25;
    const positions = [0, 0.42, 0.76, 1].map((heightRatio, step) =>
      evaluateSegment(
        interpolateCurves(lowerEdge, upperEdge, heightRatio * height),
        startParameter + (parameterSpan * step) / 3,
      ),
    );
    return taperSegment(fitSegment(positions), 0.3);
  });
}

export function buildBrows(space: ChartSpace): ChartGroup {
  const upperEdges = translateToBrows(space, UPPER_EDGE);
  const lowerEdges = translateToBrows(space, LOWER_EDGE);
  const arches = lowerEdges.map((lowerEdge, side) => {
    const upperEdge = sliceSegment(upperEdges[side], 0.09, 1);
    // The last segment rounds the inner end.
    return [
      ...encloseCurves(upperEdge, sliceSegment(lowerEdge, 0.07, 1)),
      ...evaluateSegment(lowerEdge, -0.02),
      ...evaluateSegment(upperEdges[side], -0.03),
      ...upperEdge.slice(0, 2),
    ];
  });
  const hairs = lowerEdges.flatMap((lowerEdge, side) => buildHairs(lowerEdge, upperEdges[side]));
  return {
    marks: [fillOutlines(arches, 'brows'), fillOutlines(hairs, 'hairDark', 0.5)],
  };
}
