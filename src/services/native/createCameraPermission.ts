import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, RESULTS } from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '../services';

export function createCameraPermission(): CameraPermission {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  // On Android, check() returns DENIED both before the first prompt and after a refusal.
  let wasRefused = false;
  return {
    async getStatus() {
      const result = await check(permission);
      if (result === RESULTS.GRANTED) {
        return 'granted';
      }
      return result === RESULTS.DENIED && !wasRefused ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      wasRefused = !(await VisionCamera.requestCameraPermission());
      return wasRefused ? 'denied' : 'granted';
    },
    openSettings: () => openSettings('application'),
  };
}
