import {
  createFrameDecoder,
  encodePongFrame,
  encodeTextFrame,
} from '../../../src/domain/pairing/webSocketFrames';
import { encodeClientFrame, OPCODES } from '../../support/webSocketClient';

const { continuation, text, binary, close, ping } = OPCODES;
const FRAGMENT = { isFinal: false };

const decodeFrames = (...frames) =>
  createFrameDecoder()(Buffer.concat(frames.map(frame => Buffer.from(frame))));

test.each([
  [125, '817d'],
  [126, '817e007e'],
  [65_535, '817effff'],
  [65_536, '817f0000000000010000'],
])('encodeTextFrame gives %i bytes the header %s', (length, expectedHeader) => {
  const frame = Buffer.from(encodeTextFrame('a'.repeat(length)), 'base64');
  expect(frame.toString('hex')).toBe(expectedHeader + '61'.repeat(length));
});

test('encodePongFrame echoes bytes that are not text', () => {
  expect([...Buffer.from(encodePongFrame(Uint8Array.of(0, 255)), 'base64')]).toEqual([
    0x8a, 2, 0, 255,
  ]);
});

test('the masked example of RFC 6455 decodes to Hello', () => {
  expect(decodeFrames(Buffer.from('818537fa213d7f9f4d5158', 'hex'))).toEqual([
    { type: 'text', text: 'Hello' },
  ]);
});

test('a message of exactly 1 KiB is accepted', () => {
  expect(decodeFrames(encodeClientFrame(text, 'a'.repeat(1024)))[0].text).toHaveLength(1024);
});

test.each([
  [[], 1000],
  [[0x03, 0xe9, 0x61], 1001],
  [[0x0f, 0xa0], 4000],
])('the close payload %j has code %i and ends decoding', (payload, closeCode) => {
  expect(decodeFrames(encodeClientFrame(close, payload), encodeClientFrame(text))).toEqual([
    { type: 'close', closeCode },
  ]);
});

test.each([
  ['an unmasked frame', 1002, [[0x81, 0x01, 0x61]]],
  ['a reserved bit', 1002, [[0xc1, 0x80]]],
  ['a reserved opcode', 1002, [encodeClientFrame(3)]],
  ['a fragmented ping', 1002, [encodeClientFrame(ping, '', FRAGMENT)]],
  ['a ping of 126 bytes', 1002, [encodeClientFrame(ping, 'a'.repeat(126))]],
  ['a continuation without a start', 1002, [encodeClientFrame(continuation)]],
  ['text inside a message', 1002, [encodeClientFrame(text, '', FRAGMENT), encodeClientFrame(text)]],
  ['a close payload of 1 byte', 1002, [encodeClientFrame(close, [3])]],
  ['the close code 1005', 1002, [encodeClientFrame(close, [0x03, 0xed])]],
  ['a binary message', 1003, [encodeClientFrame(binary, [1])]],
  ['overlong UTF-8', 1007, [encodeClientFrame(text, [0xc0, 0xaf])]],
  ['an encoded surrogate', 1007, [encodeClientFrame(text, [0xed, 0xa0, 0x80])]],
  ['an invalid close reason', 1007, [encodeClientFrame(close, [0x03, 0xe8, 0xff])]],
  ['a header that announces 1025 bytes', 1009, [[0x81, 0xfe, 0x04, 0x01]]],
  ['a header that announces 4 GiB', 1009, [[0x81, 0xff, 0, 0, 0, 1, 0, 0, 0, 0]]],
  [
    'fragments of 1025 bytes',
    1009,
    [encodeClientFrame(text, 'a'.repeat(1024), FRAGMENT), encodeClientFrame(continuation, 'a')],
  ],
])('%s fails with code %i', (_name, closeCode, frames) => {
  expect(decodeFrames(...frames)).toEqual([{ type: 'error', closeCode }]);
});
