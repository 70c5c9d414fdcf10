import { mat4 } from 'gl-matrix';
import { createFaceTracker } from '../../../src/services/tracking/createFaceTracker';

const FRAME_INTERVAL_MS = 10;
const PROJECTION = mat4.perspective([], 1, 0.75, 0.01, 10);

/** Returns a face whose coordinates all equal `coordinate`. */
const createFace = (coordinate, vertexCount = 1220) => ({
  vertices: new Float32Array(vertexCount * 3).fill(coordinate),
  transform: mat4.fromTranslation([], [coordinate, 0, -0.4]),
});

const createSample = (faces, overrides = {}) => ({
  faces,
  projection: PROJECTION,
  isLowLight: false,
  ...overrides,
});

function startTracker() {
  let pendingSample = null;
  let shownSample = null;
  const source = {
    start: jest.fn(),
    stop: jest.fn(),
    takeSample: jest.fn(() => {
      const sample = pendingSample;
      pendingSample = null;
      return sample;
    }),
    freezePicture: jest.fn(async () => shownSample),
    resumePicture: jest.fn(),
  };
  const tracker = createFaceTracker(source);
  const frames = [];
  const statuses = [];
  tracker.onFrame((frame, projection) => frames.push({ ...frame, projection }));
  tracker.onStatus(status => statuses.push(status));
  tracker.start();
  const emitSample = sample => {
    pendingSample = shownSample = sample;
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  };
  return {
    tracker,
    source,
    frames,
    statuses,
    emitSample,
    emitFace: coordinate => emitSample(createSample([createFace(coordinate)])),
    reportFault: fault => source.start.mock.lastCall[0](fault),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  global.requestAnimationFrame = callback => setTimeout(callback, FRAME_INTERVAL_MS);
  global.cancelAnimationFrame = timeoutId => clearTimeout(timeoutId);
});

afterEach(() => jest.useRealTimers());

describe('frames', () => {
  test('delivers only the first face, with its projection', () => {
    const { emitSample, frames } = startTracker();
    emitSample(createSample([createFace(1), createFace(2)]));
    expect(frames).toMatchObject([{ ...createFace(1), vertexCount: 1220, projection: PROJECTION }]);
  });

  test('resamples 468 vertices to 1220', () => {
    const { emitSample, frames } = startTracker();
    emitSample(createSample([createFace(0.5, 468)]));
    expect(frames[0].vertices).toHaveLength(3660);
    expect(frames[0].vertices.every(value => Math.abs(value - 0.5) < 1e-3)).toBe(true);
  });

  test.each([
    ['a wrong vertex count', [createFace(1, 478)], {}],
    ['a NaN coordinate', [{ ...createFace(1), vertices: createFace(NaN).vertices }], {}],
    ['an infinite transform', [{ ...createFace(1), transform: Array(16).fill(Infinity) }], {}],
    ['a short transform', [{ ...createFace(1), transform: [1, 0, 0] }], {}],
    ['a short projection', [createFace(1)], { projection: [1] }],
    ['an invalid first face before a valid one', [createFace(NaN), createFace(1)], {}],
  ])('drops a sample with %s', (_title, faces, overrides) => {
    const { emitSample, frames, statuses } = startTracker();
    emitSample(createSample(faces, overrides));
    expect({ frames, statuses }).toEqual({ frames: [], statuses: [] });
  });
});

describe('status', () => {
  test('follows isLowLight and reports each change once', () => {
    const { emitFace, emitSample, statuses } = startTracker();
    emitFace(1);
    emitFace(1);
    emitSample(createSample([createFace(1)], { isLowLight: true }));
    expect(statuses).toEqual(['tracking', 'lowLight']);
  });

  test('is lost 1 s after the last face, and tracking again with the next', () => {
    const { emitFace, statuses } = startTracker();
    emitFace(1);
    jest.advanceTimersByTime(990);
    expect(statuses).toEqual(['tracking']);
    jest.advanceTimersByTime(10);
    emitFace(1);
    expect(statuses).toEqual(['tracking', 'lost', 'tracking']);
  });

  test('counts the 1 s from the first sample of a camera that opens slowly', () => {
    const { emitSample, statuses } = startTracker();
    jest.advanceTimersByTime(3000);
    emitSample(createSample([]));
    jest.advanceTimersByTime(990);
    expect(statuses).toEqual([]);
    emitSample(createSample([]));
    expect(statuses).toEqual(['lost']);
  });

  test('is lost when the source delivers no sample for 10 s', () => {
    const { statuses } = startTracker();
    jest.advanceTimersByTime(10_000);
    expect(statuses).toEqual(['lost']);
  });

  test('holds a fault until the source clears it', () => {
    const { emitFace, reportFault, frames, statuses } = startTracker();
    reportFault('cameraUnavailable');
    emitFace(1);
    jest.advanceTimersByTime(20_000);
    expect(frames).toEqual([]);
    reportFault(null);
    emitFace(1);
    expect(statuses).toEqual(['cameraUnavailable', 'starting', 'tracking']);
  });
});

