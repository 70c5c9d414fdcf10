import { getRatioSegments, measureRatio, RATIO_DEFS } from '../../../src/domain/measurement/ratios';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { getRegionVertexIds } from '../../../src/domain/mesh/regionMap';
import { LANDMARKS, MIRROR_VERTEX_IDS } from '../../../src/domain/mesh/topology';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { getRatioDef, setRatioValue } from '../../support/meshFixtures';

describe('measureRatio', () => {
  test.each([
    ['cheekHollow', 1.7, 5.068],
    ['chin', 0.6, -2.913],
    ['eyeSpanToEyeGap', 2.618, 0],
    ['faceWidthToEyeGap', 4, -5.571],
  ])('%s at %d deviates by %d percent', (ratioId, value, expectedDeviation) => {
    const vertices = setRatioValue(REFERENCE_VERTICES, ratioId, value);
    expect(measureRatio(vertices, getRatioDef(ratioId))).toEqual({
      value: expect.closeTo(value, 5),
      deviationPercent: expect.closeTo(expectedDeviation, 3),
    });
  });

  test('returns null for a zero-length denominator', () => {
    expect(measureRatio(new Float32Array(3660), RATIO_DEFS[0])).toBeNull();
  });
});

describe('the ratio table', () => {
  test.each(RATIO_DEFS)('$id is two symmetric lines that its label names', ratioDef => {
    expect(ratioDef.label.split(' to ')).toHaveLength(2);
    for (const segment of getRatioSegments(ratioDef)) {
      expect(new Set(segment.map(id => MIRROR_VERTEX_IDS[id]))).toEqual(new Set(segment));
    }
  });

  test('only the lip ratio measures the mouth, and none the width or tip of the nose', () => {
    const excludedIds = [
      ...['lips', 'noseTip', 'noseSideLeft'].flatMap(getRegionVertexIds),
      LANDMARKS.alareLeft,
    ];
    const usedIds = RATIO_DEFS.filter(({ id }) => id !== 'lips')
      .flatMap(getRatioSegments)
      .flat();
    expect(usedIds.filter(id => excludedIds.includes(id))).toEqual([]);
  });

  test('the default Concordance rows cover the four targets', () => {
    const targets = DEFAULT_SETTINGS.selectedRatioIds.map(id => getRatioDef(id).target);
    expect(targets).toEqual(['phi', 'invPhi', 'phi2', 'phi3']);
  });
});
