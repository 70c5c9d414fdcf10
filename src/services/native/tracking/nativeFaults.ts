import type { TrackerFault } from '../../tracking/faceTracker';

/** Keys are ARCore exception class names, and the codes that the native tracker defines itself. */
const FAULTS_BY_ERROR_CODE: Partial<Record<string, TrackerFault>> = {
  unsupportedConfiguration: 'unsupported',
  UnsupportedConfigurationException: 'unsupported',
  UnavailableDeviceNotCompatibleException: 'unsupported',
  UnavailableSdkTooOldException: 'unsupported',
  MissingFrontCameraException: 'unsupported',
  UnavailableArcoreNotInstalledException: 'installRequired',
  UnavailableApkTooOldException: 'installRequired',
};

/** Maps an `onSessionState` value. Interruptions and unknown errors can be retried. */
export function mapSessionState(state: string): TrackerFault | null {
  return state === 'running' ? null : (FAULTS_BY_ERROR_CODE[state] ?? 'cameraUnavailable');
}

/** Maps a `checkAvailability` result. `UNKNOWN_*` means ARCore is absent and the query failed. */
export function mapAvailability(availability: string): TrackerFault | null {
  if (availability.startsWith('SUPPORTED_')) {
    return null;
  }
  return availability.startsWith('UNSUPPORTED_') ? 'unsupported' : 'installRequired';
}

/** Maps a rejection of `checkAvailability` or `requestInstall`, such as a declined installation. */
export function mapInstallError({ code = '' }: { code?: string }): TrackerFault {
  return FAULTS_BY_ERROR_CODE[code] ?? 'installRequired';
}