describe('start and stop', () => {
  test('reach the source once however often they are called', () => {
    const { tracker, source, emitFace, reportFault, statuses } = startTracker();
    tracker.start();
    tracker.stop();
    tracker.stop();
    emitFace(1);
    reportFault('cameraUnavailable');
    expect(source.start).toHaveBeenCalledTimes(1);
    expect(source.stop).toHaveBeenCalledTimes(1);
    expect(statuses).toEqual([]);
  });

  test('a restart retries after a fault and discards earlier frames', async () => {
    const { tracker, emitFace, reportFault, statuses } = startTracker();
    [9, 9].forEach(emitFace);
    reportFault('cameraUnavailable');
    tracker.stop();
    tracker.start();
    emitFace(1);
    expect(statuses).toEqual(['tracking', 'cameraUnavailable', 'starting', 'tracking']);
    expect((await tracker.freezePreview()).frame).toMatchObject(createFace(1));
  });
});

describe('freezePreview', () => {
  test('returns the median of the last 0.5 s with the transform of the held picture', async () => {
    const { tracker, emitFace } = startTracker();
    [50, 50, 50].forEach(emitFace);
    jest.advanceTimersByTime(500);
    [2, 1, 30].forEach(emitFace);
    expect(await tracker.freezePreview()).toMatchObject({
      frame: { vertices: createFace(2).vertices, transform: createFace(30).transform },
      projection: PROJECTION,
    });
  });

  test('rejects without a face and leaves the picture running', async () => {
    const { tracker, source, emitFace } = startTracker();
    emitFace(1);
    jest.advanceTimersByTime(1000);
    await expect(tracker.freezePreview()).rejects.toThrow('status is lost');
    expect(source.freezePicture).not.toHaveBeenCalled();
  });

  test('suspends sampling and the timeout until resumePreview', async () => {
    const { tracker, source, emitFace, statuses } = startTracker();
    emitFace(1);
    await tracker.freezePreview();
    source.takeSample.mockClear();
    jest.advanceTimersByTime(20_000);
    expect(source.takeSample).not.toHaveBeenCalled();
    tracker.resumePreview();
    jest.advanceTimersByTime(990);
    expect(statuses).toEqual(['tracking']);
    jest.advanceTimersByTime(10);
    expect(statuses).toEqual(['tracking', 'lost']);
  });

  test('uses the new picture, not old frames, directly after resumePreview', async () => {
    const { tracker, emitFace } = startTracker();
    [1, 1].forEach(emitFace);
    await tracker.freezePreview();
    jest.advanceTimersByTime(5000);
    emitFace(7);
    tracker.resumePreview();
    expect((await tracker.freezePreview()).frame).toMatchObject(createFace(7));
  });

  test('holds the picture across a restart, and resumes as tracking', async () => {
    const { tracker, source, emitFace, statuses } = startTracker();
    emitFace(1);
    await tracker.freezePreview();
    tracker.stop();
    tracker.start();
    jest.advanceTimersByTime(20_000);
    expect(source.resumePicture).not.toHaveBeenCalled();
    tracker.resumePreview();
    expect(statuses).toEqual(['tracking', 'starting', 'tracking']);
    expect((await tracker.freezePreview()).frame).toMatchObject(createFace(1));
  });

  test('resumePreview keeps a fault that began while frozen', async () => {
    const { tracker, emitFace, reportFault, statuses } = startTracker();
    emitFace(1);
    await tracker.freezePreview();
    reportFault('cameraUnavailable');
    tracker.resumePreview();
    expect(statuses).toEqual(['tracking', 'cameraUnavailable']);
  });
});
