import {
  isLocalHost,
  parseTypedAddress,
  parseTypedCode,
} from '../../../src/domain/pairing/pairingAddress';

test.each([
  '192.168.1.20:50123',
  '  192.168.1.20 : 50123\n',
  'ws://192.168.1.20:50123/',
  'WS:// 192. 168. 1. 20:50 123',
  'http://192.168.1.20:50123.',
  '192.168.1.20 50123',
  '192,168,1,20:50123',
  '192.168.001.020:050123',
  '１９２。１６８．１．２０：５０１２３',
  '\u200e192.168.1.20:50123\u00a0',
])('parseTypedAddress normalises %j', text => {
  expect(parseTypedAddress(text)).toEqual({
    isValid: true,
    value: { host: '192.168.1.20', port: 50123 },
  });
});

test.each([
  ['localhost:8080', '127.0.0.1'],
  ['10.0.0.100:8080', '10.0.0.100'],
])('parseTypedAddress reads the host of %s', (text, expectedHost) => {
  expect(parseTypedAddress(text).value).toEqual({ host: expectedHost, port: 8080 });
});

test.each([
  [' ', /Enter the address/],
  ['192.168.1.20', /Add the port/],
  ['192.168.1.20:0', /1 to 65535/],
  ['192.168.1.20:65536', /1 to 65535/],
  ['192.168.1.20:1e3', /1 to 65535/],
  ['192.168.1.20:80@example.com', /1 to 65535/],
  ['192.168.1:80', /four numbers/],
  ['192.168.1.256:80', /four numbers/],
  ['0x7f.0.0.1:80', /four numbers/],
  ['localhost.example.com:80', /four numbers/],
  ['[::1]:80', /four numbers/],
  ['203.0.113.5:80', /not on a local network/],
  ['1'.repeat(201), /too long/],
])('parseTypedAddress names what is wrong with input %#', (text, expectedMessage) => {
  expect(parseTypedAddress(text)).toEqual({
    isValid: false,
    message: expect.stringMatching(expectedMessage),
  });
});

test('isLocalHost accepts private and loopback addresses only', () => {
  const localHosts = ['10.1.2.3', '172.16.0.1', '172.31.255.254', '192.168.0.1', '127.0.0.1'];
  const otherHosts = [
    '0.0.0.0',
    '172.32.0.1',
    '169.254.1.1',
    '100.64.0.1',
    '224.0.0.1',
    '012.0.0.1',
  ];
  expect([...localHosts, ...otherHosts].filter(isLocalHost)).toEqual(localHosts);
});

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', '٠١٢٣٤٥'])(
  'parseTypedCode normalises %j',
  text => {
    expect(parseTypedCode(text)).toEqual({ isValid: true, value: '012345' });
  },
);

test.each([
  ['', /Enter the code/],
  ['12345', /6 digits, and this one has 5/],
  ['1234567', /6 digits, and this one has 7/],
  ['O12345', /digits only/],
])('parseTypedCode names what is wrong with %j', (text, expectedMessage) => {
  expect(parseTypedCode(text).message).toMatch(expectedMessage);
});
