import { Buffer } from 'buffer';
import { CLOSE_CODES } from './protocol';

export type FrameEvent =
  | { type: 'text'; text: string }
  | { type: 'ping'; payload: Uint8Array }
  | { type: 'pong' }
  | { type: 'close'; closeCode: number }
  /** The client broke the protocol or a limit; `closeCode` tells it which. */
  | { type: 'error'; closeCode: number };

interface FrameHeader {
  isFinal: boolean;
  hasReservedBits: boolean;
  isMasked: boolean;
  opcode: number;
  /** Includes the masking key. */
  headerLength: number;
  payloadLength: number;
}

const OPCODES = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 };
const KNOWN_OPCODES = Object.values(OPCODES);
const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const MAX_SHORT_LENGTH = 125;
const LENGTH_MARKER_16 = 126;
const LENGTH_MARKER_64 = 127;
const MASK_BYTES = 4;
const CLOSE_CODE_BYTES = 2;
const MAX_MESSAGE_BYTES = 1024;
/** Inclusive ranges of the status codes that may appear in a close frame. */
const CLOSE_CODE_RANGES = [
  [1000, 1003],
  [1007, 1014],
  [3000, 4999],
];

/** Returns `value` as a big-endian binary string: one character for each of `byteCount` bytes. */
function encodeInteger(value: number, byteCount: number): string {
  return byteCount === 0
    ? ''
    : encodeInteger(Math.floor(value / 256), byteCount - 1) + String.fromCharCode(value % 256);
}

