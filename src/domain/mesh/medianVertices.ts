/** Returns the per-coordinate median of `samples`, which must be non-empty and of equal length. */
export function computeMedianVertices(samples: readonly Float32Array[]): Float32Array {
  const sampleCount = samples.length;
  const lowerIndex = (sampleCount - 1) >> 1;
  const upperIndex = sampleCount >> 1;
  const values = new Float32Array(sampleCount);
  return samples[0].map((_, coordinateIndex) => {
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      values[sampleIndex] = samples[sampleIndex][coordinateIndex];
    }
    values.sort();
    return (values[lowerIndex] + values[upperIndex]) / 2;
  });
}
