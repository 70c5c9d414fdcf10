import { resetAllState } from '../../src/store/resetAllState';
import {
  setPairingScreenOpen,
  startPairing,
  stopPairing,
} from '../../src/store/slices/pairingSlice';
import { setReviewedPlan } from '../../src/store/slices/reviewSlice';
import { setInBackground } from '../../src/store/slices/shellSlice';
import { advanceClock, FAKE_ADDRESS, installFakeClock } from '../support/pairingFakes';
import {
  connectViewer,
  connectWithCode,
  createAdvertisingPhone,
  createPhone,
  createReviewedPlan,
  getWrongCode,
} from '../support/pairingHarness';
import {
  connectFakeWebSocket,
  createHandshakeRequest,
  encodeClientFrame,
  OPCODES,
} from '../support/webSocketClient';

installFakeClock();

async function createStreamingPair() {
  const phone = await createAdvertisingPhone();
  phone.dispatch(setReviewedPlan(createReviewedPlan()));
  return { phone, viewer: await connectViewer(phone) };
}

function expectResourcesReleased(phone) {
  expect(phone.tcpServer.isListening()).toBe(false);
  expect(phone.wakeLock.acquireLock.mock.results[0].value).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
}

describe('starting', () => {
  test('nothing listens until startPairing, which binds the Wi-Fi address once', async () => {
    const phone = await createPhone();
    await advanceClock(1000);
    expect(phone.tcpServer.listen).not.toHaveBeenCalled();

    phone.dispatch(startPairing());
    phone.dispatch(startPairing());
    await advanceClock();
    expect(phone.tcpServer.listen.mock.calls).toEqual([[FAKE_ADDRESS.host, expect.anything()]]);
    expect(phone.wakeLock.acquireLock).toHaveBeenCalledTimes(1);
    expect(phone.getSession()).toMatchObject({
      ...FAKE_ADDRESS,
      state: 'advertising',
      code: expect.stringMatching(/^\d{6}$/),
      startedAt: new Date().toISOString(),
    });
  });

  test.each([null, '203.0.113.5'])('the Wi-Fi address %s opens no listener', async address => {
    const phone = await createPhone();
    phone.networkMonitor.setWifiAddress(address);
    phone.dispatch(startPairing());
    await advanceClock();
    expect(phone.getSession()).toEqual({ state: 'idle', endReason: 'noWifi' });
    expect(phone.tcpServer.listen).not.toHaveBeenCalled();
    expectResourcesReleased(phone);
  });

  test('a failed listener returns to idle, and the next start is a new session', async () => {
    const phone = await createAdvertisingPhone();
    const firstId = phone.getSession().id;
    phone.tcpServer.listen.mock.calls[0][1].onError();
    expect(phone.getSession()).toEqual({ state: 'idle', endReason: 'listenFailed' });
    expectResourcesReleased(phone);

    phone.dispatch(startPairing());
    await advanceClock();
    expect(phone.getSession().id).not.toBe(firstId);
    expect((await connectWithCode(phone)).messages[0]).toBe('ok');
  });

  test('stopPairing before the listener is ready leaves nothing open', async () => {
    const phone = await createPhone();
    phone.dispatch(startPairing());
    phone.dispatch(stopPairing());
    await advanceClock();
    expect(phone.getSession().state).toBe('ended');
    expectResourcesReleased(phone);
  });

  test('acceptance 10: an unused code expires after 2 minutes and the state returns to idle', async () => {
    const phone = await createAdvertisingPhone();
    await advanceClock(119_999);
    expect(phone.getSession().state).toBe('advertising');
    const { code } = phone.getSession();
    const lateClient = connectFakeWebSocket(phone.tcpServer);

    await advanceClock(1);
    lateClient.send(code);
    await advanceClock();
    expect(phone.getSession()).toEqual({ state: 'idle', endReason: 'expired' });
    expect(lateClient.messages).toEqual([]);
    expectResourcesReleased(phone);
  });

  test('a used code does not expire the session', async () => {
    const phone = await createAdvertisingPhone();
    const viewer = await connectViewer(phone);
    await advanceClock(130_000);
    expect(phone.getSession().state).toBe('connected');
    expect(viewer.states).toEqual(['connecting', 'connected']);
    expect(viewer.client.pingCount).toBe(130);
  });
});

