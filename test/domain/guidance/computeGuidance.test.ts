import fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import * as v from 'valibot';
import { getArrows } from '../../../src/domain/guidance/arrows';
import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { guidanceListSchema, type Guidance } from '../../../src/domain/guidance/guidanceSchema';
import { sortGuidance, splitSteps } from '../../../src/domain/guidance/stepOrder';
import { getVertex } from '../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { REGION_MAPS } from '../../../src/domain/mesh/regionMap';
import {
  createManualItem,
  createReplayVertices,
  getRatioDef,
  mapVertices,
  REPLAY_FACE_IDS,
  setRatioValue,
  translateRegion,
} from '../../support/meshFixtures';

const PROPERTY_OPTIONS = { seed: 1618, numRuns: 150 };
const RESERVED_IDS = ['foreheadCentre-mattify', 'noseTip-mattify', 'lips-warm'];
const MANUAL_ITEMS = Array.from({ length: 10 }, (_, index) => createManualItem(`manual${index}`));

const listIds = (items: Guidance[]) => items.map(({ id }) => id);

/** Returns the IDs of the automatic items that competed for a slot and kept it. */
function listRankedIds(vertices: Float32Array, manualCount: number) {
  const items = computeGuidance(vertices, MANUAL_ITEMS.slice(0, manualCount));
  return listIds(items.filter(({ id, source }) => source === 'auto' && !RESERVED_IDS.includes(id)));
}

describe('the order shown', () => {
  test('face1 shows all six principles in application order', () => {
    expect(listIds(computeGuidance(createReplayVertices('face1')))).toEqual([
      'chin-advance',
      'temple-recede',
      'cheekHollow-recede',
      'cheekToTemple-lift',
      'cheekbone-advance',
      ...RESERVED_IDS,
      'foreheadEdge-keepNatural',
      'jaw-keepNatural',
      'underEye-keepNatural',
      'noseSide-keepNatural',
    ]);
  });

  test('face6 splits the cheekbones', () => {
    expect(listIds(computeGuidance(createReplayVertices('face6')))).toEqual(
      expect.arrayContaining(['cheekboneLeft-advance', 'cheekboneRight-recede']),
    );
  });

  test('manual items follow the lips, oldest first, and precede automatic mint items', () => {
    const guidance = computeGuidance(createReplayVertices(), [
      createManualItem('mint', 'keepNatural'),
      createManualItem('older', 'warm'),
      createManualItem('newer', 'advance'),
    ]);
    const { numberedItems, naturalItems } = splitSteps(guidance);
    expect(listIds(numberedItems).slice(-3)).toEqual(['lips-warm', 'older', 'newer']);
    expect(listIds(naturalItems)).toEqual(['mint', 'foreheadEdge-keepNatural']);
    expect([...numberedItems, ...naturalItems]).toEqual(guidance);
  });
});

describe('the cap', () => {
  test('gives free slots to the largest deviations', () => {
    const vertices = createReplayVertices();
    expect(listRankedIds(vertices, 9)).toEqual([]);
    expect(listRankedIds(vertices, 8)).toEqual(['temple-recede']);
    expect(listRankedIds(vertices, 7)).toEqual(['chin-advance', 'temple-recede']);
  });

  test('skips a split pair that has one free slot, and gives the slot to the next surface', () => {
    const vertices = translateRegion(
      setRatioValue(REFERENCE_VERTICES, 'chin', 0.72),
      'underEyeLeft',
      [0, 0, -0.02],
    );
    expect(listRankedIds(vertices, 7)).toEqual(['underEyeLeft-advance', 'underEyeRight-recede']);
    expect(listRankedIds(vertices, 8)).toEqual(['chin-recede']);
  });

  test('breaks a tie in table order', () => {
    const rankedIds = listRankedIds(REFERENCE_VERTICES, 1);
    expect(rankedIds).toContain('underEye-keepNatural');
    expect(rankedIds).not.toContain('noseSide-keepNatural');
  });

  test('rejects a tenth manual item', () => {
    expect(() => computeGuidance(REFERENCE_VERTICES, MANUAL_ITEMS)).toThrow(
      'manualItems.length must be at most 9, received 10',
    );
  });
});

