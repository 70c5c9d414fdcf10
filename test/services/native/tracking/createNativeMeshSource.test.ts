import { createNativeMeshSource } from '../../../../src/services/native/tracking/createNativeMeshSource';
import {
  ARCORE_LIGHT_THRESHOLDS,
  ARKIT_LIGHT_THRESHOLDS,
} from '../../../../src/services/native/tracking/lowLight';
import { createFakeNativeTracker, createNativeFrame } from '../../../support/fakeNativeTracker';

function createFixture(lightThresholds = ARKIT_LIGHT_THRESHOLDS) {
  const nativeTracker = createFakeNativeTracker();
  const source = createNativeMeshSource(nativeTracker, lightThresholds);
  const reportFault = jest.fn();
  const restartSource = () => {
    source.stop();
    reportFault.mockClear();
    return source.start(reportFault);
  };
  return { nativeTracker, source, reportFault, restartSource };
}

const createNativeError = code => Object.assign(new Error(code), { code });

describe('start', () => {
  test('starts the session on a supported device', async () => {
    const { nativeTracker, source, reportFault } = createFixture();
    await source.start(reportFault);
    expect(nativeTracker.startSession).toHaveBeenCalledTimes(1);
    expect(reportFault).not.toHaveBeenCalled();
  });

  test.each([
    ['UNSUPPORTED_DEVICE_NOT_CAPABLE', 'unsupported'],
    ['UNKNOWN_ERROR', 'installRequired'],
    ['UNKNOWN_TIMED_OUT', 'installRequired'],
  ])('reports availability %s as %s without prompting', async (availability, expectedFault) => {
    const { nativeTracker, source, reportFault } = createFixture();
    nativeTracker.checkAvailability.mockResolvedValue(availability);
    await source.start(reportFault);
    expect(reportFault.mock.calls).toEqual([[expectedFault]]);
    expect(nativeTracker.requestInstall).not.toHaveBeenCalled();
    expect(nativeTracker.startSession).not.toHaveBeenCalled();
  });

  test('does not prompt or open the camera when stopped during the availability check', async () => {
    const { nativeTracker, source, reportFault } = createFixture();
    const startPromise = source.start(reportFault);
    source.stop();
    await startPromise;
    expect(nativeTracker.requestInstall).not.toHaveBeenCalled();
    expect(nativeTracker.startSession).not.toHaveBeenCalled();
  });

  test('starts one session after an immediate restart', async () => {
    const { nativeTracker, source, reportFault, restartSource } = createFixture();
    await Promise.all([source.start(reportFault), restartSource()]);
    nativeTracker.emitState('interrupted');
    expect(nativeTracker.startSession).toHaveBeenCalledTimes(1);
    expect(reportFault).toHaveBeenCalledTimes(1);
  });

  test('never reopens the camera once the device is unsupported', async () => {
    const { nativeTracker, source, reportFault, restartSource } = createFixture();
    await source.start(reportFault);
    nativeTracker.emitState('MissingFrontCameraException');
    await restartSource();
    expect(source.isUnsupported.getValue()).toBe(true);
    expect(reportFault.mock.calls).toEqual([['unsupported']]);
    expect(nativeTracker.startSession).toHaveBeenCalledTimes(1);
  });
});

describe.each(['SUPPORTED_NOT_INSTALLED', 'SUPPORTED_APK_TOO_OLD'])('with %s', availability => {
  async function openInstaller() {
    const fixture = createFixture();
    fixture.nativeTracker.checkAvailability.mockResolvedValue(availability);
    fixture.nativeTracker.requestInstall.mockResolvedValueOnce(false);
    await fixture.source.start(fixture.reportFault);
    return fixture;
  }

  test('the session starts only after the installation', async () => {
    const { nativeTracker, reportFault, restartSource } = await openInstaller();
    expect(reportFault.mock.calls).toEqual([['installRequired']]);
    expect(nativeTracker.startSession).not.toHaveBeenCalled();
    await restartSource();
    expect(nativeTracker.startSession).toHaveBeenCalledTimes(1);
  });

  test('a refusal is not followed by a prompt until the next retry', async () => {
    const { nativeTracker, reportFault, restartSource } = await openInstaller();
    nativeTracker.requestInstall.mockRejectedValueOnce(
      createNativeError('UnavailableUserDeclinedInstallationException'),
    );
    await restartSource();
    expect(reportFault.mock.calls).toEqual([['installRequired']]);
    await restartSource();
    expect(nativeTracker.requestInstall.mock.calls).toEqual([[true], [false], [true]]);
  });

  test('an incompatible device found by the installer is unsupported', async () => {
    const { nativeTracker, reportFault, restartSource } = await openInstaller();
    nativeTracker.requestInstall.mockRejectedValueOnce(
      createNativeError('UnavailableDeviceNotCompatibleException'),
    );
    await restartSource();
    expect(reportFault.mock.calls).toEqual([['unsupported']]);
  });
});

describe('onSessionState', () => {
  test.each([
    ['running', null],
    ['interrupted', 'cameraUnavailable'],
    ['failed', 'cameraUnavailable'],
    ['CameraNotAvailableException', 'cameraUnavailable'],
    ['FatalException', 'cameraUnavailable'],
    ['UnavailableApkTooOldException', 'installRequired'],
    ['UnavailableArcoreNotInstalledException', 'installRequired'],
    ['UnavailableSdkTooOldException', 'unsupported'],
    ['UnsupportedConfigurationException', 'unsupported'],
    ['unsupportedConfiguration', 'unsupported'],
  ])('maps %s to %s', async (state, expectedFault) => {
    const { nativeTracker, source, reportFault } = createFixture();
    await source.start(reportFault);
    nativeTracker.emitState(state);
    expect(reportFault.mock.calls).toEqual([[expectedFault]]);
  });

  test('is ignored after stop', async () => {
    const { nativeTracker, source, reportFault } = createFixture();
    await source.start(reportFault);
    source.stop();
    nativeTracker.emitState('interrupted');
    expect(nativeTracker.stopSession).toHaveBeenCalledTimes(1);
    expect(reportFault).not.toHaveBeenCalled();
  });
});

describe('takeSample', () => {
  test.each([null, undefined])('returns null when getLatestFrame returns %s', emptyResult => {
    const { nativeTracker, source } = createFixture();
    nativeTracker.getLatestFrame.mockReturnValue(emptyResult);
    expect(source.takeSample()).toBeNull();
  });

  test.each([
    ['ARKit', ARKIT_LIGHT_THRESHOLDS, [undefined, 1000, 350, 0, 350, undefined, 450, 350]],
    ['ARCore', ARCORE_LIGHT_THRESHOLDS, [undefined, 0.5, 0.17, 0, 0.17, undefined, 0.25, 0.17]],
  ])('applies hysteresis to the ambient estimate of %s', (_, thresholds, intensities) => {
    const { nativeTracker, source } = createFixture(thresholds);
    const results = intensities.map(ambientIntensity => {
      nativeTracker.publishFrame(createNativeFrame({ ambientIntensity }));
      return source.takeSample().isLowLight;
    });
    expect(results).toEqual([false, false, false, true, true, true, false, false]);
  });
});

test('freezePicture releases a picture that has no face, and rejects', async () => {
  const { nativeTracker, source } = createFixture();
  nativeTracker.freezePicture.mockResolvedValue(createNativeFrame({ faces: [] }));
  await expect(source.freezePicture()).rejects.toThrow('faces is empty');
  expect(nativeTracker.resumePicture).toHaveBeenCalledTimes(1);
});