describe('refusal', () => {
  test('four wrong codes are refused and receive no frame; the right one still works', async () => {
    const phone = await createAdvertisingPhone();
    phone.dispatch(setReviewedPlan(createReviewedPlan()));
    const { code } = phone.getSession();
    for (const wrongCode of [getWrongCode({ code }), '', `"${code}"`, `${code}0`]) {
      const client = await connectWithCode(phone, wrongCode);
      expect(client).toMatchObject({ messages: ['refused'], closeCode: 1008 });
    }
    expect((await connectViewer(phone)).states).toEqual(['connecting', 'connected', 'streaming']);
  });

  test('the fifth wrong code ends the session', async () => {
    const phone = await createAdvertisingPhone();
    const offer = { ...FAKE_ADDRESS, code: getWrongCode(phone.getSession()) };
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      expect((await connectViewer(phone, offer)).states).toEqual(['connecting', 'refused']);
    }
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'tooManyAttempts' });
    expectResourcesReleased(phone);
  });

  test('a connection has one attempt, even when two codes arrive in one read', async () => {
    const phone = await createAdvertisingPhone();
    const session = phone.getSession();
    const client = connectFakeWebSocket(phone.tcpServer);
    const codes = [getWrongCode(session), session.code];
    client.socket.write(Buffer.concat(codes.map(code => encodeClientFrame(OPCODES.text, code))));
    await advanceClock();
    expect(client.messages).toEqual(['refused']);
    expect(phone.getSession().state).toBe('advertising');
  });

  test('later viewers are refused with any code, and cannot end the stream', async () => {
    const { phone, viewer } = await createStreamingPair();
    const session = phone.getSession();
    for (const code of [session.code, ...Array(10).fill(getWrongCode(session))]) {
      expect((await connectWithCode(phone, code)).messages).toEqual(['refused']);
    }
    await advanceClock(2000);
    expect(viewer.frames).toHaveLength(3);
  });

  test('a client that sends no code receives nothing and is closed after 5 s', async () => {
    const { phone } = await createStreamingPair();
    const client = connectFakeWebSocket(phone.tcpServer);
    await advanceClock(4999);
    expect(client.closeCode).toBeNull();
    await advanceClock(1);
    expect(client).toMatchObject({ messages: [], pingCount: 0, closeCode: 1008 });
  });

  test('a ninth waiting socket is dropped, and silent sockets are released after 5 s', async () => {
    const phone = await createAdvertisingPhone();
    const sockets = Array.from({ length: 9 }, () => phone.tcpServer.connectClient());
    expect(sockets.map(socket => socket.isServerClosed)).toEqual([...Array(8).fill(false), true]);
    await advanceClock(5000);
    expect(sockets.every(socket => socket.isServerClosed)).toBe(true);
    expect((await connectWithCode(phone)).messages[0]).toBe('ok');
  });

  test('a refused client that ignores the close frame is dropped after 1 s', async () => {
    const phone = await createAdvertisingPhone();
    const socket = phone.tcpServer.connectClient();
    socket.write(Buffer.concat([createHandshakeRequest(), encodeClientFrame(OPCODES.text, 'x')]));
    await advanceClock(999);
    expect(socket.isServerClosed).toBe(false);
    await advanceClock(1);
    expect(socket.isServerClosed).toBe(true);
  });

  test('plain HTTP requests get status 400 and are not counted as wrong codes', async () => {
    const phone = await createAdvertisingPhone();
    for (let requestIndex = 0; requestIndex < 10; requestIndex++) {
      const socket = phone.tcpServer.connectClient();
      socket.write('GET / HTTP/1.1\r\nHost: phone\r\n\r\n');
      await advanceClock();
      expect(String(socket.getReceivedBytes())).toMatch(/^HTTP\/1\.1 400 /);
    }
    expect(phone.getSession().state).toBe('advertising');
  });
});

describe('ending', () => {
  test('acceptance 11: the viewer reports a lost connection within 5 s of Wi-Fi going off', async () => {
    const { phone, viewer } = await createStreamingPair();
    phone.networkMonitor.setWifiAddress(null);
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'networkChanged' });
    await advanceClock(4500);
    expect(viewer.states.at(-1)).toBe('streaming');
    await advanceClock(400);
    expect(viewer.states.at(-1)).toBe('lost');
    expectResourcesReleased(phone);
  });

  test('a changed Wi-Fi address withdraws the offer', async () => {
    const phone = await createAdvertisingPhone();
    phone.networkMonitor.setWifiAddress('192.168.1.21');
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'networkChanged' });
    expectResourcesReleased(phone);
  });

  test('5 s of silence from the viewer ends the session, although writes succeed', async () => {
    const { phone, viewer } = await createStreamingPair();
    await advanceClock(3000);
    viewer.client.answersPings = false;
    await advanceClock(4999);
    expect(phone.getSession().state).toBe('streaming');
    await advanceClock(1);
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'connectionLost' });
    expect(viewer.states.at(-1)).toBe('lost');
    expectResourcesReleased(phone);
  });

  test.each([
    ['Stop', stopPairing(), { state: 'ended', endReason: 'stopped' }],
    ['backgrounding', setInBackground(true), { state: 'ended', endReason: 'backgrounded' }],
    ['resetAllState', resetAllState(), { state: 'idle', endReason: null }],
  ])('%s ends the session normally on both sides', async (_name, action, expectedSession) => {
    const { phone, viewer } = await createStreamingPair();
    phone.dispatch(action);
    await advanceClock();
    expect(phone.getSession()).toEqual(expectedSession);
    expect(viewer.states.at(-1)).toBe('ended');
    expectResourcesReleased(phone);
  });

  test.each([
    [false, { kind: 'success', message: 'The headset disconnected' }],
    [true, null],
  ])('a disconnect while isScreenOpen is %s gives the toast %j', async (isOpen, expectedToast) => {
    const { phone, viewer } = await createStreamingPair();
    phone.dispatch(setPairingScreenOpen(isOpen));
    viewer.session.disconnect();
    await advanceClock();
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'viewerDisconnected' });
    expect(phone.getState().shell.toast).toEqual(expectedToast);
    expectResourcesReleased(phone);
  });

  test.each([
    ['a TCP reset', socket => socket.destroy()],
    ['a protocol error', socket => socket.write([0xff, 0xff, 0, 0, 0, 0, 0, 0, 0, 0])],
  ])('%s from the viewer is a lost connection', async (_name, breakConnection) => {
    const { phone, viewer } = await createStreamingPair();
    breakConnection(viewer.client.socket);
    await advanceClock();
    expect(phone.getSession()).toEqual({ state: 'ended', endReason: 'connectionLost' });
    expectResourcesReleased(phone);
  });
});