describe('an invalid mesh', () => {
  const collapseSegment = (firstId: number, secondId: number) =>
    mapVertices(REFERENCE_VERTICES, (position, id) =>
      id === firstId ? getVertex(REFERENCE_VERTICES, secondId) : position,
    );
  const setCoordinate = (value: number) => REFERENCE_VERTICES.slice().fill(value, 7, 8);
  const { vertexC, vertexD } = getRatioDef('chin');

  test.each([
    ['vertices.length must be 3660, received 1404', new Float32Array(1404)],
    ['vertices[7] must be finite, received NaN', setCoordinate(NaN)],
    ['vertices[7] must be finite, received Infinity', setCoordinate(Infinity)],
    ['zero-length denominator', new Float32Array(3660)],
    ['Ratio "chin" has a zero-length denominator', collapseSegment(vertexC, vertexD)],
    ['no face width', collapseSegment(966, 57)],
    ['no mid-sagittal plane', mapVertices(REFERENCE_VERTICES, ([x, y, z]) => [z, y, x])],
  ])('is rejected with "%s"', (expectedMessage, vertices) => {
    expect(() => computeGuidance(vertices)).toThrow(expectedMessage);
  });
});

describe('for any face', () => {
  const createOffsetArbitrary = (maxMetres: number) => {
    const coordinate = fc.integer({ min: -1000, max: 1000 }).map(step => (step / 1000) * maxMetres);
    return fc.tuple(coordinate, coordinate, coordinate);
  };
  const verticesArbitrary = fc
    .tuple(
      fc.constantFrom(...REPLAY_FACE_IDS),
      fc.array(fc.tuple(fc.constantFrom(...REGION_MAPS), createOffsetArbitrary(0.008))),
    )
    .map(([faceId, translations]) =>
      translations.reduce(
        (vertices, [{ region }, offset]) => translateRegion(vertices, region, offset),
        createReplayVertices(faceId),
      ),
    );

  test('a plan has at most 12 valid items, with every arrow tip inside its patch', () => {
    fc.assert(
      fc.property(verticesArbitrary, fc.nat(9), (vertices, manualCount) => {
        const manualItems = MANUAL_ITEMS.slice(0, manualCount);
        const guidance = computeGuidance(vertices, manualItems);
        expect(guidance.length).toBeLessThanOrEqual(12);
        expect(listIds(guidance)).toEqual(
          expect.arrayContaining([...RESERVED_IDS, ...listIds(manualItems)]),
        );
        expect(new Set(listIds(guidance)).size).toBe(guidance.length);
        expect(v.parse(guidanceListSchema, JSON.parse(JSON.stringify(guidance)))).toEqual(guidance);
        expect(sortGuidance(guidance)).toEqual(guidance);
        for (const item of guidance) {
          expect(item.vertexIds).toEqual(
            expect.arrayContaining(getArrows(item).map(([, toId]) => toId)),
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('two runs are deeply equal and leave the mesh unchanged', () => {
    fc.assert(
      fc.property(verticesArbitrary, vertices => {
        const copy = vertices.slice();
        expect(computeGuidance(vertices)).toEqual(computeGuidance(copy.slice()));
        expect(vertices.every((value, index) => value === copy[index])).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('scaling and translation leave the plan unchanged', () => {
    const scaleArbitrary = fc.double({ min: 0.5, max: 100, noNaN: true });
    fc.assert(
      fc.property(
        verticesArbitrary,
        scaleArbitrary,
        createOffsetArbitrary(0.5),
        (vertices, scale, offset) => {
          const moved = mapVertices(vertices, position =>
            vec3.scaleAndAdd(position, offset, position, scale),
          );
          const expectedItems = computeGuidance(vertices).map(({ measurement, ...item }) => ({
            ...item,
            ...(measurement && {
              measurement: { deviationPercent: expect.closeTo(measurement.deviationPercent, 2) },
            }),
          }));
          expect(computeGuidance(moved)).toMatchObject(expectedItems);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
