import { createActiveSession } from '../../../src/domain/pairing/pairSession';
import {
  DEFAULT_ANCHOR,
  formatQrPayload,
  parseQrPayload,
} from '../../../src/domain/pairing/qrPayload';

const OFFER = {
  id: 'aB3_x-9Z',
  host: '192.168.1.20',
  port: 50123,
  code: '004217',
  anchor: DEFAULT_ANCHOR,
};
const PAYLOAD = 'chiaro:1|aB3_x-9Z|192.168.1.20|50123|004217|1,0,0,0,0,1,0,0,0,0,1,0,0,0.2,0,1';

test('formatQrPayload and parseQrPayload agree on the documented text', () => {
  expect(formatQrPayload(OFFER)).toBe(PAYLOAD);
  expect(parseQrPayload(`${PAYLOAD}\n`)).toEqual({ isValid: true, value: OFFER });
});

test.each([
  { host: '10.0.0.1', port: 1024 },
  { host: '192.168.100.200', port: 65535 },
])(
  'the offer for $host needs a version 5 QR at level M, whose size the screen assumes',
  address => {
    const { length } = formatQrPayload(createActiveSession(address));
    expect(length).toBeGreaterThanOrEqual(63);
    expect(length).toBeLessThanOrEqual(84);
  },
);

test('formatQrPayload throws above 120 bytes', () => {
  expect(() => formatQrPayload({ ...OFFER, id: 'x'.repeat(52) })).toThrow('received 121');
});

test.each([
  ['chiaro:1', 'https://example.com', /not from Chiaro/],
  ['chiaro:1', 'chiaro:12', /another version/],
  ['192.168.1.20', '203.0.113.5', /not on a local network/],
  ['50123', '70000', /1 to 65535/],
  ['004217', '4217', /damaged/],
  ['aB3_x-9Z', 'x'.repeat(52), /damaged/],
  ['0.2,0,1', '0.2,0', /damaged/],
  ['0.2,0,1', '0.2,0,1|extra', /damaged/],
  ['0.2', 'NaN', /damaged/],
  ['0.2', '500', /damaged/],
  ['|1,0,0,0', '|0,0,0,0', /damaged/],
  ['|1,0,0,0', '|1,0,0,1', /damaged/],
])(
  'parseQrPayload rejects a payload with %s replaced by %s',
  (field, replacement, expectedMessage) => {
    expect(parseQrPayload(PAYLOAD.replace(field, replacement)).message).toMatch(expectedMessage);
  },
);
