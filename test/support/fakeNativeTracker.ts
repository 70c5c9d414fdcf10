import { mat4 } from 'gl-matrix';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';

export function createNativeFrame(overrides = {}) {
  return {
    faces: [
      {
        vertices: Array.from(REFERENCE_VERTICES),
        transform: mat4.fromTranslation([], [0.02, 0, -0.4]),
      },
    ],
    projection: mat4.perspective([], 1, 390 / 844, 0.01, 10),
    ambientIntensity: 1000,
    ...overrides,
  };
}

/** Follows specs/NativeFaceTracker.ts; `emitState` and `publishFrame` act as the native side. */
export function createFakeNativeTracker() {
  const stateListeners = new Set();
  let latestFrame = null;
  return {
    checkAvailability: jest.fn().mockResolvedValue('SUPPORTED_INSTALLED'),
    requestInstall: jest.fn().mockResolvedValue(true),
    startSession: jest.fn(),
    stopSession: jest.fn(),
    getLatestFrame: jest.fn(() => {
      const frame = latestFrame;
      latestFrame = null;
      return frame;
    }),
    freezePicture: jest.fn().mockResolvedValue(createNativeFrame()),
    resumePicture: jest.fn(),
    setKeepAwake: jest.fn(),
    onSessionState(listener) {
      stateListeners.add(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    emitState: state => stateListeners.forEach(listener => listener(state)),
    publishFrame(frame) {
      latestFrame = frame;
    },
  };
}
