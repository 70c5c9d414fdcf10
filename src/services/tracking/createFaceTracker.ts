import { computeMedianVertices } from '../../domain/mesh/medianVertices';
import {
  COORDINATE_COUNT,
  hasOnlyFiniteValues,
  type TrackedFrame,
} from '../../domain/mesh/meshFrame';
import { resampleVertices, SPARSE_COORDINATE_COUNT } from '../../domain/mesh/resampleVertices';
import { VERTEX_COUNT } from '../../domain/mesh/topology';
import { createObservable } from '../../domain/observable';
import type { FaceTracker, TrackerFault, TrackerStatus } from './faceTracker';
import type { MeshSample, MeshSource } from './meshSource';

const LOST_TIMEOUT_MS = 1000;
const MEDIAN_WINDOW_MS = 500;

/** Returns the first face of `sample` with 1220 vertices, or null when it is absent or invalid. */
function extractFirstFace({ faces, projection }: MeshSample): TrackedFrame | null {
  if (faces.length === 0) {
    return null;
  }
  const { vertices, transform } = faces[0];
  const isValid =
    (vertices.length === COORDINATE_COUNT || vertices.length === SPARSE_COORDINATE_COUNT) &&
    transform.length === 16 &&
    projection.length === 16 &&
    [vertices, transform, projection].every(hasOnlyFiniteValues);
  if (!isValid) {
    return null;
  }
  const capturedAt = new Date().toISOString();
  return {
    frame: {
      vertexCount: VERTEX_COUNT,
      vertices: resampleVertices(vertices),
      transform,
      capturedAt,
    },
    projection,
  };
}

/** Adds validation, resampling, status and the freeze median to `source`, polled once a frame. */
export function createFaceTracker(source: MeshSource): FaceTracker {
  const status = createObservable<TrackerStatus>('starting');
  const latestFrame = createObservable<TrackedFrame | null>(null);
  let history: { timeMs: number; vertices: Float32Array }[] = [];
  let lastFaceTimeMs = 0;
  let fault: TrackerFault | null = null;
  let animationFrameId: number | null = null;

  function pollSource(): void {
    animationFrameId = requestAnimationFrame(pollSource);
    if (fault) {
      return;
    }
    const timeMs = Date.now();
    const sample = source.takeSample();
    const trackedFrame = sample && extractFirstFace(sample);
    if (trackedFrame) {
      lastFaceTimeMs = timeMs;
      history = history.filter(entry => timeMs - entry.timeMs <= MEDIAN_WINDOW_MS);
      history.push({ timeMs, vertices: trackedFrame.frame.vertices });
      status.setValue(sample.isLowLight ? 'lowLight' : 'tracking');
      latestFrame.setValue(trackedFrame);
    } else if (timeMs - lastFaceTimeMs >= LOST_TIMEOUT_MS) {
      resetFace('lost');
    }
  }

  function resetFace(nextStatus: TrackerStatus): void {
    history = [];
    latestFrame.setValue(null);
    status.setValue(nextStatus);
  }

  function setFault(nextFault: TrackerFault | null): void {
    if (animationFrameId !== null && nextFault !== fault) {
      fault = nextFault;
      lastFaceTimeMs = Date.now();
      resetFace(nextFault ?? 'starting');
    }
  }

  return {
    start() {
      if (animationFrameId === null) {
        animationFrameId = requestAnimationFrame(pollSource);
        lastFaceTimeMs = Date.now();
        setFault(null);
        source.start(setFault);
      }
    },
    stop() {
      if (animationFrameId !== null) {
        cancelAnimationFrame(animationFrameId);
        animationFrameId = null;
        source.stop();
        resetFace(fault ?? 'starting');
      }
    },
    onFrame: listener =>
      latestFrame.subscribe(value => value && listener(value.frame, value.projection)),
    onStatus: status.subscribe,
    async freezePreview() {
      const newestFrame = latestFrame.getValue();
      if (!newestFrame) {
        throw new Error(
          `freezePreview requires a tracked face, but status is ${status.getValue()}`,
        );
      }
      const recentVertices = history.map(entry => entry.vertices);
      const sample = await source.freezePicture();
      const { frame, projection } = (sample && extractFirstFace(sample)) ?? newestFrame;
      return { frame: { ...frame, vertices: computeMedianVertices(recentVertices) }, projection };
    },
    resumePreview: () => source.resumePicture(),
  };
}
