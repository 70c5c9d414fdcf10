import { getArrows } from '../../../src/domain/guidance/arrows';
import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { MIRROR_VERTEX_IDS } from '../../../src/domain/mesh/topology';
import { createManualItem, createReplayVertices } from '../../support/meshFixtures';

const findItem = (faceId: string, region: string) =>
  computeGuidance(createReplayVertices(faceId)).find(item => item.region === region)!;

describe('getArrows', () => {
  test.each([
    ['foreheadEdge', [1036, 659]],
    ['temple', [663, 616]],
    ['cheekbone', [602, 786]],
    ['cheekHollow', [1060, 880]],
    ['jaw', [509, 906]],
    ['underEye', [816, 811]],
    ['noseSide', [797, 794]],
    ['cheekToTemple', [599, 1046]],
    ['lips', [27, 713]],
  ])('%s draws %j and its mirror image', (region, arrow) => {
    expect(getArrows(findItem('face1', region))).toEqual([
      arrow,
      arrow.map(id => MIRROR_VERTEX_IDS[id]),
    ]);
  });

  test.each([
    ['chin', [32, 35]],
    ['foreheadCentre', [1022, 19]],
    ['noseTip', [11, 8]],
    ['cheekboneLeft', [602, 786]],
    ['cheekboneRight', [153, 355]],
  ])('%s draws only %j', (region, arrow) => {
    expect(getArrows(findItem('face6', region))).toEqual([arrow]);
  });

  test.each([713, 27])('one painted lip vertex, %d, gets one arrow', vertexId => {
    const item = createManualItem('manual', 'warm', [vertexId]);
    expect(item.region).toBe('lips');
    expect(getArrows(item)).toEqual([[item.arrowFrom, vertexId]]);
  });
});
