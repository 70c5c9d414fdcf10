import type { Guidance } from '../../guidance/guidanceSchema';
import { memoiseByReference } from '../../memoiseByReference';
import { buildBody, buildEars } from './body';
import { buildBrows } from './brows';
import { createChartSpace, type SpotDefinition } from './chartSpace';
import type { ChartGroup, ChartSpot, Headwear } from './chartTypes';
import { buildEyes } from './eyes';
import { buildHair, buildHeadband } from './headwear';
import { buildMouth } from './mouth';
import { buildSkin } from './skin';

/** The illustrated face of one mesh. It names its paints, so every skin tone shares it. */
export interface FaceChart {
  groups: ChartGroup[];
  shines: { vertexIds: number[]; spots: ChartSpot[] }[];
}

/** Each shine, with the vertices under its centre. */
const SHINES: { vertexIds: number[]; definitions: SpotDefinition[] }[] = [
  {
    vertexIds: [1041, 19],
    definitions: [['shine', 0.38, 0, -61, 30, 17]],
  },
  {
    vertexIds: [8, 9],
    definitions: [
      ['shine', 0.3, 0, -5, 3, 14],
      ['shine', 0.65, 0, 3.4, 5, 4.2],
    ],
  },
];

function buildFaceChart(vertices: Float32Array, headwear: Headwear): FaceChart {
  const space = createChartSpace(vertices);
  return {
    groups: [
      ...(headwear === 'hair' ? buildHair(space) : buildHeadband(space)),
      ...buildBody(space),
      buildEars(space),
      ...buildSkin(space),
      ...buildEyes(space),
      buildBrows(space),
      buildMouth(space),
    ],
    shines: SHINES.map(({ vertexIds, definitions }) => ({
      vertexIds,
      spots: space.warpSpots(definitions),
    })),
  };
}

const getChartCache = memoiseByReference(
  (_vertices: Float32Array): Partial<Record<Headwear, FaceChart>> => ({}),
);

/** Returns the chart of `vertices`, built once for each `headwear`. */
export function getFaceChart(vertices: Float32Array, headwear: Headwear): FaceChart {
  return (getChartCache(vertices)[headwear] ??= buildFaceChart(vertices, headwear));
}

/** Returns the shine spots that no matte item of `appliedGuidance` covers. */
export function getShineSpots(chart: FaceChart, appliedGuidance: readonly Guidance[]): ChartSpot[] {
  const matteVertexIds = appliedGuidance.flatMap(item =>
    item.effect === 'mattify' ? item.vertexIds : [],
  );
  return chart.shines.flatMap(({ vertexIds, spots }) =>
    vertexIds.some(vertexId => matteVertexIds.includes(vertexId)) ? [] : spots,
  );
}
