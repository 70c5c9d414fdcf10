import { areLipsParted } from '../../measurement/landmarkDistances';
import { LANDMARKS, MIRROR_VERTEX_IDS } from '../../mesh/topology';
import type { ChartSpace } from './chartSpace';
import type { ChartGroup, ChartMark } from './chartTypes';
import {
  computeJitter,
  encloseCurves,
  fillOutlines,
  fitSpline,
  formatOutlines,
  interpolateCurves,
  mapCurve,
  taperSegment,
  type Curve,
  type Position,
} from './curves';

/** The +x half of each edge of the lips, from the midline up to the corner. */
const UPPER_BORDER_IDS = [21, 541, 543, 545, 557, 553];
const UPPER_PARTING_IDS = [24, 691, 690, 689, 688, 687];
const LOWER_PARTING_IDS = [25, 700, 709, 725, 710, 682];
const LOWER_BORDER_IDS = [28, 697, 706, 722, 571, 837];

const TOOTH_HEIGHT = 7.5;
const TOOTH_EDGE_OFFSETS = [-19, -14, -7.8, 0, 7.8, 14, 19];
const PARTING_WIDTH = 0.55;

function getEdgePositions({ getPosition }: ChartSpace, halfIds: number[]): Position[] {
  const vertexIds = [...halfIds, LANDMARKS.cheilionLeft];
  const mirrorIds = vertexIds.slice(1).map(id => MIRROR_VERTEX_IDS[id]);
  return [...mirrorIds.reverse(), ...vertexIds].map(getPosition);
}

function buildTeeth(space: ChartSpace, upperParting: Curve): ChartMark[] {
  const [centreX, top] = space.getPosition(LANDMARKS.stomionUpper);
  const bitingEdge = mapCurve(upperParting, ([x, y]) => [
    centreX + (x - centreX) * 0.75,
    y + TOOTH_HEIGHT,
  ]);
  const toothEdges = TOOTH_EDGE_OFFSETS.map(offset => {
    const x = centreX + offset * space.scale;
    return taperSegment([x, top - 3, x, top, x, top + 6, x, top + 12], 0.3);
  });
  return [
    fillOutlines([encloseCurves(upperParting, bitingEdge)], 'enamel'),
    fillOutlines(toothEdges, 'mouth', 0.22),
    ...space.warpSpots([['hairDark', 0.9, 24, 39.3, 12, 14]]),
  ];
}

/** Returns the fine lines that cross a lip from its parting towards its border. */
function buildLipLines(parting: Position[], border: Position[]): Curve[] {
  return parting.slice(2, -2).map((start, index) => {
    const end = interpolateCurves(start, border[index + 2], 0.6 + computeJitter(index, 3) * 0.3);
    const controlOffsetX = (index - 4) * 0.15;
    const [x, y] = interpolateCurves(start, end, 0.5);
    return taperSegment([...start, x + controlOffsetX, y, x + controlOffsetX, y, ...end], 0.3);
  });
}

export function buildMouth(space: ChartSpace): ChartGroup {
  const edges = [UPPER_BORDER_IDS, UPPER_PARTING_IDS, LOWER_PARTING_IDS, LOWER_BORDER_IDS].map(
    halfIds => getEdgePositions(space, halfIds),
  );
  const isParted = areLipsParted(space.vertices);
  const [upperBorder, upperEdge, lowerEdge, lowerBorder] = edges.map(fitSpline);
  const upperParting = interpolateCurves(upperEdge, lowerEdge, isParted ? 0 : 0.46);
  const lowerParting = interpolateCurves(lowerEdge, upperEdge, isParted ? 0 : 0.46);
  const partingShadow = mapCurve(upperParting, ([x, y]) => [x, y - PARTING_WIDTH]);
  const [centreX, top] = space.getPosition(LANDMARKS.stomionLower);
  const height = space.getPosition(LANDMARKS.labialeInferius)[1] - top;
  return {
    clipPath: formatOutlines([encloseCurves(upperBorder, lowerBorder)]),
    marks: [
      fillOutlines(
        [encloseCurves(partingShadow, interpolateCurves(lowerParting, lowerBorder, 0.2))],
        'mouth',
      ),
      ...(isParted ? buildTeeth(space, upperParting) : []),
      fillOutlines([encloseCurves(lowerParting, lowerBorder)], 'lowerLip'),
      fillOutlines([encloseCurves(upperBorder, upperParting)], 'upperLip'),
      {
        paint: 'shine',
        opacity: 0.4,
        transform: [11 * space.scale, 0, 0, height * 0.26, centreX - 1, top + height * 0.42],
      },
      fillOutlines(buildLipLines(edges[2], edges[3]), 'mouth', 0.1),
      fillOutlines([encloseCurves(partingShadow, upperParting)], 'mouth', 0.8),
    ],
  };
}
