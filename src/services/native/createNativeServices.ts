import { Platform } from 'react-native';
import NativeFaceTracker from '../../../specs/NativeFaceTracker';
import type { Services } from '../services';
import { createFaceTracker } from '../tracking/createFaceTracker';
import { createCameraPermission } from './createCameraPermission';
import { createWakeLock } from './createWakeLock';
import { createNativePairingServices } from './pairing';
import { createNativeStorageServices } from './storage';
import { createCameraView } from './tracking/createCameraView';
import { createNativeMeshSource } from './tracking/createNativeMeshSource';
import { ARCORE_LIGHT_THRESHOLDS, ARKIT_LIGHT_THRESHOLDS } from './tracking/lowLight';

export function createNativeServices(): Services {
  const meshSource = createNativeMeshSource(
    NativeFaceTracker,
    Platform.OS === 'ios' ? ARKIT_LIGHT_THRESHOLDS : ARCORE_LIGHT_THRESHOLDS,
  );
  return {
    faceTracker: createFaceTracker(meshSource),
    CameraView: createCameraView(meshSource.isUnsupported),
    cameraPermission: createCameraPermission(),
    wakeLock: createWakeLock(NativeFaceTracker),
    ...createNativeStorageServices(),
    ...createNativePairingServices(),
  };
}
