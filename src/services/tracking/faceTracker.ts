import type { Matrix4, MeshFrame, TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Unsubscribe } from '../../domain/observable';

/** Why a session delivers no frames. Restarting the tracker retries. */
export type TrackerFault =
  /** The device cannot track faces. */
  | 'unsupported'
  /** ARCore is missing or outdated, and its installation was declined or failed. */
  | 'installRequired'
  /** The session is interrupted, or another app holds the camera. */
  | 'cameraUnavailable';

/** `starting` lasts from `start()` until the first face, a fault or a timeout. */
export type TrackerStatus = 'starting' | 'tracking' | 'lost' | 'lowLight' | TrackerFault;

export interface FaceTracker {
  start(): void;
  stop(): void;
  /** `projection` matches the unmirrored picture that `CameraView` shows. */
  onFrame(listener: (frame: MeshFrame, projection: Matrix4) => void): Unsubscribe;
  /** Reports each change of status. */
  onStatus(listener: (status: TrackerStatus) => void): Unsubscribe;
  /**
   * Holds the current picture in memory, where it survives `stop()`. Resolves with that picture's
   * transform and projection and the median vertices of the last 0.5 s. Rejects without a face.
   */
  freezePreview(): Promise<TrackedFrame>;
  /** Releases the held picture. */
  resumePreview(): void;
}
