import { computeFaceBounds } from '../../../src/domain/geometry/projectedMesh';
import { containsBounds, getBoundsCentre } from '../../../src/domain/geometry/shapes';
import { composeViewports, fitViewport } from '../../../src/domain/geometry/viewport';
import { createCameraFrame, PHONE_VIEW } from '../../support/projectionFixtures';

test.each([[[0, 0, -0.25]], [[0.1, -0.2, -0.7]]])(
  'fitViewport centres a face at %j above a sheet',
  position => {
    const area = { left: 0, top: 56, right: 390, bottom: 447 };
    const trackedFrame = createCameraFrame({ position });
    const viewport = fitViewport(
      computeFaceBounds(trackedFrame, PHONE_VIEW),
      area,
      PHONE_VIEW,
      0.9,
    );
    const bounds = computeFaceBounds(trackedFrame, { ...PHONE_VIEW, viewport });

    expect(containsBounds(area, bounds, 0)).toBe(true);
    expect(getBoundsCentre(bounds)).toEqual({ x: expect.closeTo(195), y: expect.closeTo(251.5) });
  },
);

test('composeViewports scales the inner translation', () => {
  const outer = { scale: 2, translateX: 1, translateY: 2 };
  const inner = { scale: 3, translateX: 10, translateY: 20 };
  expect(composeViewports(outer, inner)).toEqual({ scale: 6, translateX: 21, translateY: 42 });
});
