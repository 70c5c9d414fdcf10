import { encodeMeshFrame } from '../../src/domain/mesh/meshSnapshot';
import { computeGuidance } from '../../src/domain/guidance/computeGuidance';
import { startViewerSession } from '../../src/domain/pairing/viewerSession';
import { createStore } from '../../src/store/createStore';
import { selectPairSession, startPairing } from '../../src/store/slices/pairingSlice';
import { createFakeServices } from './fakeServices';
import { createMeshFrame } from './meshFixtures';
import { advanceClock } from './pairingFakes';
import { connectFakeWebSocket } from './webSocketClient';

export function createReviewedPlan() {
  const frame = createMeshFrame();
  return {
    meshSnapshot: encodeMeshFrame(frame),
    guidance: computeGuidance(frame.vertices, []),
    overlayId: 'dodeca',
  };
}

export async function createPhone(overrides = {}) {
  const services = await createFakeServices(overrides);
  const store = createStore(services);
  return { ...services, ...store, getSession: () => selectPairSession(store.getState()) };
}

/** Returns a phone that is advertising on fake sockets. Needs `installFakeClock`. */
export async function createAdvertisingPhone() {
  const phone = await createPhone();
  phone.dispatch(startPairing());
  await advanceClock();
  return phone;
}

export async function connectWithCode(phone, code = phone.getSession().code) {
  const client = connectFakeWebSocket(phone.tcpServer);
  client.send(code);
  await advanceClock();
  return client;
}

/** Runs the viewer's own state machine against `phone`. */
export async function connectViewer(phone, offer = phone.getSession()) {
  const viewer = { states: [], frames: [] };
  viewer.session = startViewerSession({
    ...offer,
    openSocket: (_url, handlers) =>
      (viewer.client = connectFakeWebSocket(phone.tcpServer, handlers)),
    onState: state => viewer.states.push(state),
    onFrame: frame => viewer.frames.push(frame),
  });
  await advanceClock();
  return viewer;
}

export function getWrongCode({ code }) {
  return code === '000000' ? '000001' : '000000';
}
