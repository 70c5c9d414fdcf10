import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { check, openSettings } from 'react-native-permissions';
import { useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import nativeTracker from '../../../specs/NativeFaceTracker';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { createFakeNativeTracker, createNativeFrame } from '../../support/fakeNativeTracker';

jest.mock('../../../specs/NativeFaceTracker', () => ({ __esModule: true, default: {} }));
jest.mock('../../../specs/FaceCameraViewNativeComponent', () => 'FaceCameraView');
jest.mock('../../../src/services/native/storage', () => ({
  createNativeStorageServices: jest.fn(),
}));
jest.mock('../../../src/services/native/pairing', () => ({
  createNativePairingServices: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeTracker, createFakeNativeTracker());
  useCameraDevice.mockReturnValue({ id: 'front' });
});

afterEach(() => jest.useRealTimers());

const advanceClock = () => act(() => jest.advanceTimersByTimeAsync(20));

describe('faceTracker', () => {
  test.each([
    ['ios', 100, 'lowLight'],
    ['ios', 1000, 'tracking'],
    ['android', 0.05, 'lowLight'],
    ['android', 0.5, 'tracking'],
  ])('on %s reports ambientIntensity %d as %s', async (os, ambientIntensity, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', os);
    const { faceTracker } = createNativeServices();
    const statusListener = jest.fn();
    faceTracker.onStatus(statusListener);
    faceTracker.start();
    nativeTracker.publishFrame(createNativeFrame({ ambientIntensity }));
    await advanceClock();
    expect(statusListener.mock.calls).toEqual([[expectedStatus]]);
    faceTracker.stop();
  });

  test('freezes an unmirrored frame and keeps its picture through stop', async () => {
    const { faceTracker } = createNativeServices();
    faceTracker.start();
    nativeTracker.publishFrame(createNativeFrame());
    await advanceClock();
    const { frame } = await faceTracker.freezePreview();
    faceTracker.stop();
    expect(frame.transform[12]).toBe(-0.02);
    expect(nativeTracker.resumePicture).not.toHaveBeenCalled();
    faceTracker.resumePreview();
    expect(nativeTracker.resumePicture).toHaveBeenCalledTimes(1);
  });
});

describe('CameraView', () => {
  const getChildTypes = () => (screen.toJSON().children ?? []).map(child => child.type);

  async function renderCameraView(availability) {
    nativeTracker.checkAvailability.mockResolvedValue(availability);
    const { CameraView, faceTracker } = createNativeServices();
    render(<CameraView isActive />);
    faceTracker.start();
    await advanceClock();
    faceTracker.stop();
    return CameraView;
  }

  test("unmirrors the tracker's view and keeps it mounted while inactive", async () => {
    const CameraView = await renderCameraView('SUPPORTED_INSTALLED');
    screen.rerender(<CameraView isActive={false} />);
    expect(screen.root).toHaveStyle({ transform: [{ scaleX: -1 }] });
    expect(getChildTypes()).toEqual(['FaceCameraView']);
  });

  test('shows the plain preview under the snapshot cover when unsupported and active', async () => {
    const CameraView = await renderCameraView('UNSUPPORTED_DEVICE_NOT_CAPABLE');
    expect(getChildTypes()).toEqual(['Camera', 'FaceCameraView']);
    screen.rerender(<CameraView isActive={false} />);
    expect(getChildTypes()).toEqual(['FaceCameraView']);
  });

  test('has no plain preview on a device without a front camera', async () => {
    useCameraDevice.mockReturnValue(undefined);
    await renderCameraView('UNSUPPORTED_DEVICE_NOT_CAPABLE');
    expect(getChildTypes()).toEqual(['FaceCameraView']);
  });
});

describe('cameraPermission', () => {
  test.each([
    ['ios', 'granted', 'granted'],
    ['ios', 'denied', 'undetermined'],
    ['ios', 'blocked', 'denied'],
    ['ios', 'unavailable', 'denied'],
    ['android', 'denied', 'undetermined'],
  ])('getStatus on %s maps %s to %s', async (os, result, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', os);
    check.mockResolvedValue(result);
    expect(await createNativeServices().cameraPermission.getStatus()).toBe(expectedStatus);
    expect(check).toHaveBeenLastCalledWith(`${os}.permission.CAMERA`);
  });

  test('requestAccess resolves with granted when the prompt is accepted', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);
    expect(await createNativeServices().cameraPermission.requestAccess()).toBe('granted');
  });

  test('a refusal stays denied until it is granted in the system settings', async () => {
    const { cameraPermission } = createNativeServices();
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    check.mockResolvedValue('denied');
    expect(await cameraPermission.requestAccess()).toBe('denied');
    expect(await cameraPermission.getStatus()).toBe('denied');
    await cameraPermission.openSettings();
    check.mockResolvedValue('granted');
    expect(openSettings).toHaveBeenCalledWith('application');
    expect(await cameraPermission.getStatus()).toBe('granted');
  });
});

test('wakeLock keeps the screen awake until every lock is released', () => {
  const { wakeLock } = createNativeServices();
  const releaseFirstLock = wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();
  releaseFirstLock();
  releaseFirstLock();
  expect(nativeTracker.setKeepAwake).toHaveBeenLastCalledWith(true);
  releaseSecondLock();
  expect(nativeTracker.setKeepAwake).toHaveBeenLastCalledWith(false);
});
