import type { ChartSpace } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import {
  computeJitter,
  encloseCurves,
  evaluateSegment,
  fillOutlines,
  fitSegment,
  interpolateCurves,
  sliceSegment,
  taperSegment,
  type Curve,
} from './curves';

/** Both edges run from the inner end to the tail. */
const UPPER_EDGE = [12.5, -42.6, 28, -46.4, 44, -50, 55, -36.4];
const LOWER_EDGE = [11.5, -38, 28, -40.4, 41, -44.4, 55, -36.4];
const HAIR_COUNT = 30;

/** Hairs stand upright at the inner end and lie flatter towards the tail. */
function buildHairs(lowerEdge: Curve, upperEdge: Curve): Curve[] {
  return Array.from({ length: HAIR_COUNT }, (_, index) => {
    const root = ((index + computeJitter(index, 1) * 0.6) / HAIR_COUNT) * 0.82 + 0.01;
    const lean = Math.min(0.015 + root * 0.6, 0.17);
    const height = 0.85 + computeJitter(index, 2) * 0.25;
    const positions = [0, 0.42, 0.76, 1].map((rise, step) =>
      evaluateSegment(
        interpolateCurves(lowerEdge, upperEdge, rise * height),
        root + (lean * step) / 3,
      ),
    );
    return taperSegment(fitSegment(positions), 0.3);
  });
}

export function buildBrows(space: ChartSpace): ChartGroup {
  const upperEdges = space.warpPair(UPPER_EDGE);
  const lowerEdges = space.warpPair(LOWER_EDGE);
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
