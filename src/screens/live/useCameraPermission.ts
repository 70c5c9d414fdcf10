import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { CameraPermissionStatus } from '../../services/services';

/** Prompts once on mount if needed, and reads the status again on each return to the app. */
export function useCameraPermission(): CameraPermissionStatus {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<CameraPermissionStatus>('undetermined');

  useEffect(() => {
    const storeResult = (result: Promise<CameraPermissionStatus>): Promise<void> =>
      result.then(
        value => setStatus(value === 'granted' ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    const firstCheck = storeResult(
      cameraPermission
        .getStatus()
        .then(value => (value === 'undetermined' ? cameraPermission.requestAccess() : value)),
    );
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        storeResult(firstCheck.then(() => cameraPermission.getStatus()));
      }
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return status;
}
