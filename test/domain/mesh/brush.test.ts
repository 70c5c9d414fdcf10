import { findBrushVertices, MAX_BRUSH_RADIUS } from '../../../src/domain/mesh/brush';
import { LANDMARKS, NEIGHBOUR_VERTEX_IDS } from '../../../src/domain/mesh/topology';

test('radius 1 takes the touched vertices, and each further step adds their neighbours', () => {
  const touchedIds = [LANDMARKS.cheekApexLeft, LANDMARKS.glabella, LANDMARKS.glabella];
  let expectedIds = new Set(touchedIds);
  for (let radius = 1; radius <= MAX_BRUSH_RADIUS; radius++) {
    expect(findBrushVertices(touchedIds, radius).sort()).toEqual([...expectedIds].sort());
    expectedIds = new Set([...expectedIds].flatMap(id => [id, ...NEIGHBOUR_VERTEX_IDS[id]]));
  }
});

test.each([
  ['the mouth', LANDMARKS.stomionUpper, LANDMARKS.stomionLower],
  ['an eye', LANDMARKS.eyelidTopLeft, LANDMARKS.eyelidBottomLeft],
])('the brush does not cross %s', (_title, touchedId, oppositeId) => {
  expect(findBrushVertices([touchedId], 8)).not.toContain(oppositeId);
});

test('a brush that touches no vertex takes none', () => {
  expect(findBrushVertices([], MAX_BRUSH_RADIUS)).toEqual([]);
});
