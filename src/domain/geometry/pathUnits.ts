/**
 * Per-frame paths hold integers in eighths of a point, because formatting fractions dominates the
 * frame time on an engine without a JIT. Layers draw them under `PATH_UNIT_TRANSFORM`.
 */
export const UNITS_PER_POINT = 8;

export const PATH_UNIT_TRANSFORM = `scale(${1 / UNITS_PER_POINT})`;

/** Covers the largest tablet; off-screen coordinates are formatted without the table. */
const TABLE_SIZE = 1400 * UNITS_PER_POINT;

/** `" n"` at index `n`. Hot loops read it directly and call `formatUnits` on a miss. */
export const UNIT_TOKENS: readonly (string | undefined)[] = Array.from(
  { length: TABLE_SIZE },
  (_, units) => ` ${units}`,
);

/** Formats an integer in path units, with a leading space. */
export function formatUnits(units: number): string {
  return (units >= 0 && UNIT_TOKENS[units]) || ` ${units}`;
}

/** Formats a position in view points as `" x y"` in path units. */
export function formatPoint(x: number, y: number): string {
  return formatUnits((x * UNITS_PER_POINT) | 0) + formatUnits((y * UNITS_PER_POINT) | 0);
}

/** Returns a closed circle in path units; all arguments are in view points. */
export function formatCircle(x: number, y: number, radius: number): string {
  const units = Math.round(radius * UNITS_PER_POINT);
  const halfCircle = `a${units} ${units} 0 1 0 `;
  return `M${formatPoint(x - radius, y)}${halfCircle}${units * 2} 0${halfCircle}${units * -2} 0Z`;
}
