import { clampValue, getBoundsCentre, type Bounds, type Point, type Size } from './shapes';

/** Scales about the centre of the view and then translates, like a React Native style transform. */
export interface Viewport {
  scale: number;
  translateX: number;
  translateY: number;
}

export const IDENTITY_VIEWPORT: Viewport = { scale: 1, translateX: 0, translateY: 0 };
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

/** Returns the viewport that applies `inner` and then `outer`. */
export function composeViewports(outer: Viewport, inner: Viewport): Viewport {
  return {
    scale: outer.scale * inner.scale,
    translateX: outer.scale * inner.translateX + outer.translateX,
    translateY: outer.scale * inner.translateY + outer.translateY,
  };
}

export function interpolateViewport(start: Viewport, end: Viewport, progress: number): Viewport {
  return {
    scale: start.scale + (end.scale - start.scale) * progress,
    translateX: start.translateX + (end.translateX - start.translateX) * progress,
    translateY: start.translateY + (end.translateY - start.translateY) * progress,
  };
}

/** Sets the scale, limited to 1×–5×, while the content under `focalPoint` stays where it is. */
export function zoomViewport(
  viewport: Viewport,
  requestedScale: number,
  focalPoint: Point,
  size: Size,
): Viewport {
  const scale = clampValue(requestedScale, MIN_ZOOM, MAX_ZOOM);
  const factor = scale / viewport.scale;
  const focalX = focalPoint.x - size.width / 2;
  const focalY = focalPoint.y - size.height / 2;
  return {
    scale,
    translateX: focalX - (focalX - viewport.translateX) * factor,
    translateY: focalY - (focalY - viewport.translateY) * factor,
  };
}

/** Limits the translation so that the content of `visibleArea` at 1× still covers that area. */
export function constrainViewport(viewport: Viewport, visibleArea: Bounds, size: Size): Viewport {
  const excessScale = viewport.scale - 1;
  return {
    scale: viewport.scale,
    translateX: clampValue(
      viewport.translateX,
      excessScale * (size.width / 2 - visibleArea.right),
      excessScale * (size.width / 2 - visibleArea.left),
    ),
    translateY: clampValue(
      viewport.translateY,
      excessScale * (size.height / 2 - visibleArea.bottom),
      excessScale * (size.height / 2 - visibleArea.top),
    ),
  };
}

/** Returns the viewport that centres `content` in `area` and scales it to `fillRatio` of it. */
export function fitViewport(
  content: Bounds,
  area: Bounds,
  size: Size,
  fillRatio: number,
): Viewport {
  const scale =
    fillRatio *
    Math.min(
      Math.max(area.right - area.left, 1) / Math.max(content.right - content.left, 1),
      Math.max(area.bottom - area.top, 1) / Math.max(content.bottom - content.top, 1),
    );
  const contentCentre = getBoundsCentre(content);
  const areaCentre = getBoundsCentre(area);
  return {
    scale,
    translateX: areaCentre.x - size.width / 2 - (contentCentre.x - size.width / 2) * scale,
    translateY: areaCentre.y - size.height / 2 - (contentCentre.y - size.height / 2) * scale,
  };
}
