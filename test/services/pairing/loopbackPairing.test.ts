import { once } from 'node:events';
import { WebSocket } from 'ws';
import { nativeTcpServer } from '../../../src/services/native/pairing/nativeTcpServer';
import { startPairing, stopPairing } from '../../../src/store/slices/pairingSlice';
import { setReviewedPlan } from '../../../src/store/slices/reviewSlice';
import { createPhone, createReviewedPlan, getWrongCode } from '../../support/pairingHarness';

// react-native-tcp-socket implements Node's `net` API, so the phone's adapter runs on real sockets.
jest.mock('react-native-tcp-socket', () => require('node:net'));

let phone;
let offer;

function waitForState(expectedState) {
  return new Promise(resolve => {
    const checkState = () => phone.getSession().state === expectedState && resolve();
    phone.subscribe(checkState);
    checkState();
  });
}

async function openClient() {
  const client = new WebSocket(`ws://127.0.0.1:${offer.port}`);
  const messages = [];
  client.on('message', (data, isBinary) => messages.push(isBinary ? data : String(data)));
  await once(client, 'open');
  async function waitForMessages(count) {
    while (messages.length < count) {
      await once(client, 'message');
    }
    return messages;
  }
  return { client, waitForMessages, closeCode: once(client, 'close').then(([code]) => code) };
}

beforeEach(async () => {
  phone = await createPhone({ tcpServer: nativeTcpServer });
  phone.networkMonitor.setWifiAddress('127.0.0.1');
  phone.dispatch(startPairing());
  await waitForState('advertising');
  offer = phone.getSession();
});

afterEach(() => phone.dispatch(stopPairing()));

test('ws pairs with a fragmented code, receives all three length forms and sees Stop', async () => {
  const plan = createReviewedPlan();
  phone.dispatch(setReviewedPlan(plan));
  const { client, waitForMessages, closeCode } = await openClient();
  client.send(offer.code.slice(0, 2), { fin: false });
  client.ping('between fragments');
  expect(String((await once(client, 'pong'))[0])).toBe('between fragments');
  client.send(offer.code.slice(2));
  const [reply, frame] = await waitForMessages(2);
  expect(reply).toBe('ok');
  expect(JSON.parse(frame).guidance).toEqual(plan.guidance);

  const vertexIds = Array.from({ length: 1220 }, (_, vertexId) => vertexId);
  const guidance = plan.guidance.map(item => ({ ...item, vertexIds }));
  phone.dispatch(setReviewedPlan({ ...plan, guidance }));
  const largeFrame = (await waitForMessages(3))[2];
  expect(largeFrame.length).toBeGreaterThan(65_535);
  expect(JSON.parse(largeFrame).guidance).toEqual(guidance);

  phone.dispatch(stopPairing());
  expect(await closeCode).toBe(1000);
  await expect(openClient()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('ws is refused with a wrong code', async () => {
  const { client, waitForMessages, closeCode } = await openClient();
  client.send(getWrongCode(offer));
  expect(await closeCode).toBe(1008);
  expect(await waitForMessages(1)).toEqual(['refused']);
});

test.each([
  ['unmasked', 1002, client => client.send('123456', { mask: false })],
  ['binary', 1003, client => client.send(Buffer.from('123456'))],
  ['invalid UTF-8', 1007, client => client.send(Buffer.from([0xff]), { binary: false })],
  ['oversized', 1009, client => client.send('1'.repeat(1025))],
])(
  'a message that is %s closes with code %i and leaves the offer open',
  async (_name, expectedCode, sendMessage) => {
    const { client, closeCode } = await openClient();
    sendMessage(client);
    expect(await closeCode).toBe(expectedCode);
    expect(phone.getSession().state).toBe('advertising');
  },
);

test.each([
  ['close', 'viewerDisconnected'],
  ['terminate', 'connectionLost'],
])('client.%s() ends the session as %s', async (method, expectedReason) => {
  const { client, waitForMessages } = await openClient();
  client.send(offer.code);
  await waitForMessages(2);
  client[method]();
  await waitForState('ended');
  expect(phone.getSession().endReason).toBe(expectedReason);
});
