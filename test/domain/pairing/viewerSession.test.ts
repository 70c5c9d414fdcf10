import { startViewerSession } from '../../../src/domain/pairing/viewerSession';
import { advanceClock, installFakeClock } from '../../support/pairingFakes';

installFakeClock();

function startSession(overrides = {}) {
  const socket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(() => socket);
  const onFrame = jest.fn();
  const states = [];
  const { disconnect } = startViewerSession({
    host: '127.0.0.1',
    port: 50123,
    code: '012345',
    openSocket,
    onState: state => states.push(state),
    onFrame,
    ...overrides,
  });
  return { socket, openSocket, onFrame, states, disconnect, ...openSocket.mock.calls[0]?.[1] };
}

test('the first message is the six digits', () => {
  const session = startSession();
  session.onOpen();
  expect(session.openSocket.mock.calls[0][0]).toBe('ws://127.0.0.1:50123');
  expect(session.socket.send.mock.calls).toEqual([['012345']]);
});

test.each([
  ['closes', session => session.onClose(1006)],
  ['never opens', () => advanceClock(10_000)],
  ['is not a Chiaro host', session => session.onMessage('hello')],
])('a socket that %s is unreachable', async (_name, runScenario) => {
  const session = startSession();
  await runScenario(session);
  expect(session.states).toEqual(['connecting', 'unreachable']);
  expect(jest.getTimerCount()).toBe(0);
});

test('an exception from openSocket is reported as unreachable', () => {
  const openSocket = () => {
    throw new Error('SecurityError');
  };
  expect(startSession({ openSocket }).states).toEqual(['connecting', 'unreachable']);
});

test('an invalid address never reaches openSocket', () => {
  const session = startSession({ port: 0 });
  expect(session.openSocket).not.toHaveBeenCalled();
  expect(session.states.at(-1)).toBe('unreachable');
});

test('invalid messages are dropped and count as silence', async () => {
  const session = startSession();
  session.onMessage('ok');
  await advanceClock(4000);
  session.onMessage('{"t":1,"vertices":""}');
  await advanceClock(1000);
  expect(session.onFrame).not.toHaveBeenCalled();
  expect(session.states).toEqual(['connecting', 'connected', 'lost']);
});

test('nothing is sent or reported after disconnect', () => {
  const session = startSession();
  session.disconnect();
  session.onOpen();
  session.onMessage('ok');
  session.onMessage('{"t":1}');
  session.onClose(1006);
  expect(session.states).toEqual(['connecting', 'ended']);
  expect(session.socket.send).not.toHaveBeenCalled();
  expect(session.socket.close).toHaveBeenCalledTimes(1);
  expect(session.onFrame).not.toHaveBeenCalled();
});
