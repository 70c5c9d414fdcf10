import { getBoundsCentre, type Bounds, type Point, type Size } from '../../domain/geometry/shapes';
import {
  composeViewports,
  constrainViewport,
  MIN_ZOOM,
  zoomViewport,
  type Viewport,
} from '../../domain/geometry/viewport';
import type { StageViewport } from './stageViewport';

/** The user's zoom commands. Each keeps the scale within 1×–5× and the pan within the picture. */
export interface ZoomControl {
  scaleBy(factor: number, focalPoint: Point): void;
  panBy(deltaX: number, deltaY: number): void;
  /** Moves to the next whole scale in `direction`. */
  stepZoom(direction: 1 | -1): void;
  toggleZoom(focalPoint: Point): void;
  /** Returns the picture point at the centre of the visible area, relative to the picture's centre. */
  getCentredPoint(): Point;
  /** Pans a zoomed picture so that `getCentredPoint` returns `point`. */
  setCentredPoint(point: Point): void;
}

const DOUBLE_TAP_SCALE = 2.5;

/** Returns the scale as users read it: to one decimal, and above 1 whenever the picture is zoomed. */
export function getZoomLevel({ scale }: Viewport): number {
  return scale > MIN_ZOOM ? Math.max(Math.round(scale * 10), MIN_ZOOM * 10 + 1) / 10 : MIN_ZOOM;
}

export function createZoomControl(
  { fit, zoom }: StageViewport,
  size: Size,
  visibleArea: Bounds,
  durationMs: number,
): ZoomControl {
  const centre = getBoundsCentre(visibleArea);
  const centreOffset = { x: centre.x - size.width / 2, y: centre.y - size.height / 2 };
  const moveZoom = (viewport: Viewport, transitionMs?: number): void =>
    zoom.moveTo(constrainViewport(viewport, visibleArea, size), transitionMs);
  return {
    scaleBy(factor, focalPoint) {
      const viewport = zoom.getTarget();
      moveZoom(zoomViewport(viewport, viewport.scale * factor, focalPoint, size));
    },
    panBy(deltaX, deltaY) {
      const { scale, translateX, translateY } = zoom.getTarget();
      moveZoom({ scale, translateX: translateX + deltaX, translateY: translateY + deltaY });
    },
    stepZoom(direction) {
      const viewport = zoom.getTarget();
      const scale = (direction > 0 ? Math.floor : Math.ceil)(getZoomLevel(viewport) + direction);
      moveZoom(zoomViewport(viewport, scale, centre, size), durationMs);
    },
    toggleZoom(focalPoint) {
      const viewport = zoom.getTarget();
      const scale = viewport.scale > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_SCALE;
      moveZoom(zoomViewport(viewport, scale, focalPoint, size), durationMs);
    },
    getCentredPoint() {
      const { scale, translateX, translateY } = composeViewports(zoom.getTarget(), fit.getTarget());
      return { x: (centreOffset.x - translateX) / scale, y: (centreOffset.y - translateY) / scale };
    },
    setCentredPoint({ x, y }) {
      const { scale } = zoom.getTarget();
      const fitTarget = fit.getTarget();
      if (scale > MIN_ZOOM) {
        const translateX = centreOffset.x - scale * (fitTarget.scale * x + fitTarget.translateX);
        const translateY = centreOffset.y - scale * (fitTarget.scale * y + fitTarget.translateY);
        moveZoom({ scale, translateX, translateY }, durationMs);
      }
    },
  };
}
