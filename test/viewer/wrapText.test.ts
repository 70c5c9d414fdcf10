import { wrapText } from '../../viewer/xr/wrapText';

const fitsLine = line => line.length <= 10;

test.each([
  ['', []],
  ['blend it  up\nand out', ['blend it', 'up and out']],
  ['abcdefghijklm', ['abcdefghij', 'klm']],
  ['one two three four five six', ['one two', 'three fou…']],
])('wrapText breaks %j into at most two lines', (text, expectedLines) => {
  expect(wrapText(text, fitsLine, 2)).toEqual(expectedLines);
});

test('wrapText measures a bounded number of lines when every line fits', () => {
  const acceptLine = jest.fn(() => true);
  wrapText('\u200b'.repeat(100_000), acceptLine, 3);
  expect(acceptLine.mock.calls.length).toBeLessThan(400);
});
