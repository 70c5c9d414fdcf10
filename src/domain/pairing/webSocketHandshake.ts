import { sha1 } from '@noble/hashes/legacy.js';
import { fromByteArray } from 'base64-js';
import { Buffer } from 'buffer';

type HandshakeResult =
  /** `remainder` holds the bytes that followed the request in the same chunk. */
  | { isAccepted: true; response: string; remainder: Uint8Array }
  | { isAccepted: false; response: string };

const MAX_HANDSHAKE_BYTES = 8192;
const LINE_END = '\r\n';
const HEADER_END = '\r\n\r\n';
const PROTOCOL_VERSION = '13';
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const REQUEST_LINE_PATTERN = /^GET \S+ HTTP\/1\.1$/;
/** 16 bytes in base64. */
const KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;

function formatResponse(status: string, headerLines: string[]): string {
  return [`HTTP/1.1 ${status}`, ...headerLines].join(LINE_END) + HEADER_END;
}

function rejectRequest(status: string, ...headerLines: string[]): HandshakeResult {
  const response = formatResponse(status, [
    ...headerLines,
    'Connection: close',
    'Content-Length: 0',
  ]);
  return { isAccepted: false, response };
}

/** Returns the comma-separated values of every header line called `name`, which is lower case. */
function getHeaderValues(headerLines: string[], name: string): string[] {
  return headerLines
    .filter(line => line.toLowerCase().startsWith(`${name}:`))
    .flatMap(line => line.slice(name.length + 1).split(','))
    .map(value => value.trim());
}

function answerRequest(request: string, remainder: Uint8Array): HandshakeResult {
  const [requestLine, ...headerLines] = request.split(LINE_END);
  const getHeader = (name: string): string => getHeaderValues(headerLines, name).join();
  const hasToken = (name: string, token: string): boolean =>
    getHeaderValues(headerLines, name).some(value => value.toLowerCase() === token);

  const key = getHeader('sec-websocket-key');
  const isUpgrade =
    REQUEST_LINE_PATTERN.test(requestLine) &&
    getHeader('host') !== '' &&
    hasToken('upgrade', 'websocket') &&
    hasToken('connection', 'upgrade') &&
    KEY_PATTERN.test(key);
  if (!isUpgrade) {
    return rejectRequest('400 Bad Request');
  }
  if (getHeader('sec-websocket-version') !== PROTOCOL_VERSION) {
    return rejectRequest('426 Upgrade Required', `Sec-WebSocket-Version: ${PROTOCOL_VERSION}`);
  }
  const response = formatResponse('101 Switching Protocols', [
    'Upgrade: websocket',
    'Connection: Upgrade',
    `Sec-WebSocket-Accept: ${fromByteArray(sha1(Buffer.from(key + ACCEPT_GUID)))}`,
  ]);
  return { isAccepted: true, response, remainder };
}

/**
 * Returns a reader of the opening handshake (RFC 6455, section 4.2). The reader returns null until
 * the request is complete or exceeds `MAX_HANDSHAKE_BYTES`.
 */
export function createHandshakeReader(): (chunk: Uint8Array) => HandshakeResult | null {
  let request = '';
  return chunk => {
    const previousLength = request.length;
    const allowedBytes = chunk.subarray(0, MAX_HANDSHAKE_BYTES - previousLength);
    request += Buffer.from(allowedBytes).toString('latin1');
    const endIndex = request.indexOf(HEADER_END, previousLength - HEADER_END.length);
    if (endIndex >= 0) {
      const remainder = chunk.subarray(endIndex + HEADER_END.length - previousLength);
      return answerRequest(request.slice(0, endIndex), remainder);
    }
    return request.length < MAX_HANDSHAKE_BYTES
      ? null
      : rejectRequest('431 Request Header Fields Too Large');
  };
}
