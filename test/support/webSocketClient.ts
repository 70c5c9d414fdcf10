export const OPCODES = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 };

const MASKING_KEY = [0x37, 0xfa, 0x21, 0x3d];

/** Returns the example request of RFC 6455, section 1.3. A null header is left out. */
export function createHandshakeRequest(overrides = {}, requestLine = 'GET / HTTP/1.1') {
  const headerLines = Object.entries({
    Host: '127.0.0.1',
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Key': 'dGhlIHNhbXBsZSBub25jZQ==',
    'Sec-WebSocket-Version': '13',
    ...overrides,
  }).flatMap(([name, value]) => (value === null ? [] : `${name}: ${value}`));
  return Buffer.from([requestLine, ...headerLines, '', ''].join('\r\n'));
}

/** `lengthBytes` is the size of the extended length field: 0, 2 or 8. */
export function encodeClientFrame(opcode, data = '', { isFinal = true, lengthBytes } = {}) {
  const payload = Buffer.from(data);
  const byteCount = lengthBytes ?? (payload.length < 126 ? 0 : 2);
  const extendedLength = Buffer.alloc(8);
  extendedLength.writeUInt32BE(payload.length, 4);
  return Buffer.from([
    (isFinal ? 0x80 : 0) | opcode,
    0x80 | { 0: payload.length, 2: 126, 8: 127 }[byteCount],
    ...extendedLength.subarray(8 - byteCount),
    ...MASKING_KEY,
    ...payload.map((byte, index) => byte ^ MASKING_KEY[index % 4]),
  ]);
}

export function decodeServerFrame(bytes) {
  const headerLength = { 126: 4, 127: 10 }[bytes[1]] ?? 2;
  return { opcode: bytes[0] & 0x0f, payload: bytes.subarray(headerLength) };
}

/** A WebSocket client on a fake socket pair. Like a browser, it answers pings and close frames. */
export function connectFakeWebSocket(tcpServer, { onOpen, onMessage, onClose } = {}) {
  const client = { messages: [], pingCount: 0, pongs: [], closeCode: null, answersPings: true };
  let receivedCloseCode = 1006;

  function handleFrame({ opcode, payload }) {
    if (opcode === OPCODES.text) {
      client.messages.push(String(payload));
      onMessage?.(String(payload));
    } else if (opcode === OPCODES.pong) {
      client.pongs.push(String(payload));
    } else if (opcode === OPCODES.close) {
      receivedCloseCode = payload.readUInt16BE();
      client.close();
    } else if (client.answersPings) {
      client.pingCount++;
      socket.write(encodeClientFrame(OPCODES.pong, payload));
    }
  }

  // The fake socket delivers each write as one chunk.
  const socket = tcpServer.connectClient({
    onData: chunk =>
      chunk.indexOf('HTTP/1.1 101') === 0 ? onOpen?.() : handleFrame(decodeServerFrame(chunk)),
    onClose() {
      client.closeCode = receivedCloseCode;
      onClose?.(receivedCloseCode);
    },
  });
  socket.write(createHandshakeRequest());
  return Object.assign(client, {
    socket,
    send: text => socket.write(encodeClientFrame(OPCODES.text, text)),
    close: () => socket.write(encodeClientFrame(OPCODES.close)),
  });
}
