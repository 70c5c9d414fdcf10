import fc from 'fast-check';
import { vec2 } from 'gl-matrix';
import * as v from 'valibot';
import { getArrows } from '../../../src/domain/guidance/arrows';
import { guidanceListSchema, type Guidance } from '../../../src/domain/guidance/guidanceSchema';
import { createManualGuidance, PAINT_OPTIONS } from '../../../src/domain/guidance/manualGuidance';
import { getVertex } from '../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { getRegionVertexIds } from '../../../src/domain/mesh/regionMap';
import { createManualItem, createReplayVertices } from '../../support/meshFixtures';

const ALL_VERTEX_IDS = [...Array(1220).keys()];
const MIN_VISIBLE_LENGTH_METRES = 0.01;

const getShaft = ({ arrowFrom, arrowTo }: Guidance, vertices = REFERENCE_VERTICES) =>
  vec2.subtract([0, 0], getVertex(vertices, arrowTo), getVertex(vertices, arrowFrom));

test('PAINT_OPTIONS lists every legend colour, its default first', () => {
  expect(PAINT_OPTIONS.map(option => Object.values(option).join(' '))).toEqual([
    'gold advance concealerLight',
    'blue recede contourMatte',
    'rose lift blush',
    'rose soften blush',
    'warmRed warm lipTint',
    'mint keepNatural skinTint',
    'violet mattify antiShinePowder',
    'violet mattify settingPowder',
    'cyan select none',
  ]);
});

describe('createManualGuidance', () => {
  test('returns distinct ascending IDs, the reason for the region and no measurement', () => {
    expect(createManualItem('manual', 'mattify', [35, 33, 34, 33])).toStrictEqual({
      id: 'manual',
      colour: 'violet',
      region: 'chin',
      vertexIds: [33, 34, 35],
      effect: 'mattify',
      reason: expect.stringMatching(/^If this area shines.*chin/),
      productCategory: 'antiShinePowder',
      source: 'manual',
      arrowFrom: 29,
      arrowTo: 35,
    });
  });

  test.each([
    ['templeLeft', [579, 616, 35]],
    ['templeLeft', [579, 616, 130]],
    ['temple', [579, 616, 130, 167]],
    ['paintedArea', [579, 35]],
    ['paintedArea', [15, 16, 35]],
    ['paintedArea', ALL_VERTEX_IDS],
  ])('names the region %s (case %#)', (expectedRegion, vertexIds) => {
    expect(createManualItem('manual', 'advance', vertexIds).region).toBe(expectedRegion);
  });

  test.each([
    ['lift', 'cheekHollowLeft', [1, 1]],
    ['lift', 'cheekHollowRight', [-1, 1]],
    ['recede', 'cheekHollowLeft', [-1, 0]],
    ['recede', 'jawRight', [0, -1]],
    ['advance', 'cheekboneRight', [-1, 1]],
    ['mattify', 'foreheadCentre', [0, -1]],
  ] as const)('the arrow of %s on %s points along %j', (effect, region, expectedDirection) => {
    const item = createManualItem('manual', effect, getRegionVertexIds(region));
    expect(vec2.angle(getShaft(item), expectedDirection)).toBeLessThan(Math.PI / 8);
  });

  test('a selection on both temples gets an arrow on each', () => {
    expect(getArrows(createManualItem('manual', 'recede', [579, 616, 663, 215, 130]))).toHaveLength(
      2,
    );
  });

  test('every single vertex gets an arrow of visible length that ends on it', () => {
    const failedIds = ALL_VERTEX_IDS.filter(vertexId => {
      const { effect } = PAINT_OPTIONS[vertexId % PAINT_OPTIONS.length];
      const item = createManualItem('manual', effect, [vertexId]);
      return item.arrowTo !== vertexId || vec2.length(getShaft(item)) < MIN_VISIBLE_LENGTH_METRES;
    });
    expect(failedIds).toEqual([]);
  });

  test('scattered vertices give a valid item with a short, visible arrow', () => {
    const vertices = createReplayVertices('face4');
    fc.assert(
      fc.property(
        fc.array(fc.nat(1219), { minLength: 1, maxLength: 300, size: 'max' }),
        fc.constantFrom(...PAINT_OPTIONS),
        (vertexIds, option) => {
          const item = createManualGuidance({ id: 'manual', vertexIds, option, vertices });
          expect(v.parse(guidanceListSchema, [item])).toMatchObject([option]);
          expect(vertexIds).toContain(item.arrowTo);
          const length = vec2.length(getShaft(item, vertices));
          expect(length).toBeGreaterThan(MIN_VISIBLE_LENGTH_METRES);
          expect(length).toBeLessThan(0.035);
        },
      ),
      { seed: 1618 },
    );
  });

  test.each([
    [[], 'vertexIds must hold at least 1 vertex ID, received 0'],
    [[3, 1220], 'vertexIds[1] must be an integer from 0 to 1219, received 1220'],
    [[0.5], 'vertexIds[0] must be an integer from 0 to 1219, received 0.5'],
  ])('rejects vertexIds %j', (vertexIds, expectedMessage) => {
    expect(() => createManualItem('manual', 'select', vertexIds)).toThrow(expectedMessage);
  });
});
