import { useLayoutEffect, useRef } from 'react';
import { durationsMs } from '../../config/theme';
import { computeFaceBounds } from '../../domain/geometry/projectedMesh';
import { containsBounds, type Bounds, type Size } from '../../domain/geometry/shapes';
import { fitViewport, IDENTITY_VIEWPORT, type Viewport } from '../../domain/geometry/viewport';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Observable } from '../../domain/observable';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { AnimatedViewport } from './stageViewport';

interface FaceFitOptions {
  frames: Observable<TrackedFrame | null>;
  size: Size;
  mirror: boolean;
  /** Where the face belongs; null leaves the picture as the camera frames it. */
  area: Bounds | null;
}

const FILL_RATIO = 0.86;
/** On a tablet a face that filled the area would be larger than life. */
const MAX_FACE_HEIGHT = 480;
const FOLLOW_INTERVAL_MS = 400;
/** A live face may overhang the area by this many points before the picture follows it. */
const FOLLOW_TOLERANCE = 16;

/** Moves `fit` so that the face fills `area`, and again whenever a live face leaves it. */
export function useFaceFit(
  fit: AnimatedViewport,
  { frames, size, mirror, area }: FaceFitOptions,
): void {
  const isMotionReduced = useReducedMotion();
  const isMounted = useRef(false);

  useLayoutEffect(() => {
    const durationMs = isMotionReduced || !isMounted.current ? 0 : durationsMs.standard;
    isMounted.current = true;
    if (!area) {
      fit.moveTo(IDENTITY_VIEWPORT, durationMs);
      return;
    }
    let isFitted = false;
    const followFace = (): void => {
      const trackedFrame = frames.getValue();
      if (!trackedFrame) {
        return;
      }
      const getFaceBounds = (viewport: Viewport): Bounds =>
        computeFaceBounds(trackedFrame, { ...size, mirror, viewport });
      if (!isFitted || !containsBounds(area, getFaceBounds(fit.getTarget()), FOLLOW_TOLERANCE)) {
        const fillRatio = Math.min(
          FILL_RATIO,
          MAX_FACE_HEIGHT / Math.max(area.bottom - area.top, 1),
        );
        fit.moveTo(
          fitViewport(getFaceBounds(IDENTITY_VIEWPORT), area, size, fillRatio),
          durationMs,
        );
        isFitted = true;
      }
    };
    followFace();
    const intervalId = setInterval(followFace, FOLLOW_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [fit, frames, size, mirror, area, isMotionReduced]);
}
