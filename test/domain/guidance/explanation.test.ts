import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { explainGuidance } from '../../../src/domain/guidance/explanation';
import { NOTICES } from '../../../src/domain/guidance/phrases';
import { createManualItem, createReplayVertices } from '../../support/meshFixtures';

const GUIDANCE = computeGuidance(createReplayVertices('face6'), [createManualItem('manual')]);
const findItem = (id: string) => GUIDANCE.find(item => item.id === id)!;

describe('explainGuidance', () => {
  test('explains a ratio item from its stored measurement, not from the current table', () => {
    const ratioDef = {
      id: 'temple',
      label: 'Temple width to bridge-to-chin length',
      vertexA: 1015,
      vertexB: 217,
      vertexC: 15,
      vertexD: 35,
      target: 'phi',
    } as const;
    const measurement = { kind: 'ratio', ratioDef, value: 1.7, deviationPercent: 5.068 } as const;
    expect(explainGuidance({ ...findItem('temple-recede'), measurement })).toEqual({
      summary: expect.stringMatching(
        /temple width \(solid line\) ÷ bridge-to-chin length \(dashed line\)\. It is above/,
      ),
      figures: [
        { label: 'Measured ratio', value: '1.700' },
        { label: 'φ guide', value: '1.618' },
        { label: 'Difference', value: '5.1%' },
      ],
      segments: [
        [1015, 217],
        [15, 35],
      ],
      note: NOTICES.phiGuide,
    });
  });

  test.each([
    ['cheekboneLeft-advance', 'behind', [786, 355]],
    ['cheekboneRight-recede', 'in front', [355, 786]],
  ])('says that %s sits %s and joins the two sides', (id, expectedPosition, expectedSegment) => {
    expect(explainGuidance(findItem(id))).toMatchObject({
      summary: expect.stringContaining(`The marked side sits a little ${expectedPosition}`),
      figures: [{ label: 'Depth difference', value: expect.stringMatching(/^[34]\.\d%$/) }],
      segments: [expectedSegment],
    });
  });

  test.each([
    ['noseTip-mattify', /cannot see shine/],
    ['lips-warm', /definition/],
    ['manual', /You painted/],
  ])('explains %s by its principle, with no number and no line', (id, expectedNote) => {
    expect(explainGuidance(findItem(id))).toEqual({
      summary: expect.stringMatching(/^\D+$/),
      figures: [],
      segments: [],
      note: expect.stringMatching(expectedNote),
    });
  });
});
