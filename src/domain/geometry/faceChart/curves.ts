import type { ChartShape } from './chartTypes';

export type Position = [x: number, y: number];

/** A chain of cubic Bézier segments as flat `[x, y, …]`: a start, then three points a segment. */
export type Curve = readonly number[];

export function mapCurve(curve: Curve, mapPosition: (position: Position) => Position): Curve {
  const mapped: number[] = [];
  for (let offset = 0; offset < curve.length; offset += 2) {
    const position = mapPosition([curve[offset], curve[offset + 1]]);
    mapped.push(position[0], position[1]);
  }
  return mapped;
}

export function mirrorCurve(curve: Curve): Curve {
  return curve.map((value, index) => (index % 2 === 0 ? -value : value));
}

export function reverseCurve(curve: Curve): Curve {
  return curve.map((_, index) => curve[curve.length - 2 - index + 2 * (index % 2)]);
}

/** Adds `offsets` to `curve`, coordinate by coordinate. */
export function offsetCurve(curve: Curve, offsets: Curve): Curve {
  return curve.map((value, index) => value + offsets[index]);
}

export function interpolateCurves(start: Curve, end: Curve, fraction: number): Curve {
  return start.map((value, index) => value + (end[index] - value) * fraction);
}

/** Returns the outline of the area between two curves that run in the same direction. */
export function encloseCurves(first: Curve, second: Curve): Curve {
  return [...first, ...first.slice(-2), ...second.slice(-2), ...reverseCurve(second)];
}

/** Evaluates the polar form of one segment; equal parameters give a point on it. */
function evaluateBlossom(segment: Curve, u: number, v: number, w: number): Position {
  const first = (1 - u) * (1 - v) * (1 - w);
  const third = u * v * (1 - w) + u * (1 - v) * w + (1 - u) * v * w;
  const fourth = u * v * w;
  const second = 1 - first - third - fourth;
  return [
    first * segment[0] + second * segment[2] + third * segment[4] + fourth * segment[6],
    first * segment[1] + second * segment[3] + third * segment[5] + fourth * segment[7],
  ];
}

export function evaluateSegment(segment: Curve, parameter: number): Position {
  return evaluateBlossom(segment, parameter, parameter, parameter);
}

/** Returns the part of one segment between the parameters `start` and `end`. */
export function sliceSegment(segment: Curve, start: number, end: number): Curve {
  return evaluateSegment(segment, start).concat(
    evaluateBlossom(segment, start, start, end),
    evaluateBlossom(segment, start, end, end),
    evaluateSegment(segment, end),
  );
}

/** Returns the outline of a stroke along one segment, `width` wide and pointed at both ends. */
export function taperSegment(segment: Curve, width: number): Curve {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = segment;
  const scale = width / 1.5 / (Math.hypot(x3 - x0, y3 - y0) || 1);
  const x = (y0 - y3) * scale;
  const y = (x3 - x0) * scale;
  return [x0, y0, x1 + x, y1 + y, x2 + x, y2 + y, x3, y3, x2 - x, y2 - y, x1 - x, y1 - y, x0, y0];
}

/** Returns the segment that passes through four positions at equal parameter steps. */
export function fitSegment([a, b, c, d]: readonly Position[]): Curve {
  return [
    ...a,
    ...a.map((_, axis) => (-5 * a[axis] + 18 * b[axis] - 9 * c[axis] + 2 * d[axis]) / 6),
    ...a.map((_, axis) => (2 * a[axis] - 9 * b[axis] + 18 * c[axis] - 5 * d[axis]) / 6),
    ...d,
  ];
}

/** Returns a smooth curve through `positions`; it is closed if the first is also the last. */
export function fitSpline(positions: readonly Position[]): Curve {
  const lastIndex = positions.length - 1;
  const isClosed = positions[0] === positions[lastIndex];
  const computeHandle = (index: number, length: number): Position => {
    const previous = positions[index - 1] ?? positions[isClosed ? lastIndex - 1 : 0];
    const next = positions[index + 1] ?? positions[isClosed ? 1 : lastIndex];
    const angle = Math.atan2(next[1] - previous[1], next[0] - previous[0]);
    const [x, y] = positions[index];
    return [x + Math.cos(angle) * length, y + Math.sin(angle) * length];
  };
  return positions.flatMap((end, index) => {
    if (index === 0) {
      return end;
    }
    const start = positions[index - 1];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]) / 3;
    return computeHandle(index - 1, length).concat(computeHandle(index, -length), end);
  });
}

const ARC = 0.5523;
// prettier-ignore
const UNIT_CIRCLE = [
  1, 0, 1, ARC, ARC, 1, 0, 1, -ARC, 1, -1, ARC, -1, 0,
  -1, -ARC, -ARC, -1, 0, -1, ARC, -1, 1, -ARC, 1, 0,
];

export function createCircle(centreX: number, centreY: number, radius: number): Curve {
  return mapCurve(UNIT_CIRCLE, ([x, y]) => [centreX + x * radius, centreY + y * radius]);
}

/** Formats closed outlines as one SVG path, to 0.01 mm. */
export function formatOutlines(outlines: readonly Curve[]): string {
  return outlines
    .map(outline => {
      const values = outline.map(value => Math.round(value * 100) / 100);
      return `M${values[0]} ${values[1]}C${values.slice(2).join(' ')}Z`;
    })
    .join('');
}

export function fillOutlines(
  outlines: readonly Curve[],
  paint: ChartShape['paint'],
  opacity = 1,
): ChartShape {
  return { path: formatOutlines(outlines), paint, opacity };
}

/** Returns a repeatable value in [0, 1) that looks random over consecutive `index` values. */
export function computeJitter(index: number, seed: number): number {
  return Math.abs(Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453) % 1;
}
