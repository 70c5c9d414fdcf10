import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's own JavaScript runs on a mock of its native module, which it reads at import.
const METHOD_NAMES = [
  'listen',
  'close',
  'write',
  'end',
  'destroy',
  'setNoDelay',
  'addListener',
  'removeListeners',
];
const nativeModule = Object.fromEntries(METHOD_NAMES.map(name => [name, jest.fn()]));
NativeModules.TcpSockets = nativeModule;
const { nativeTcpServer } = require('../../../../src/services/native/pairing/nativeTcpServer');

const CONNECTION = { localAddress: '127.0.0.1', localPort: 50123, localFamily: 'IPv4' };

beforeEach(() => jest.clearAllMocks());

function startListener() {
  const handlers = { onData: jest.fn(), onDrain: jest.fn(), onClose: jest.fn() };
  const onConnection = jest.fn(() => handlers);
  const onListening = jest.fn(() => onConnection);
  const onError = jest.fn();
  const listener = nativeTcpServer.listen('127.0.0.1', { onListening, onError });
  const [id] = nativeModule.listen.mock.lastCall;
  const emitEvent = (name, fields) =>
    DeviceEventEmitter.emit(name, { id, connection: CONNECTION, ...fields });
  return { id, listener, handlers, onConnection, onListening, onError, emitEvent };
}

function acceptSocket() {
  const server = startListener();
  const id = 5000 + server.id;
  server.emitEvent('listening');
  server.emitEvent('connection', { info: { id, connection: CONNECTION } });
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { id, socket: server.onConnection.mock.lastCall[0], handlers: server.handlers, emitEvent };
}

test('listen binds a free port of the given host, and closes the native server once', () => {
  const { id, listener, onListening, emitEvent } = startListener();
  expect(nativeModule.listen).toHaveBeenCalledWith(id, { host: '127.0.0.1', port: 0 });
  emitEvent('listening');
  expect(onListening).toHaveBeenCalledWith(50123);
  emitEvent('connection', { info: { id: 4000, connection: CONNECTION } });
  listener.close();
  listener.close();
  expect(nativeModule.close.mock.calls).toEqual([[id]]);
});

test('a listener that is closed while it binds is closed when binding finishes', () => {
  const { id, listener, onListening, emitEvent } = startListener();
  listener.close();
  emitEvent('listening');
  emitEvent('connection', { info: { id: 4001, connection: CONNECTION } });
  expect(nativeModule.close.mock.calls).toEqual([[id]]);
  expect(nativeModule.destroy).toHaveBeenCalledWith(4001);
  expect(onListening).not.toHaveBeenCalled();
});

test('a bind failure is reported', () => {
  const { onError, emitEvent } = startListener();
  emitEvent('error', { error: 'EADDRNOTAVAIL' });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('data arrives as bytes; a frame is passed on as base64 and followed by drain', () => {
  const { id, socket, handlers, emitEvent } = acceptSocket();
  emitEvent('data', { data: 'AP8=' });
  expect([...handlers.onData.mock.lastCall[0]]).toEqual([0, 255]);

  const frameBase64 = btoa('a'.repeat(20_000));
  expect(socket.write('AP8=')).toBe(true);
  expect(socket.write(frameBase64)).toBe(false);
  expect(nativeModule.write).toHaveBeenLastCalledWith(id, frameBase64, 1);
  emitEvent('written', { msgId: 0 });
  expect(handlers.onDrain).not.toHaveBeenCalled();
  emitEvent('written', { msgId: 1 });
  expect(handlers.onDrain).toHaveBeenCalledTimes(1);
});

test('end closes the native socket only after its data is written', () => {
  const { id, socket, emitEvent } = acceptSocket();
  socket.end('AP8=');
  expect(nativeModule.end).not.toHaveBeenCalled();
  emitEvent('written', { msgId: 0 });
  expect(nativeModule.end).toHaveBeenCalledWith(id);
});

test.each(['end', 'error', 'close'])(
  'the %s event is one onClose, after which nothing is written',
  name => {
    const { socket, handlers, emitEvent } = acceptSocket();
    emitEvent(name);
    socket.write('AP8=');
    socket.end('AP8=');
    emitEvent('close');
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
    expect(nativeModule.write).not.toHaveBeenCalled();
  },
);

test('a write after destroy is ignored', () => {
  const { id, socket } = acceptSocket();
  socket.destroy();
  expect(socket.write('AP8=')).toBe(false);
  expect(nativeModule.destroy).toHaveBeenCalledWith(id);
});
