import { LANDMARKS, MIRROR_VERTEX_IDS } from '../../mesh/topology';
import { clampValue } from '../shapes';
import type { ChartSpace } from './chartSpace';
import type { ChartGroup, ChartShape, ChartSpot } from './chartTypes';
import {
  createCircle,
  encloseCurves,
  evaluateSegment,
  fillOutlines,
  fitSegment,
  interpolateCurves,
  mapCurve,
  offsetCurve,
  sliceSegment,
  taperSegment,
  type Curve,
} from './curves';

/** Four vertices of each lid of the +x eye, from the inner corner to the outer. */
const UPPER_LID_IDS = [LANDMARKS.endocanthionLeft, 1078, 1074, LANDMARKS.exocanthionLeft];
const LOWER_LID_IDS = [LANDMARKS.endocanthionLeft, 1061, 1064, LANDMARKS.exocanthionLeft];

/** Offsets of a lid's control points. A mesh's hole is often narrower than the visible eye. */
const UPPER_OPENING = [0, 0, 0, -0.7, 0.8, -2, 0, 0];
const LOWER_OPENING = [0, 0, 0, 0.5, 0, 0.6, 0, 0];
const LASH_LINE = [-0.2, 0, -0.4, -0.9, 0.2, -1.9, 2, -0.3];
const CREASE = [-0.2, -1.6, -1, -3.6, 2, -4.4, 2.6, -2.4];
/** The height that both openings add, and the height per width that they never exceed. */
const OPENING_HEIGHT = 1.4;
const RELAXED_ASPECT = 0.355;

const UPPER_LASH = [-0.8, 0, 1, -0.3, 2.6, -0.9, 3.6, -2.8];
const UPPER_LASH_PARAMETERS = [0.52, 0.59, 0.65, 0.7, 0.75, 0.8, 0.84, 0.88, 0.92, 0.96];
const IRIS_RADIUS_RATIO = 0.232;

interface Eye {
  upperLid: Curve;
  lowerLid: Curve;
  width: number;
  /** The centre of the iris. */
  x: number;
  y: number;
  /** Scales offsets to this face and turns their +x towards this eye's outer corner. */
  orientOffsets(offsets: Curve): Curve;
}

function locateEye({ getPosition, scale }: ChartSpace, side: number): Eye {
  const orientOffsets = (offsets: Curve): Curve =>
    mapCurve(offsets, ([x, y]) => [x * side * scale, y * scale]);
  const [upperEdge, lowerEdge] = [UPPER_LID_IDS, LOWER_LID_IDS].map(vertexIds =>
    fitSegment(vertexIds.map(id => getPosition(side > 0 ? id : MIRROR_VERTEX_IDS[id]))),
  );
  const width = Math.abs(upperEdge[6] - upperEdge[0]);
  const height = evaluateSegment(lowerEdge, 0.5)[1] - evaluateSegment(upperEdge, 0.5)[1];
  const openingRatio = clampValue((RELAXED_ASPECT * width - height) / OPENING_HEIGHT, 0, 1);
  const openLid = (edge: Curve, opening: Curve): Curve =>
    interpolateCurves(edge, offsetCurve(edge, orientOffsets(opening)), openingRatio);
  const upperLid = openLid(upperEdge, UPPER_OPENING);
  const lowerLid = openLid(lowerEdge, LOWER_OPENING);
  return {
    upperLid,
    lowerLid,
    width,
    x: (upperLid[0] + upperLid[6]) / 2,
    y: evaluateSegment(upperLid, 0.5)[1] * 0.6 + evaluateSegment(lowerLid, 0.5)[1] * 0.4,
    orientOffsets,
  };
}

function buildLashes({ upperLid, orientOffsets }: Eye): Curve[] {
  return UPPER_LASH_PARAMETERS.map(parameter => {
    const [rootX, rootY] = evaluateSegment(upperLid, parameter);
    const lash = mapCurve(orientOffsets(UPPER_LASH), ([x, y]) => [
      rootX + x * (parameter * 2.2 - 0.6),
      rootY - 0.4 + y * (0.55 + parameter * 0.4),
    ]);
    return taperSegment(lash, 0.3);
  });
}

export function buildEyes(space: ChartSpace): ChartGroup[] {
  const eyes = [locateEye(space, 1), locateEye(space, -1)];
  const radius = (IRIS_RADIUS_RATIO * (eyes[0].width + eyes[1].width)) / 2;
  const fillEyes = (
    paint: ChartShape['paint'],
    opacity: number,
    buildOutline: (eye: Eye) => Curve,
  ): ChartShape => fillOutlines(eyes.map(buildOutline), paint, opacity);
  const offsetLid = (eye: Eye, offsets: Curve): Curve =>
    offsetCurve(eye.upperLid, eye.orientOffsets(offsets));
  const whites = fillEyes('enamel', 1, eye => encloseCurves(eye.upperLid, eye.lowerLid));
  const lidShadows = eyes.map(({ x, upperLid }): ChartSpot => ({
    paint: 'crease',
    opacity: 0.6,
    transform: [radius * 4.4, 0, 0, radius * 1.5, x, evaluateSegment(upperLid, 0.5)[1]],
  }));
  return [
    {
      clipPath: whites.path,
      marks: [
        whites,
        fillEyes('tearDuct', 0.6, ({ upperLid: [x, y] }) => createCircle(x, y, radius * 0.36)),
        ...lidShadows,
        ...eyes.map(({ x, y }) => fillOutlines([createCircle(x, y, radius)], 'iris')),
        fillEyes('lash', 1, ({ x, y }) => createCircle(x, y, radius * 0.38)),
        fillEyes('lash', 0.22, eye => taperSegment(eye.upperLid, 2.6)),
        fillEyes('glint', 0.92, ({ x, y }) =>
          createCircle(x - radius * 0.32, y - radius * 0.24, radius * 0.16),
        ),
      ],
    },
    {
      marks: [
        fillEyes('crease', 0.5, eye => taperSegment(offsetLid(eye, CREASE), 0.55)),
        { ...whites, paint: 'crease', opacity: 0.7, strokeWidth: 0.3 },
        fillEyes('lash', 0.5, eye => taperSegment(sliceSegment(eye.lowerLid, 0.25, 1.02), 0.55)),
        fillEyes('lash', 1, eye => encloseCurves(eye.upperLid, offsetLid(eye, LASH_LINE))),
        fillOutlines(eyes.flatMap(buildLashes), 'lash'),
      ],
    },
  ];
}
