/** The mean and principal axes of a set of points. */
interface PointSpread {
  x: number;
  y: number;
  /** Direction of the major axis, in radians. */
  angle: number;
  majorVariance: number;
  minorVariance: number;
}

/** Measures `vertexIds` in `coordinates`, where each vertex has `stride` values, x and y first. */
export function measureSpread(
  coordinates: Float32Array,
  stride: number,
  vertexIds: readonly number[],
): PointSpread {
  const count = vertexIds.length;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const offset = vertexIds[index] * stride;
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const x = sumX / count;
  const y = sumY / count;
  const varianceX = sumXX / count - x * x;
  const varianceY = sumYY / count - y * y;
  const covariance = sumXY / count - x * y;
  const meanVariance = (varianceX + varianceY) / 2;
  const halfRange = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    x,
    y,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    majorVariance: meanVariance + halfRange,
    minorVariance: Math.max(meanVariance - halfRange, 0),
  };
}
