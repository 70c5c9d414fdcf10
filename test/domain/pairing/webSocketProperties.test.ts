import fc from 'fast-check';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { acceptWebSocket } from '../../../src/domain/pairing/webSocketConnection';
import { createFrameDecoder } from '../../../src/domain/pairing/webSocketFrames';
import { installFakeClock } from '../../support/pairingFakes';
import {
  createHandshakeRequest,
  decodeServerFrame,
  encodeClientFrame,
  OPCODES,
} from '../../support/webSocketClient';

const PARAMETERS = { seed: 6455, numRuns: 300 };
const HANDSHAKE = createHandshakeRequest();

installFakeClock();

const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });
const messagesArbitrary = fc.array(
  fc.record({
    text: fc.string({ unit: 'binary', maxLength: 256, size: 'max' }),
    fragmentSizes: chunkSizesArbitrary,
    lengthBytes: fc.constantFrom(undefined, 2, 8),
  }),
  { minLength: 1, maxLength: 4 },
);

/** Splits `bytes` into at least one chunk, cycling through `sizes`. */
function splitBytes(bytes, sizes) {
  const chunks = [];
  let offset = 0;
  do {
    const size = sizes[chunks.length % sizes.length];
    chunks.push(bytes.subarray(offset, offset + size));
    offset += size;
  } while (offset < bytes.length);
  return chunks;
}

/** Fragments the message at any byte, also inside a character, with a ping before each fragment. */
function encodeMessage({ text, fragmentSizes, lengthBytes }) {
  return splitBytes(Buffer.from(text), fragmentSizes).flatMap((fragment, index, { length }) => [
    encodeClientFrame(OPCODES.ping, 'p'),
    encodeClientFrame(index === 0 ? OPCODES.text : OPCODES.continuation, fragment, {
      isFinal: index === length - 1,
      lengthBytes,
    }),
  ]);
}

/** Returns everything that a connection does in response to `chunks`. */
function runConnection(chunks) {
  const outcome = { texts: [], writes: [], closeCodes: [] };
  const recordWrite = dataBase64 => outcome.writes.push(dataBase64) > 0;
  const { socketHandlers } = acceptWebSocket(
    { write: recordWrite, end: recordWrite },
    {
      onActivity() {},
      onText: text => outcome.texts.push(text),
      onClose: closeCode => outcome.closeCodes.push(closeCode),
    },
  );
  chunks.forEach(socketHandlers.onData);
  return outcome;
}

test('any fragmentation, length form and chunking delivers the messages and answers each ping', () => {
  fc.assert(
    fc.property(messagesArbitrary, chunkSizesArbitrary, (messages, chunkSizes) => {
      const frames = messages.flatMap(encodeMessage);
      const outcome = runConnection(splitBytes(Buffer.concat([HANDSHAKE, ...frames]), chunkSizes));
      const opcodes = outcome.writes
        .slice(1)
        .map(data => decodeServerFrame(Buffer.from(data, 'base64')).opcode);
      expect(outcome.texts).toEqual(messages.map(({ text }) => text));
      expect(opcodes).toEqual(Array(frames.length / 2).fill(OPCODES.pong));
    }),
    PARAMETERS,
  );
});

test('corrupted input never throws, closes at most once and is independent of chunking', () => {
  const corruptionsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)));
  fc.assert(
    fc.property(
      messagesArbitrary,
      corruptionsArbitrary,
      fc.uint8Array(),
      chunkSizesArbitrary,
      (messages, corruptions, garbage, chunkSizes) => {
        const bytes = Buffer.concat([HANDSHAKE, ...messages.flatMap(encodeMessage), garbage]);
        corruptions.forEach(([index, byte]) => bytes.writeUInt8(byte, index % bytes.length));
        const outcome = runConnection(splitBytes(bytes, chunkSizes));
        expect(outcome).toEqual(runConnection([bytes]));
        expect(outcome.closeCodes.length).toBeLessThanOrEqual(1);
      },
    ),
    PARAMETERS,
  );
});

test('8 KiB of garbage closes the connection, before or after the handshake', () => {
  const garbageArbitrary = fc.uint8Array({ minLength: 8192, maxLength: 8192 });
  fc.assert(
    fc.property(
      fc.boolean(),
      garbageArbitrary,
      chunkSizesArbitrary,
      (isOpen, garbage, chunkSizes) => {
        const chunks = splitBytes(garbage, chunkSizes);
        const { closeCodes } = runConnection(isOpen ? [HANDSHAKE, ...chunks] : chunks);
        expect([[1002], [1003], [1007], [1009]]).toContainEqual(closeCodes);
      },
    ),
    { ...PARAMETERS, numRuns: 50 },
  );
});

test('a message that never ends retains under 2 MB after 16 MB of input', () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const measureMemory = () => {
    // The second collection finishes sweeping the array buffers that the first one freed.
    collectGarbage();
    collectGarbage();
    const { heapUsed, arrayBuffers } = process.memoryUsage();
    return heapUsed + arrayBuffers;
  };
  const frames = Buffer.concat([
    encodeClientFrame(OPCODES.continuation, '', { isFinal: false }),
    encodeClientFrame(OPCODES.pong, 'p'.repeat(116)),
  ]);
  const chunk = Buffer.alloc(64 * 1024, frames);
  const decodeFrames = createFrameDecoder();
  decodeFrames(encodeClientFrame(OPCODES.text, 'a', { isFinal: false }));

  const initialByteCount = measureMemory();
  for (let chunkIndex = 0; chunkIndex < 256; chunkIndex++) {
    decodeFrames(Buffer.from(chunk));
  }
  expect(measureMemory() - initialByteCount).toBeLessThan(2_000_000);
  expect(decodeFrames(encodeClientFrame(OPCODES.continuation, 'b'))).toEqual([
    { type: 'text', text: 'ab' },
  ]);
});
