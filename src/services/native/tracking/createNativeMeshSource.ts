import type { EventSubscription } from 'react-native';
import type { NativeFrame, Spec } from '../../../../specs/NativeFaceTracker';
import { createObservable, type Observable } from '../../../domain/observable';
import type { TrackerFault } from '../../tracking/faceTracker';
import type { MeshSample, MeshSource } from '../../tracking/meshSource';
import { decodeNativeFrame } from './decodeNativeFrame';
import { createLowLightDetector, type LightThresholds } from './lowLight';
import { mapAvailability, mapInstallError, mapSessionState } from './nativeFaults';

interface NativeMeshSource extends MeshSource {
  /** Once true it stays true, and the tracker never opens the camera again. */
  isUnsupported: Observable<boolean>;
}

/** Adapts the ARKit or ARCore module. */
export function createNativeMeshSource(
  nativeTracker: Spec,
  lightThresholds: LightThresholds,
): NativeMeshSource {
  const isUnsupported = createObservable(false);
  const detectLowLight = createLowLightDetector(lightThresholds);
  let stateSubscription: EventSubscription | undefined;
  let startController: AbortController | undefined;
  let wasInstallerOpened = false;

  /** Resolves with null when a session can start. */
  async function prepareTracker(signal: AbortSignal): Promise<TrackerFault | null> {
    const fault = mapAvailability(await nativeTracker.checkAvailability());
    if (fault || signal.aborted) {
      return fault;
    }
    // Returning from the installer restarts the tracker. That start only reads the outcome, since
    // prompting again after a refusal would loop.
    const isUserRequested = !wasInstallerOpened;
    wasInstallerOpened = false;
    wasInstallerOpened = !(await nativeTracker.requestInstall(isUserRequested));
    return wasInstallerOpened ? 'installRequired' : null;
  }

  function createSample(frame: NativeFrame): MeshSample {
    return { ...decodeNativeFrame(frame), isLowLight: detectLowLight(frame.ambientIntensity) };
  }

  return {
    isUnsupported,
    async start(reportFault) {
      function handleFault(fault: TrackerFault | null): void {
        if (fault === 'unsupported') {
          isUnsupported.setValue(true);
        }
        reportFault(fault);
      }

      if (isUnsupported.getValue()) {
        reportFault('unsupported');
        return;
      }
      startController = new AbortController();
      const { signal } = startController;
      const fault = await prepareTracker(signal).catch(mapInstallError);
      if (signal.aborted) {
        return;
      }
      if (fault) {
        handleFault(fault);
        return;
      }
      stateSubscription = nativeTracker.onSessionState(state =>
        handleFault(mapSessionState(state)),
      );
      nativeTracker.startSession();
    },
    stop() {
      startController?.abort();
      stateSubscription?.remove();
      stateSubscription = undefined;
      nativeTracker.stopSession();
    },
    takeSample() {
      const frame = nativeTracker.getLatestFrame();
      // iOS converts nil to undefined.
      return frame ? createSample(frame) : null;
    },
    async freezePicture() {
      const frame = await nativeTracker.freezePicture();
      if (frame.faces.length === 0) {
        nativeTracker.resumePicture();
        throw new Error('freezePicture requires a face in the picture, but faces is empty');
      }
      return createSample(frame);
    },
    resumePicture: () => nativeTracker.resumePicture(),
  };
}
