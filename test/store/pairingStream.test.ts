import { encodeMeshFrame } from '../../src/domain/mesh/meshSnapshot';
import { setFrozenFace } from '../../src/store/slices/liveSlice';
import { setReviewedPlan, updateDisplay } from '../../src/store/slices/reviewSlice';
import { createMeshFrame, createReplayVertices } from '../support/meshFixtures';
import { advanceClock, installFakeClock } from '../support/pairingFakes';
import {
  connectViewer,
  createAdvertisingPhone,
  createReviewedPlan,
} from '../support/pairingHarness';
import { encodeClientFrame, OPCODES } from '../support/webSocketClient';

installFakeClock();

let phone;
let viewer;

beforeEach(async () => {
  phone = await createAdvertisingPhone();
  viewer = await connectViewer(phone);
});

/** Emits live frames 16 ms apart; the first coordinate of each is its index. */
async function emitLiveFrames(frameCount) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    phone.faceTracker.emitFrame(createReplayVertices().fill(frameIndex, 0, 1));
    await advanceClock(16);
  }
}

test('without a mesh the host stays connected and sends only t, once a second', async () => {
  const startTimeMs = Date.now();
  await advanceClock(500);
  phone.dispatch(updateDisplay({ scope: 'live', showIds: true }));
  await advanceClock(1500);
  expect(viewer.client.messages).toEqual([
    'ok',
    ...[0, 1000, 2000].map(offsetMs => `{"t":${startTimeMs + offsetMs}}`),
  ]);
  expect(phone.getSession().state).toBe('connected');
});

test('live frames are limited to 15 a second and end with the newest', async () => {
  await emitLiveFrames(250);
  await advanceClock(100);
  const frames = viewer.frames.filter(Boolean);
  const intervalsMs = frames.slice(1).map((frame, index) => frame.t - frames[index].t);
  expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(1000 / 15);
  expect(frames).toHaveLength(60);
  expect(frames.at(-1).vertices[0]).toBe(249);
  expect(phone.getSession().state).toBe('streaming');
});

test('a lost face is withdrawn from the viewer, and low light is not', async () => {
  await emitLiveFrames(1);
  phone.faceTracker.emitStatus('lowLight');
  await advanceClock(100);
  expect(viewer.frames.at(-1)).not.toBeNull();
  phone.faceTracker.emitStatus('lost');
  await advanceClock(100);
  expect(viewer.frames.at(-1)).toBeNull();
});

test('a frozen face is repeated once a second, whatever the tracker reports', async () => {
  const frame = createMeshFrame();
  phone.dispatch(setFrozenFace({ meshSnapshot: encodeMeshFrame(frame), projection: [] }));
  await emitLiveFrames(180);
  const sentVertices = viewer.frames.filter(Boolean).map(({ vertices }) => vertices);
  expect(sentVertices).toEqual(Array(3).fill(frame.vertices));
});

test('an open saved plan replaces the live face, with its toggles and selection', async () => {
  const plan = createReviewedPlan();
  const selectedGuidanceIds = [plan.guidance[2].id];
  phone.dispatch(setReviewedPlan(plan));
  phone.dispatch(
    updateDisplay({ scope: 'saved', showIds: true, showArrows: false, selectedGuidanceIds }),
  );
  await emitLiveFrames(10);
  expect(JSON.parse(viewer.client.messages.at(-1))).toEqual({
    t: expect.any(Number),
    transform: plan.meshSnapshot.transform,
    vertices: plan.meshSnapshot.verticesBase64,
    guidance: plan.guidance,
    overlayId: 'dodeca',
    ids: true,
    viewState: expect.objectContaining({ showArrows: false, selectedGuidanceIds }),
  });

  phone.dispatch(setReviewedPlan(null));
  await advanceClock(100);
  expect(viewer.frames.at(-1).vertices[0]).toBe(9);
  expect(viewer.frames.at(-1).guidance).toEqual([]);
});

test('a stalled viewer has one frame buffered, and receives the newest next', async () => {
  await advanceClock(100);
  viewer.client.socket.setReading(false);
  await emitLiveFrames(200);
  expect(viewer.client.socket.getUnreadByteCount()).toBeLessThan(21_000);

  viewer.client.socket.setReading(true);
  await advanceClock(500);
  expect(viewer.frames.filter(Boolean).map(({ vertices }) => vertices[0])).toEqual([0, 199]);
});

test('pings that arrive while the buffer is full get one pong, for the newest', async () => {
  const { socket } = viewer.client;
  socket.setReading(false);
  await emitLiveFrames(10);
  for (let pingIndex = 0; pingIndex < 1000; pingIndex++) {
    socket.write(encodeClientFrame(OPCODES.ping, String(pingIndex)));
  }
  await advanceClock();
  socket.setReading(true);
  await advanceClock();
  expect(viewer.client.pongs).toEqual(['999']);
});
