import { createFrontalFrame } from '../../src/domain/geometry/frontalFrame';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';
import { createObservable } from '../../src/domain/observable';
import { createFakePairingServices } from './pairingFakes';
import { createMemoryDatabase } from './storageFakes';

/** A `FaceTracker` that delivers only what `emitFrame` and `emitStatus` are given. */
export function createFakeFaceTracker() {
  const frames = createObservable(createFrontalFrame(REFERENCE_VERTICES));
  const status = createObservable('starting');
  return {
    start: jest.fn(),
    stop: jest.fn(),
    onFrame: listener => frames.subscribe(({ frame, projection }) => listener(frame, projection)),
    onStatus: status.subscribe,
    freezePreview: jest.fn(async () => frames.getValue()),
    resumePreview: jest.fn(),
    emitFrame: vertices => frames.setValue(createFrontalFrame(vertices)),
    emitStatus: status.setValue,
  };
}

export async function createFakeServices(overrides = {}) {
  return {
    faceTracker: createFakeFaceTracker(),
    CameraView: () => null,
    cameraPermission: {
      getStatus: jest.fn(async () => 'granted'),
      requestAccess: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
    database: await createMemoryDatabase(),
    fileSharer: {
      shareTextFile: jest.fn(async () => {}),
      clearCachedFiles: jest.fn(async () => {}),
    },
    ...createFakePairingServices(),
    ...overrides,
  };
}
