import type { Matrix4 } from '../../domain/mesh/meshFrame';
import type { TrackerFault } from './faceTracker';

export interface RawFace {
  /** 468 or 1220 positions in metres, not yet validated. */
  vertices: Float32Array;
  transform: Matrix4;
}

/** What a tracker saw in one camera picture. */
export interface MeshSample {
  /** In the order in which they were first tracked. */
  faces: RawFace[];
  /** Projection of the unmirrored picture; its aspect ratio is the picture's. */
  projection: Matrix4;
  isLowLight: boolean;
}

/** The raw tracker below `createFaceTracker`: ARKit, ARCore or a stand-in. */
export interface MeshSource {
  /** Starts the session. `reportFault(null)` clears a fault that has ended. */
  start(reportFault: (fault: TrackerFault | null) => void): void;
  stop(): void;
  /** Returns the newest sample, or null when there is none since the previous call. */
  takeSample(): MeshSample | null;
  /** Holds the picture on screen and resolves with its sample. */
  freezePicture(): Promise<MeshSample | null>;
  resumePicture(): void;
}
