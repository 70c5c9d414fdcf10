import type { CameraPermissionStatus } from '../../../src/services/services';
import type { TrackerFault } from '../../../src/services/tracking/faceTracker';
import type { BrowserCamera } from '../browserCamera';

export async function openCameraTrack(): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', width: 1280, height: 720 },
  });
  return stream.getVideoTracks()[0];
}

/** Without a camera, WebGL or a secure context nothing can track. Other errors may pass. */
export function mapCameraError(error: unknown): TrackerFault {
  return error instanceof DOMException && error.name !== 'NotFoundError'
    ? 'cameraUnavailable'
    : 'unsupported';
}

export function createWebcamPermission(): Pick<BrowserCamera, 'getStatus' | 'requestAccess'> {
  // The browser still reports `prompt` after a one-time grant and when there is no camera.
  let requestResult: CameraPermissionStatus = 'undetermined';
  return {
    async getStatus() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'prompt' ? requestResult : state;
    },
    async requestAccess() {
      try {
        (await openCameraTrack()).stop();
        requestResult = 'granted';
      } catch (error) {
        // Any other error recurs when the tracker starts, which reports it as a fault.
        requestResult = (error as Error).name === 'NotAllowedError' ? 'denied' : 'granted';
      }
      return requestResult;
    },
  };
}
