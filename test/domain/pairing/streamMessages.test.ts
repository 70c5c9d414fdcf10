import { encodeVertices } from '../../../src/domain/mesh/meshSnapshot';
import {
  encodeHeartbeat,
  encodeStreamFrame,
  parseStreamMessage,
} from '../../../src/domain/pairing/streamMessages';
import { createManualItem, createMeshFrame } from '../../support/meshFixtures';

const { transform, vertices } = createMeshFrame();
const ITEM = { ...createManualItem('a'), reason: 'φ² – "lift" 💄 \\' };
const FRAME = { t: 1, transform, vertices, guidance: [ITEM], overlayId: null, ids: false };
const WIRE_FRAME = JSON.parse(encodeStreamFrame(FRAME));

test('a frame is ASCII on the wire and decodes unchanged', () => {
  const text = encodeStreamFrame(FRAME);
  expect(text).toMatch(/^[ -~]+$/);
  expect(parseStreamMessage(text)).toEqual({ frame: FRAME });
});

test('vertices are little-endian Float32 in base64', () => {
  const bytes = Buffer.from(WIRE_FRAME.vertices, 'base64');
  expect(vertices.map((_, index) => bytes.readFloatLE(index * 4))).toEqual(vertices);
});

test('the largest plan fits the message limit', () => {
  const vertexIds = Array.from({ length: 1220 }, (_, vertexId) => vertexId);
  const guidance = Array.from({ length: 12 }, (_, index) => ({
    ...ITEM,
    id: `${index}`,
    vertexIds,
  }));
  expect(parseStreamMessage(encodeStreamFrame({ ...FRAME, guidance })).frame.guidance).toEqual(
    guidance,
  );
});

test('a heartbeat parses as a message without a frame', () => {
  expect(parseStreamMessage(encodeHeartbeat(5))).toEqual({ frame: null });
});

test.each([
  ['missing vertices', { vertices: undefined }],
  ['short vertices', { vertices: 'AAAA' }],
  ['padded vertices', { vertices: `${WIRE_FRAME.vertices.slice(0, -4)}AA==` }],
  ['a NaN coordinate', { vertices: encodeVertices(vertices.slice().fill(NaN, 7, 8)) }],
  ['a short transform', { transform: [1] }],
  ['an unknown colour', { guidance: [{ ...ITEM, colour: 'green' }] }],
  ['vertex ID 1220', { guidance: [{ ...ITEM, vertexIds: [1220] }] }],
  ['13 items', { guidance: Array(13).fill(ITEM) }],
  ['an incomplete viewState', { viewState: {} }],
  ['200 KB of text', { overlayId: 'x'.repeat(200_000) }],
])('parseStreamMessage rejects a frame with %s', (_name, overrides) => {
  expect(parseStreamMessage(JSON.stringify({ ...WIRE_FRAME, ...overrides }))).toBeNull();
});

test.each(['', '{', 'null', '[]', '{}', '{"t":"1"}', new ArrayBuffer(4)])(
  'parseStreamMessage rejects %p',
  data => {
    expect(parseStreamMessage(data)).toBeNull();
  },
);
