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

interface HistoryEntry {
  timeMs: number;
  vertices: Float32Array;
}

const LOST_TIMEOUT_MS = 1000;
/** Opening a camera can outlast `LOST_TIMEOUT_MS`, which therefore runs from the first sample. */
const FIRST_SAMPLE_TIMEOUT_MS = 10_000;
const MEDIAN_WINDOW_MS = 500;

/** Returns the first face of `sample` with 1220 vertices, or null when it is absent or invalid. */
function extractFirstFace({ faces, projection }: MeshSample): TrackedFrame | null {
  if (faces.length === 0) {
    return null;
  }
  const { vertices, transform } = faces[0];
  const isValid =
    (vertices.length === COORDINATE_COUNT || vertices.length === SPARSE_COORDINATE_COUNT) &&
    hasOnlyFiniteValues(vertices) &&
    [transform, projection].every(matrix => matrix.length === 16 && matrix.every(Number.isFinite));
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
  let history: HistoryEntry[] = [];
  let lostDeadlineMs = 0;
  let fault: TrackerFault | null = null;
  let frozenFace: { trackedFrame: TrackedFrame; isLowLight: boolean } | null = null;
  let animationFrameId: number | null = null;

  const getRecentHistory = (): HistoryEntry[] =>
    history.filter(entry => Date.now() - entry.timeMs <= MEDIAN_WINDOW_MS);

  function pollSource(): void {
    animationFrameId = requestAnimationFrame(pollSource);
    if (fault || frozenFace) {
      return;
    }
    const timeMs = Date.now();
    const sample = source.takeSample();
    const trackedFrame = sample && extractFirstFace(sample);
    if (trackedFrame) {
      history = getRecentHistory();
      history.push({ timeMs, vertices: trackedFrame.frame.vertices });
      publishFace(trackedFrame, sample.isLowLight);
    } else if (timeMs >= lostDeadlineMs) {
      resetFace('lost');
    } else if (sample) {
      lostDeadlineMs = Math.min(lostDeadlineMs, timeMs + LOST_TIMEOUT_MS);
    }
  }

  function publishFace(trackedFrame: TrackedFrame, isLowLight: boolean): void {
    lostDeadlineMs = Date.now() + LOST_TIMEOUT_MS;
    status.setValue(isLowLight ? 'lowLight' : 'tracking');
    latestFrame.setValue(trackedFrame);
  }

  function resetFace(nextStatus: TrackerStatus): void {
    history = [];
    latestFrame.setValue(null);
    status.setValue(nextStatus);
  }

  function setFault(nextFault: TrackerFault | null): void {
    if (animationFrameId !== null && nextFault !== fault) {
      fault = nextFault;
      lostDeadlineMs = Date.now() + FIRST_SAMPLE_TIMEOUT_MS;
      resetFace(nextFault ?? 'starting');
    }
  }

  return {
    start() {
      if (animationFrameId === null) {
        animationFrameId = requestAnimationFrame(pollSource);
        lostDeadlineMs = Date.now() + FIRST_SAMPLE_TIMEOUT_MS;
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
      const isLowLight = status.getValue() === 'lowLight';
      const recentVertices = getRecentHistory().map(entry => entry.vertices);
      const sample = await source.freezePicture();
      const { frame, projection } = (sample && extractFirstFace(sample)) ?? newestFrame;
      const vertices =
        recentVertices.length > 0 ? computeMedianVertices(recentVertices) : frame.vertices;
      frozenFace = { trackedFrame: { frame: { ...frame, vertices }, projection }, isLowLight };
      return frozenFace.trackedFrame;
    },
    resumePreview() {
      source.resumePicture();
      // The frozen picture stays on screen until the next sample, so its face is still in view.
      if (frozenFace && animationFrameId !== null && !fault) {
        publishFace(frozenFace.trackedFrame, frozenFace.isLowLight);
      }
      frozenFace = null;
    },
  };
}