function decodeInteger(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function encodeLength(length: number): string {
  if (length <= MAX_SHORT_LENGTH) {
    return encodeInteger(length, 1);
  }
  return length <= 0xffff
    ? encodeInteger(LENGTH_MARKER_16, 1) + encodeInteger(length, 2)
    : encodeInteger(LENGTH_MARKER_64, 1) + encodeInteger(length, 8);
}

/**
 * Returns an unmasked frame in base64. `payload` is a binary string, so the engine's own `btoa` is
 * the only pass over the bytes; the same pass in JavaScript takes milliseconds on Hermes.
 */
function encodeFrame(opcode: number, payload: string): string {
  return btoa(encodeInteger(FINAL_BIT | opcode, 1) + encodeLength(payload.length) + payload);
}

/** `asciiText` must be ASCII, which is its own UTF-8 encoding. */
export function encodeTextFrame(asciiText: string): string {
  return encodeFrame(OPCODES.text, asciiText);
}

export function encodePingFrame(): string {
  return encodeFrame(OPCODES.ping, '');
}

export function encodePongFrame(pingPayload: Uint8Array): string {
  return encodeFrame(OPCODES.pong, String.fromCharCode(...pingPayload));
}

export function encodeCloseFrame(closeCode: number): string {
  return encodeFrame(OPCODES.close, encodeInteger(closeCode, CLOSE_CODE_BYTES));
}

/** Returns null until `bytes` holds the header up to the end of the payload length. */
function parseFrameHeader(bytes: Uint8Array): FrameHeader | null {
  const shortLength = bytes[1] & LENGTH_BITS;
  const lengthEnd = { [LENGTH_MARKER_16]: 4, [LENGTH_MARKER_64]: 10 }[shortLength] ?? 2;
  if (bytes.length < lengthEnd) {
    return null;
  }
  return {
    isFinal: (bytes[0] & FINAL_BIT) !== 0,
    hasReservedBits: (bytes[0] & RESERVED_BITS) !== 0,
    isMasked: (bytes[1] & MASK_BIT) !== 0,
    opcode: bytes[0] & OPCODE_BITS,
    headerLength: lengthEnd + MASK_BYTES,
    payloadLength:
      shortLength <= MAX_SHORT_LENGTH ? shortLength : decodeInteger(bytes.subarray(2, lengthEnd)),
  };
}

/** Returns the close code of the rule that `header` breaks, or null when it breaks none. */
function findViolation(header: FrameHeader, partialMessage: Uint8Array | null): number | null {
  const { isFinal, opcode, payloadLength } = header;
  if (header.hasReservedBits || !header.isMasked || !KNOWN_OPCODES.includes(opcode)) {
    return CLOSE_CODES.protocolError;
  }
  if (opcode >= OPCODES.close) {
    return isFinal && payloadLength <= MAX_SHORT_LENGTH ? null : CLOSE_CODES.protocolError;
  }
  if ((opcode === OPCODES.continuation) !== (partialMessage !== null)) {
    return CLOSE_CODES.protocolError;
  }
  if (opcode === OPCODES.binary) {
    return CLOSE_CODES.unsupportedData;
  }
  const messageLength = (partialMessage?.length ?? 0) + payloadLength;
  return messageLength > MAX_MESSAGE_BYTES ? CLOSE_CODES.messageTooBig : null;
}

function unmaskPayload(
  bytes: Uint8Array,
  { headerLength, payloadLength }: FrameHeader,
): Uint8Array {
  const maskOffset = headerLength - MASK_BYTES;
  return new Uint8Array(payloadLength).map(
    (_, index) => bytes[headerLength + index] ^ bytes[maskOffset + (index % MASK_BYTES)],
  );
}

function decodeText(payload: Uint8Array): FrameEvent {
  const text = Buffer.from(payload).toString();
  // Invalid UTF-8 decodes to U+FFFD, so it does not survive a round trip.
  return Buffer.from(text).equals(Buffer.from(payload))
    ? { type: 'text', text }
    : { type: 'error', closeCode: CLOSE_CODES.invalidPayload };
}

/** A close frame without a status code, as a browser's `close()` sends, is a normal close. */
function decodeClose(payload: Uint8Array): FrameEvent {
  const closeCode =
    payload.length === 0
      ? CLOSE_CODES.normal
      : decodeInteger(payload.subarray(0, CLOSE_CODE_BYTES));
  if (!CLOSE_CODE_RANGES.some(([first, last]) => closeCode >= first && closeCode <= last)) {
    return { type: 'error', closeCode: CLOSE_CODES.protocolError };
  }
  const reason = decodeText(payload.subarray(CLOSE_CODE_BYTES));
  return reason.type === 'error' ? reason : { type: 'close', closeCode };
}

/**
 * Returns a decoder of a client's frames (RFC 6455, section 5), which may be split or joined at any
 * byte. It retains at most one frame and one message, and stops after a `close` or `error` event.
 */
export function createFrameDecoder(): (chunk: Uint8Array) => FrameEvent[] {
  let partialFrame = new Uint8Array(0);
  let partialMessage: Uint8Array | null = null;
  let isFinished = false;

  function decodePayload({ opcode, isFinal }: FrameHeader, payload: Uint8Array): FrameEvent | null {
    switch (opcode) {
      case OPCODES.ping:
        return { type: 'ping', payload };
      case OPCODES.pong:
        return { type: 'pong' };
      case OPCODES.close:
        return decodeClose(payload);
      default: {
        const message = partialMessage ? Buffer.concat([partialMessage, payload]) : payload;
        partialMessage = isFinal ? null : message;
        return isFinal ? decodeText(message) : null;
      }
    }
  }

  function decodeFrames(chunk: Uint8Array): FrameEvent[] {
    const events: FrameEvent[] = [];
    let bytes: Uint8Array = Buffer.concat([partialFrame, chunk]);
    for (let header = parseFrameHeader(bytes); header; header = parseFrameHeader(bytes)) {
      const closeCode = findViolation(header, partialMessage);
      const frameLength = header.headerLength + header.payloadLength;
      if (closeCode === null && bytes.length < frameLength) {
        break;
      }
      const event: FrameEvent | null =
        closeCode === null
          ? decodePayload(header, unmaskPayload(bytes, header))
          : { type: 'error', closeCode };
      if (event) {
        events.push(event);
      }
      if (event && 'closeCode' in event) {
        isFinished = true;
        return events;
      }
      bytes = bytes.subarray(frameLength);
    }
    // A copy, because a view would retain the whole chunk.
    partialFrame = new Uint8Array(bytes);
    return events;
  }

  return chunk => (isFinished ? [] : decodeFrames(chunk));
}
