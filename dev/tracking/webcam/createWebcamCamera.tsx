import type { TrackerFault } from '../../../src/services/tracking/faceTracker';
import type { MeshSample, MeshSource } from '../../../src/services/tracking/meshSource';
import type { BrowserCamera } from '../browserCamera';
import type { FaceDetector } from './faceDetector';
import { createWebcamPermission, mapCameraError, openCameraTrack } from './webcamAccess';

/** The cropped margins stay visible, because a stage can move them into view to fit the face. */
const CANVAS_STYLE =
  'position: absolute; width: 100%; height: 100%; object-fit: cover; overflow: visible';

/** Tracks the face in front of the webcam, without a network. */
export function createWebcamCamera(): BrowserCamera {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = CANVAS_STYLE;
  let detectorPromise: Promise<FaceDetector> | undefined;
  let session: AbortController | null = null;
  let pendingFrame: { picture: ImageBitmap; sample: MeshSample } | null = null;
  let shownSample: MeshSample | null = null;
  let isFrozen = false;

  function showPicture(picture: ImageBitmap | null): void {
    if (picture && (canvas.width !== picture.width || canvas.height !== picture.height)) {
      canvas.width = picture.width;
      canvas.height = picture.height;
    }
    canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(picture);
  }

  function setPendingFrame(frame: typeof pendingFrame): void {
    pendingFrame?.picture.close();
    pendingFrame = frame;
  }

  async function runSession(
    signal: AbortSignal,
    reportFault: (fault: TrackerFault | null) => void,
  ): Promise<void> {
    const track = await openCameraTrack();
    if (signal.aborted) {
      track.stop();
      return;
    }
    signal.addEventListener('abort', () => track.stop());
    track.addEventListener('ended', () => reportFault('cameraUnavailable'), { signal });
    const video = document.createElement('video');
    Object.assign(video, { srcObject: new MediaStream([track]), muted: true, playsInline: true });
    detectorPromise ??= import('./faceDetector').then(module => module.loadFaceDetector());
    const [detectFaces] = await Promise.all([detectorPromise, video.play()]);

    while (!signal.aborted) {
      if (!isFrozen) {
        const picture = await createImageBitmap(video);
        const sample = await detectFaces(picture);
        if (isFrozen || signal.aborted) {
          picture.close();
        } else {
          setPendingFrame({ picture, sample });
        }
      }
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
  }

  const meshSource: MeshSource = {
    start(reportFault) {
      const controller = new AbortController();
      session = controller;
      runSession(controller.signal, reportFault).catch(error => {
        if (!controller.signal.aborted) {
          controller.abort();
          console.warn('The webcam tracker failed:', error);
          reportFault(mapCameraError(error));
        }
      });
    },
    stop() {
      session?.abort();
      session = null;
      setPendingFrame(null);
      if (!isFrozen) {
        showPicture(null);
      }
    },
    // Showing the picture here puts it on screen in the same animation frame as its mesh.
    takeSample() {
      if (!pendingFrame) {
        return null;
      }
      showPicture(pendingFrame.picture);
      shownSample = pendingFrame.sample;
      pendingFrame = null;
      return shownSample;
    },
    async freezePicture() {
      if (!shownSample?.faces.length) {
        throw new Error('freezePicture requires a face in the picture, but faces is empty');
      }
      isFrozen = true;
      setPendingFrame(null);
      return shownSample;
    },
    resumePicture() {
      isFrozen = false;
      if (!session) {
        showPicture(null);
      }
    },
  };

  const attachCanvas = (parent: HTMLElement | null): void => parent?.append(canvas);

  return { meshSource, CameraView: () => <div ref={attachCanvas} />, ...createWebcamPermission() };
}
