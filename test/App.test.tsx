import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import App from '../App';
import { createFakeServices } from './support/fakeServices';
import { createReplayVertices } from './support/meshFixtures';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let services;
let backListeners;

/** The test renderer has no layout engine, so every measured view gets a phone's size. */
function layOutViews() {
  for (let depth = 0; depth < 3; depth++) {
    screen.UNSAFE_root.findAll(
      node => typeof node.type === 'string' && node.props.onLayout,
    ).forEach(view =>
      fireEvent(view, 'layout', {
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
      }),
    );
  }
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  // A sheet, and then its content, mounts after a paint.
  act(() => jest.advanceTimersByTime(20));
  act(() => jest.advanceTimersByTime(20));
  layOutViews();
}

function emitFace() {
  return act(async () => {
    services.faceTracker.emitStatus('tracking');
    services.faceTracker.emitFrame(createReplayVertices());
  });
}

function emitAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockImplementation(() => ({ remove() {} }));
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  services = await createFakeServices({ CameraView: jest.fn(() => null) });
  services.cameraPermission.getStatus.mockResolvedValueOnce('undetermined');
  render(<App services={services} />);
  await screen.findByText('Chiaro');
});

test('the notice carries the ARCore disclosure, and only Continue requests the camera', async () => {
  expect(await screen.findByText('Google Play Services for AR')).toBeOnTheScreen();
  expect(services.cameraPermission.requestAccess).not.toHaveBeenCalled();
  await pressControl('Continue');
  expect(services.cameraPermission.requestAccess).toHaveBeenCalledTimes(1);
});

test('the tracker runs only while Live View has focus in the foreground', async () => {
  const { start, stop } = services.faceTracker;
  const isRunning = () => start.mock.calls.length > stop.mock.calls.length;
  await pressControl('Continue');
  expect(isRunning()).toBe(true);
  await emitAppState('background');
  expect(isRunning()).toBe(false);
  await emitAppState('active');
  expect(isRunning()).toBe(true);
  await pressControl('Plans', 'tab');
  expect(isRunning()).toBe(false);
});

test('live frames redraw the wireframe without re-rendering the screen', async () => {
  await pressControl('Continue');
  await emitFace();
  const getWireframePath = () =>
    screen.getByTestId('wireframe', { includeHiddenElements: true }).props.d;
  const firstPath = getWireframePath();
  services.CameraView.mockClear();
  act(() => services.faceTracker.emitFrame(createReplayVertices('face2')));

  expect(getWireframePath()).not.toBe(firstPath);
  expect(services.CameraView).not.toHaveBeenCalled();
});

test("Android's back button closes the open sheet first", async () => {
  const pressBack = () =>
    act(async () => [...backListeners].reverse().some(listener => listener()));
  await pressControl('Continue');
  await pressControl('Panel');

  expect(await pressBack()).toBe(true);
  expect(screen.queryByText('Your colour plan')).toBeNull();
  expect(await pressBack()).toBe(false);
});

test('the error boundary offers a way back and keeps the draft', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Continue');
  await emitFace();
  await pressControl('AutoCorrect');
  services.CameraView.mockImplementation(() => {
    throw new Error('render failed');
  });
  await pressControl('Close panel');
  services.CameraView.mockImplementation(() => null);
  await pressControl('Back to Live View');
  await pressControl('Panel');

  expect(await screen.findByText('8 steps · 4 to keep natural')).toBeOnTheScreen();
  consoleError.mockRestore();
});
