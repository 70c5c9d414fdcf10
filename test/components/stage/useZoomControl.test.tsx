import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { createStageViewport } from '../../../src/components/stage/stageViewport';
import { useZoomControl } from '../../../src/components/stage/useZoomControl';
import { IDENTITY_VIEWPORT } from '../../../src/domain/geometry/viewport';

jest.mock('../../../src/hooks/useReducedMotion', () => ({ useReducedMotion: () => true }));

const FULL_SCREEN_PROPS = {
  size: { width: 400, height: 800 },
  visibleArea: { left: 0, top: 0, right: 400, bottom: 800 },
  fit: IDENTITY_VIEWPORT,
  resetKey: 'first',
};

function renderZoomedStage() {
  const viewport = createStageViewport();
  const { result, rerender } = renderHook(
    ({ fit, ...options }) => {
      useLayoutEffect(() => viewport.fit.moveTo(fit), [fit]);
      return useZoomControl(viewport, options);
    },
    { initialProps: FULL_SCREEN_PROPS },
  );
  // Centres the picture point (30, -40), relative to the picture's centre, at 3×.
  result.current.scaleBy(3, { x: 200, y: 400 });
  result.current.panBy(-90, 120);
  return { viewport, rerender };
}

test('the centred point of a zoomed face stays centred when a sheet opens', () => {
  const { viewport, rerender } = renderZoomedStage();
  rerender({
    ...FULL_SCREEN_PROPS,
    visibleArea: { ...FULL_SCREEN_PROPS.visibleArea, bottom: 400 },
    fit: { scale: 0.5, translateX: 10, translateY: -180 },
  });

  const { scale, translateX, translateY } = viewport.combined.getValue();
  expect(scale).toBe(1.5);
  expect([200 + 30 * scale + translateX, 400 - 40 * scale + translateY]).toEqual([200, 200]);
});

test('a new resetKey returns the zoom to 1×', () => {
  const { viewport, rerender } = renderZoomedStage();
  rerender({ ...FULL_SCREEN_PROPS, resetKey: 'second' });
  expect(viewport.zoom.getValue()).toEqual(IDENTITY_VIEWPORT);
});
