import type { CameraPermission, Services } from '../../src/services/services';
import type { MeshSource } from '../../src/services/tracking/meshSource';

/** A stand-in for the phone's AR session: its meshes, its picture and its permission. */
export interface BrowserCamera
  extends Pick<CameraPermission, 'getStatus' | 'requestAccess'>, Pick<Services, 'CameraView'> {
  meshSource: MeshSource;
}
