import type { Vector3 } from '../../mesh/meshFrame';

const SPAN_SAMPLE_COUNT = 4;
const DOT_SIDE_COUNT = 6;

const DOT_DIRECTIONS = Array.from({ length: DOT_SIDE_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / DOT_SIDE_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

/** Catmull–Rom weights of four consecutive positions, for each sample between the middle two. */
const SPLINE_WEIGHTS = Array.from({ length: SPAN_SAMPLE_COUNT }, (_, index) => {
  const t = (index + 1) / SPAN_SAMPLE_COUNT;
  return {
    a: ((2 - t) * t - 1) * (t / 2),
    b: ((3 * t - 5) * t * t + 2) / 2,
    c: ((4 - 3 * t) * t + 1) * (t / 2),
    d: (t - 1) * t * (t / 2),
  };
});

/** Returns a spline that passes through all of `positions`. */
export function smoothPolyline(positions: readonly Vector3[]): Vector3[] {
  const samples = [positions[0]];
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1];
    const end = positions[index];
    const previous = index > 1 ? positions[index - 2] : start;
    const next = positions[index + 1] ?? end;
    for (let sampleIndex = 0; sampleIndex < SPAN_SAMPLE_COUNT; sampleIndex++) {
      const { a, b, c, d } = SPLINE_WEIGHTS[sampleIndex];
      samples.push([
        a * previous[0] + b * start[0] + c * end[0] + d * next[0],
        a * previous[1] + b * start[1] + c * end[1] + d * next[1],
        a * previous[2] + b * start[2] + c * end[2] + d * next[2],
      ]);
    }
  }
  return samples;
}

/** Returns a closed ring that faces forward; a stroke wider than the ring fills it. */
export function buildDot(centre: Vector3, radius: number): Vector3[] {
  return DOT_DIRECTIONS.map(({ x, y }) => [
    centre[0] + x * radius,
    centre[1] + y * radius,
    centre[2],
  ]);
}
