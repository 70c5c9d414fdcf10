import type { ComponentType } from 'react';
import type { PairingServices } from './pairing/pairingServices';
import type { StorageServices } from './storage/storageServices';
import type { FaceTracker } from './tracking/faceTracker';

export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  /** Returns the current status without prompting. */
  getStatus(): Promise<CameraPermissionStatus>;
  /** Prompts if the system still allows it; never resolves with `undetermined`. */
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface CameraViewProps {
  /** False while the screen is covered or the app is in the background. */
  isActive: boolean;
}

export interface WakeLock {
  /** Keeps the screen awake until the returned function is called. Locks may overlap. */
  acquireLock(): () => void;
}

/** Everything that differs between a phone, the browser entry point and tests. */
export interface Services extends StorageServices, PairingServices {
  faceTracker: FaceTracker;
  /** Covers its parent with the tracker's picture, centred and unmirrored. */
  CameraView: ComponentType<CameraViewProps>;
  cameraPermission: CameraPermission;
  wakeLock: WakeLock;
}
