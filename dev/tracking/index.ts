import type { CameraPermission, Services } from '../../src/services/services';
import { createFaceTracker } from '../../src/services/tracking/createFaceTracker';
import { devOptions, setDevOption } from '../devOptions';
import type { BrowserCamera } from './browserCamera';
import { createReplayCamera } from './replay/createReplayCamera';
import { createWebcamCamera } from './webcam/createWebcamCamera';

const isWebcamSelected = (): boolean => devOptions.getValue().tracker === 'webcam';

/** Adds the `camera=denied` option and a stand-in for the system settings to `camera`. */
function createCameraPermission(camera: BrowserCamera): CameraPermission {
  let isDenied = devOptions.getValue().camera === 'denied';
  devOptions.subscribe(options => {
    if (isDenied !== (options.camera === 'denied')) {
      isDenied = !isDenied;
      // The app reads the permission on `AppState` changes, as after a visit to the settings.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  return {
    getStatus: async () => (isDenied ? 'denied' : camera.getStatus()),
    requestAccess: async () => (isDenied ? 'denied' : camera.requestAccess()),
    async openSettings() {
      /* eslint-disable no-alert -- These dialogs stand in for the system settings. */
      if (!isDenied) {
        alert('Allow the camera in this site’s settings, next to the address bar, then reload.');
      } else if (confirm('System settings: allow Chiaro to use the camera?')) {
        setDevOption('camera', 'allowed');
      }
      /* eslint-enable no-alert */
    },
  };
}

export function createBrowserTrackingServices(): Pick<
  Services,
  'faceTracker' | 'CameraView' | 'cameraPermission'
> {
  const isWebcam = isWebcamSelected();
  const camera = isWebcam ? createWebcamCamera() : createReplayCamera();
  devOptions.subscribe(() => isWebcamSelected() !== isWebcam && location.reload());
  return {
    faceTracker: createFaceTracker(camera.meshSource),
    CameraView: camera.CameraView,
    cameraPermission: createCameraPermission(camera),
  };
}
