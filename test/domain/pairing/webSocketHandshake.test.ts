import { createHandshakeReader } from '../../../src/domain/pairing/webSocketHandshake';
import { createHandshakeRequest } from '../../support/webSocketClient';

const getStatus = request => Number(createHandshakeReader()(request).response.split(' ')[1]);

test('the example of RFC 6455 is accepted at every split, and the following bytes are kept', () => {
  const request = createHandshakeRequest();
  for (let splitIndex = 0; splitIndex < request.length; splitIndex++) {
    const readHandshake = createHandshakeReader();
    expect(readHandshake(request.subarray(0, splitIndex))).toBeNull();
    const result = readHandshake(Buffer.from([...request.subarray(splitIndex), 1, 2]));
    expect(result.response).toContain('Sec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=\r\n\r\n');
    expect([...result.remainder]).toEqual([1, 2]);
  }
});

test.each([
  [{ Connection: 'keep-alive, Upgrade', Upgrade: null, UPGRADE: 'WebSocket' }, 101],
  [{ Host: null }, 400],
  [{ Upgrade: 'h2c' }, 400],
  [{ Connection: 'close' }, 400],
  [{ 'Sec-WebSocket-Key': 'c2hvcnQ=' }, 400],
  [{ 'sec-websocket-key': 'dGhlIHNhbXBsZSBub25jZQ==' }, 400],
  [{ 'Sec-WebSocket-Version': '8' }, 426],
])('the headers %j get status %i', (headers, expectedStatus) => {
  expect(getStatus(createHandshakeRequest(headers))).toBe(expectedStatus);
});

test.each(['POST / HTTP/1.1', 'GET / HTTP/1.0'])('%s gets status 400', requestLine => {
  expect(getStatus(createHandshakeRequest({}, requestLine))).toBe(400);
});

test.each([
  [8192, 101],
  [8193, 431],
])('a request of %i bytes gets status %i', (byteCount, expectedStatus) => {
  const paddingLength = byteCount - createHandshakeRequest({ Cookie: '' }).length;
  expect(getStatus(createHandshakeRequest({ Cookie: 'x'.repeat(paddingLength) }))).toBe(
    expectedStatus,
  );
});
