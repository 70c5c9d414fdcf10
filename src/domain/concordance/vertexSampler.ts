import type { TrackedFrame } from '../mesh/meshFrame';
import { createObservable, type Observable } from '../observable';

interface VertexSampler {
  /** Null without a face. */
  vertices: Observable<Float32Array | null>;
  takeSample: () => void;
}

/** Weight of the newest sample in the exponential moving average. */
const SMOOTHING_FACTOR = 0.35;

/**
 * Averages the meshes that `takeSample` reads from `frames`. The first mesh of a face, and a mesh
 * that is read twice in a row, are published exactly.
 */
export function createVertexSampler(frames: Observable<TrackedFrame | null>): VertexSampler {
  const readVertices = (): Float32Array | null => frames.getValue()?.frame.vertices ?? null;
  let previousSample = readVertices();
  const vertices = createObservable(previousSample);
  return {
    vertices,
    takeSample() {
      const sample = readVertices();
      const average = vertices.getValue();
      vertices.setValue(
        sample && average && sample !== previousSample
          ? average.map((value, index) => value + (sample[index] - value) * SMOOTHING_FACTOR)
          : sample,
      );
      previousSample = sample;
    },
  };
}
