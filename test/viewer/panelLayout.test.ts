import { MAX_GUIDANCE_COUNT } from '../../src/domain/guidance/guidanceSchema';
import { findPanelTarget, getTargetBounds } from '../../viewer/xr/panelLayout';

test('findPanelTarget finds both buttons and all twelve rows, from corner to corner', () => {
  for (const target of ['recentre', 'action', ...Array(MAX_GUIDANCE_COUNT).keys()]) {
    const { x, y, width, height } = getTargetBounds(target);
    const bottomRight = { x: x + width - 1, y: y + height - 1 };
    expect(findPanelTarget({ x, y }, MAX_GUIDANCE_COUNT)).toBe(target);
    expect(findPanelTarget(bottomRight, MAX_GUIDANCE_COUNT)).toBe(target);
  }
});

test('findPanelTarget ignores the heading and rows past rowCount', () => {
  expect(findPanelTarget({ x: 100, y: 30 }, 3)).toBeUndefined();
  expect(findPanelTarget(getTargetBounds(3), 3)).toBeUndefined();
});
