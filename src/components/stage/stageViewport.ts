import {
  composeViewports,
  IDENTITY_VIEWPORT,
  interpolateViewport,
  type Viewport,
} from '../../domain/geometry/viewport';
import { createObservable, type Observable } from '../../domain/observable';
import { runTransition } from './runTransition';

export interface AnimatedViewport extends Observable<Viewport> {
  /** Returns the value that the running transition ends at, or else the current value. */
  getTarget(): Viewport;
  moveTo(target: Viewport, durationMs?: number): void;
}

/** The viewport of a stage: the automatic fit, and the user's zoom on top of it. */
export interface StageViewport {
  fit: AnimatedViewport;
  zoom: AnimatedViewport;
  combined: Observable<Viewport>;
}

function createAnimatedViewport(): AnimatedViewport {
  const { getValue, setValue, subscribe } = createObservable(IDENTITY_VIEWPORT);
  let end = IDENTITY_VIEWPORT;
  let cancelTransition: (() => void) | undefined;
  return {
    getValue,
    subscribe,
    getTarget: () => end,
    moveTo(target, durationMs = 0) {
      const start = getValue();
      end = target;
      cancelTransition?.();
      cancelTransition = runTransition(start === target ? 0 : durationMs, progress =>
        setValue(progress === 1 ? target : interpolateViewport(start, target, progress)),
      );
    },
  };
}

export function createStageViewport(): StageViewport {
  const fit = createAnimatedViewport();
  const zoom = createAnimatedViewport();
  const combined = createObservable(IDENTITY_VIEWPORT);
  const updateCombined = (): void =>
    combined.setValue(composeViewports(zoom.getValue(), fit.getValue()));
  fit.subscribe(updateCombined);
  zoom.subscribe(updateCombined);
  return { fit, zoom, combined };
}
