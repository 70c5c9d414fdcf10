import { useEffect, useMemo } from 'react';
import { createVertexSampler } from '../../../domain/concordance/vertexSampler';
import type { TrackedFrame } from '../../../domain/mesh/meshFrame';
import type { Observable } from '../../../domain/observable';
import { useObservable } from '../../../hooks/useObservable';

const SAMPLE_INTERVAL_MS = 300;

/** Returns the smoothed mesh of `frames` a few times a second, or null without a face. */
export function useSampledVertices(frames: Observable<TrackedFrame | null>): Float32Array | null {
  // Freezing replaces `frames`, so a frozen face is never blended with live samples.
  const sampler = useMemo(() => createVertexSampler(frames), [frames]);
  useEffect(() => {
    const intervalId = setInterval(sampler.takeSample, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [sampler]);
  return useObservable(sampler.vertices);
}
