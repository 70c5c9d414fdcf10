import { computeGuidance } from '../../src/domain/guidance/computeGuidance';
import { DEFAULT_ANCHOR } from '../../src/domain/pairing/qrPayload';
import { encodeHeartbeat, encodeStreamFrame } from '../../src/domain/pairing/streamMessages';
import { getStatusMessage } from '../../viewer/statusMessages';
import { createViewerModel } from '../../viewer/viewerModel';
import { createMeshFrame, createReplayVertices } from '../support/meshFixtures';

const TARGET = { host: '192.168.1.20', port: 50123, code: '123456' };
const { vertices, transform } = createMeshFrame();
const guidance = computeGuidance(vertices, []);

const createViewState = selectedGuidanceIds => ({
  showPatches: true,
  showArrows: true,
  showAxis: false,
  overlayOpacity: 0.6,
  selectedGuidanceIds,
});

function createConnectingModel(anchorPose = null) {
  let handlers;
  const socket = { send: jest.fn(), close: jest.fn() };
  const model = createViewerModel((_, socketHandlers) => {
    handlers = socketHandlers;
    return socket;
  });
  model.connect(TARGET, anchorPose);
  const frame = { t: 0, transform, vertices, guidance, overlayId: null, ids: false };
  return {
    model,
    socket,
    receiveText: text => handlers.onMessage(text),
    receiveFrame: overrides => handlers.onMessage(encodeStreamFrame({ ...frame, ...overrides })),
    getTitle: () => getStatusMessage(model.getValue())?.title,
  };
}

function createStreamingModel() {
  const fixture = createConnectingModel();
  fixture.receiveText('ok');
  fixture.receiveFrame();
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the message follows the host from no mesh to a face, a plan and back', () => {
  const { model, receiveText, receiveFrame, getTitle } = createConnectingModel();
  expect(getTitle()).toBe('Connecting…');
  receiveText('ok');
  expect(getTitle()).toBe('Waiting for a face');
  receiveFrame({ guidance: [] });
  expect(getTitle()).toBe('No plan yet');
  receiveFrame();
  expect(getTitle()).toBeUndefined();
  expect(model.getValue().content).toMatchObject({ guidance, showPatches: true, showArrows: true });
  receiveText(encodeHeartbeat(1));
  expect(getTitle()).toBe('Waiting for a face');
  receiveFrame();
  expect(model.getValue().status).toBe('streaming');
});

test('a frame that differs only in t and transform notifies no listener', () => {
  const { model, receiveFrame } = createStreamingModel();
  const listener = jest.fn();
  model.subscribe(listener);
  receiveFrame({ t: 1000, transform: DEFAULT_ANCHOR });
  expect(listener).not.toHaveBeenCalled();
});

test('new vertices keep the identity of the plan and the selection', () => {
  const { model, receiveFrame } = createStreamingModel();
  const viewState = createViewState([guidance[0].id]);
  receiveFrame({ viewState });
  const previousContent = model.getValue().content;
  receiveFrame({ viewState, vertices: createReplayVertices('face2') });
  const { content } = model.getValue();
  expect(content.vertices).toEqual(createReplayVertices('face2'));
  expect(content.guidance).toBe(previousContent.guidance);
  expect(content.selectedGuidanceIds).toBe(previousContent.selectedGuidanceIds);
});

test('a local selection lasts until the selection of the host changes', () => {
  const { model, receiveFrame } = createStreamingModel();
  const getSelection = () => model.getValue().content.selectedGuidanceIds;
  model.toggleSelection(2);
  receiveFrame({ ids: true });
  expect(getSelection()).toEqual([guidance[2].id]);
  receiveFrame({ viewState: createViewState([guidance[5].id]) });
  expect(getSelection()).toEqual([guidance[5].id]);
  model.toggleSelection(5);
  expect(getSelection()).toEqual([]);
});

test('5 s of silence removes the face and shows "Connection lost"', () => {
  const { model, getTitle } = createStreamingModel();
  jest.advanceTimersByTime(5000);
  expect(getTitle()).toBe('Connection lost');
  expect(model.getValue().content).toBeNull();
});

test('leaveSession ends an accepted session, and then returns to idle', () => {
  const { model, socket } = createStreamingModel();
  model.leaveSession();
  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(model.getValue()).toEqual({ status: 'ended', content: null });
  model.leaveSession();
  expect(model.getValue().status).toBe('idle');
});

test('leaveSession cancels a pending connection', () => {
  const { model, socket } = createConnectingModel();
  model.leaveSession();
  jest.runAllTimers();
  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(model.getValue().status).toBe('idle');
});

test('takeAnchorPose returns a scanned pose once', () => {
  const { model } = createConnectingModel(DEFAULT_ANCHOR);
  expect([model.takeAnchorPose(), model.takeAnchorPose()]).toEqual([DEFAULT_ANCHOR, null]);
});

test('a typed connection discards the pose of an earlier scan', () => {
  const { model } = createConnectingModel(DEFAULT_ANCHOR);
  model.connect(TARGET);
  expect(model.takeAnchorPose()).toBeNull();
});
