export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function measurePointDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getBoundsCentre({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function computeBounds(points: readonly Point[]): Bounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns true unless `inner` reaches more than `tolerance` past an edge of `outer`. */
export function containsBounds(outer: Bounds, inner: Bounds, tolerance: number): boolean {
  return (
    Math.max(
      outer.left - inner.left,
      outer.top - inner.top,
      inner.right - outer.right,
      inner.bottom - outer.bottom,
    ) <= tolerance
  );
}

/** Even-odd containment test. */
export function isPointInPolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const spansY = start.y > y !== end.y > y;
    if (spansY && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)) {
      isInside = !isInside;
    }
  });
  return isInside;
}
