import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import FaceCameraView from '../../../../specs/FaceCameraViewNativeComponent';
import type { Observable } from '../../../domain/observable';
import type { CameraViewProps } from '../../services';

function UntrackedPreview({ isActive }: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('front');
  // Unmounting, unlike isActive={false}, also removes the last picture from the screen.
  if (!device || !isActive) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive
      resizeMode="cover"
      // Selects a TextureView on Android; a SurfaceView does not follow style transforms.
      implementationMode="compatible"
      orientationSource="interface"
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * The tracker's own view, over a plain preview once `isUnsupported` frees the camera. It stays
 * mounted then, because it also keeps that preview out of the app switcher's snapshot.
 */
export function createCameraView(
  isUnsupported: Observable<boolean>,
): ComponentType<CameraViewProps> {
  return function CameraView({ isActive }) {
    const isUntracked = useSyncExternalStore(isUnsupported.subscribe, isUnsupported.getValue);
    return (
      <View style={[StyleSheet.absoluteFill, styles.unmirrored]}>
        {isUntracked && <UntrackedPreview isActive={isActive} />}
        <FaceCameraView style={StyleSheet.absoluteFill} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // ARKit, ARCore and the plain preview all mirror the front camera.
  unmirrored: { pointerEvents: 'none', transform: [{ scaleX: -1 }] },
});
