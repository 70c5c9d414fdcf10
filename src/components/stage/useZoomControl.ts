import { useLayoutEffect, useMemo, useRef } from 'react';
import { durationsMs } from '../../config/theme';
import type { Bounds, Point, Size } from '../../domain/geometry/shapes';
import { IDENTITY_VIEWPORT } from '../../domain/geometry/viewport';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { StageViewport } from './stageViewport';
import { createZoomControl, type ZoomControl } from './zoomControl';

interface ZoomControlOptions {
  size: Size;
  visibleArea: Bounds;
  /** Each change returns the zoom to 1×. */
  resetKey: string | undefined;
}

/**
 * Keeps the same part of a zoomed face in view when `visibleArea` changes. It reads the new fit, so
 * it must be called after `useFaceFit`.
 */
export function useZoomControl(
  viewport: StageViewport,
  { size, visibleArea, resetKey }: ZoomControlOptions,
): ZoomControl {
  const durationMs = useReducedMotion() ? 0 : durationsMs.standard;
  const centredPoint = useRef<Point>({ x: 0, y: 0 });
  const zoomControl = useMemo(
    () => createZoomControl(viewport, size, visibleArea, durationMs),
    [viewport, size, visibleArea, durationMs],
  );

  useLayoutEffect(
    () => viewport.zoom.moveTo(IDENTITY_VIEWPORT, durationMs),
    [viewport, resetKey, durationMs],
  );

  useLayoutEffect(() => {
    zoomControl.setCentredPoint(centredPoint.current);
    return () => {
      centredPoint.current = zoomControl.getCentredPoint();
    };
  }, [zoomControl]);

  return zoomControl;
}
