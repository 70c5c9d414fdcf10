import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { RATIO_TARGETS } from '../../../src/domain/measurement/ratios';
import { measureDistance } from '../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { getRegionVertexIds } from '../../../src/domain/mesh/regionMap';
import { LANDMARKS, MIRROR_VERTEX_IDS } from '../../../src/domain/mesh/topology';
import { getRatioDef, setRatioValue, translateRegion } from '../../support/meshFixtures';

function setRatioDeviation(surfaceId: string, deviationPercent: number) {
  const target = RATIO_TARGETS[getRatioDef(surfaceId).target].value;
  return setRatioValue(REFERENCE_VERTICES, surfaceId, target * (1 + deviationPercent / 100));
}

function setMirrorDeviation(
  surfaceId: string,
  deviationPercent: number,
  source = REFERENCE_VERTICES,
) {
  const region = `${surfaceId}Left`;
  const offsetZ = (measureDistance(source, 966, 57) / 2) * (deviationPercent / 100);
  const vertices = translateRegion(source, region, [0, 0, offsetZ]);
  // An opposite offset of one unmeasured vertex keeps the mid-sagittal plane's normal on x.
  vertices[LANDMARKS.eyelidTopLeft * 3 + 2] -= offsetZ * getRegionVertexIds(region).length;
  return vertices;
}

function findItems(vertices: Float32Array, surfaceId: string) {
  return computeGuidance(vertices)
    .filter(({ region }) => region.startsWith(surfaceId))
    .sort((first, second) => first.region.localeCompare(second.region));
}

const getGold = (surfaceId: string) => ({
  colour: 'gold',
  effect: 'advance',
  productCategory: surfaceId === 'cheekbone' ? 'highlighterSoft' : 'concealerLight',
});
const BLUE = { colour: 'blue', effect: 'recede', productCategory: 'contourMatte' };
const ROSE = { colour: 'rose', effect: 'lift', productCategory: 'blush' };
const WARM_RED = { colour: 'warmRed', effect: 'warm', productCategory: 'lipTint' };
const MINT = { colour: 'mint', effect: 'keepNatural', productCategory: 'skinTint' };

describe.each(['foreheadEdge', 'temple', 'cheekbone', 'cheekHollow', 'jaw', 'chin'])(
  'the ratio rule on %s',
  surfaceId => {
    test.each([
      [-3.01, getGold(surfaceId)],
      [-2.99, MINT],
      [2.99, MINT],
      [3.01, BLUE],
    ])('deviationPercent %d gives %j', (deviationPercent, expectedTreatment) => {
      expect(findItems(setRatioDeviation(surfaceId, deviationPercent), surfaceId)).toMatchObject([
        {
          ...expectedTreatment,
          region: surfaceId,
          measurement: {
            kind: 'ratio',
            ratioDef: getRatioDef(surfaceId),
            deviationPercent: expect.closeTo(deviationPercent, 3),
          },
        },
      ]);
    });
  },
);

describe.each([
  'foreheadEdge',
  'temple',
  'cheekbone',
  'cheekHollow',
  'jaw',
  'underEye',
  'noseSide',
])('the mirror rule on %s', surfaceId => {
  test.each([-2.99, 2.99])(
    'deviationPercent %d keeps one item for both sides',
    deviationPercent => {
      const items = findItems(setMirrorDeviation(surfaceId, deviationPercent), surfaceId);
      expect(items).toMatchObject([{ region: surfaceId }]);
      expect(new Set(items[0].vertexIds)).toEqual(
        new Set([`${surfaceId}Left`, `${surfaceId}Right`].flatMap(getRegionVertexIds)),
      );
    },
  );

  test.each([
    [-3.01, getGold(surfaceId), BLUE],
    [3.01, BLUE, getGold(surfaceId)],
  ])('deviationPercent %d splits the pair', (deviationPercent, expectedLeft, expectedRight) => {
    const items = findItems(setMirrorDeviation(surfaceId, deviationPercent), surfaceId);
    const matchSide = (side: string, sign: number) => ({
      region: surfaceId + side,
      vertexIds: getRegionVertexIds(surfaceId + side),
      reason: expect.stringMatching(/the marked side.*Either one, lightly applied, is enough/),
      measurement: { kind: 'mirror', deviationPercent: expect.closeTo(sign * deviationPercent, 3) },
    });
    expect(items).toMatchObject([
      { ...expectedLeft, ...matchSide('Left', 1) },
      {
        ...expectedRight,
        ...matchSide('Right', -1),
        arrowFrom: MIRROR_VERTEX_IDS[items[0].arrowFrom],
      },
    ]);
  });
});

test('the mirror rule takes precedence over a larger ratio deviation', () => {
  const vertices = setMirrorDeviation('jaw', 4, setRatioDeviation('jaw', 20));
  expect(findItems(vertices, 'jaw').map(({ id }) => id)).toEqual([
    'jawLeft-recede',
    'jawRight-advance',
  ]);
});

test.each([
  [2.5, 1, 'mirror'],
  [1, -2.5, 'ratio'],
])('mint with mirror %d and ratio %d keeps the %s measurement', (mirror, ratio, kind) => {
  const vertices = setMirrorDeviation('jaw', mirror, setRatioDeviation('jaw', ratio));
  expect(findItems(vertices, 'jaw')).toMatchObject([{ ...MINT, measurement: { kind } }]);
});

test.each([
  [0, 3.01, ROSE, 'ratio'],
  [0, -3.01, ROSE, 'ratio'],
  [0, 2.99, MINT, 'ratio'],
  [0, -2.99, MINT, 'ratio'],
  [3.01, 0, ROSE, 'mirror'],
  [-3.01, 0, ROSE, 'mirror'],
  [2.99, 0, MINT, 'mirror'],
  [4, -8, ROSE, 'ratio'],
])(
  'the rose rule with mirror %d and ratio %d gives both cheeks %j',
  (mirror, ratio, expectedTreatment, kind) => {
    const region = 'cheekToTemple';
    const vertices = setMirrorDeviation(region, mirror, setRatioDeviation(region, ratio));
    expect(findItems(vertices, region)).toMatchObject([
      { ...expectedTreatment, region, measurement: { kind } },
    ]);
  },
);

test.each([
  [-5.01, WARM_RED],
  [-4.99, MINT],
  [4.99, MINT],
  [5.01, WARM_RED],
])('the lip rule with deviationPercent %d gives %j', (deviationPercent, expectedTreatment) => {
  expect(findItems(setRatioDeviation('lips', deviationPercent), 'lips')).toMatchObject([
    expectedTreatment,
  ]);
});

test.each(['foreheadCentre', 'noseTip'])('%s is violet, with no measurement', surfaceId => {
  const [item] = findItems(REFERENCE_VERTICES, surfaceId);
  expect(item).toMatchObject({
    colour: 'violet',
    effect: 'mattify',
    productCategory: 'antiShinePowder',
  });
  expect(item.reason).toMatch(/^If this area shines/);
  expect(item).not.toHaveProperty('measurement');
});
