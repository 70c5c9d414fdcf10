import fc from 'fast-check';
import {
  findNameError,
  findNotesError,
  formatDefaultName,
  formatPlanDate,
  normaliseName,
  normaliseNotes,
} from '../../../src/domain/plan/planFields';

test.each([
  ['surrounding spaces', ' \u00A0Soft daytime\u3000 ', 'Soft daytime'],
  ['LF', 'Soft\ndaytime', 'Soft daytime'],
  ['CRLF and blank lines', 'Soft \r\n\r\n daytime\r\n', 'Soft daytime'],
  ['a line separator', 'Soft\u2028daytime', 'Soft daytime'],
  ['spreadsheet cells', 'Soft\tdaytime\t', 'Soft daytime'],
  ['a byte order mark and NUL', '\uFEFFSoft day\0time', 'Soft daytime'],
  ['half an emoji', 'Soft \uD83D', 'Soft \uFFFD'],
])('normaliseName handles %s', (_description, text, expectedName) => {
  expect(normaliseName(text)).toBe(expectedName);
});

test.each([
  'Two  spaces',
  'Cafe\u0301',
  '👩🏽‍🎨 ❤️',
  'می\u200Cخواهم',
  'שיעור 3\u200F',
  '“It’s” "fine"',
])('normaliseName leaves %s unchanged', name => {
  expect(normaliseName(name)).toBe(name);
  expect(findNameError(name)).toBeNull();
});

test('normaliseNotes converts line ends and keeps indentation', () => {
  expect(normaliseNotes('\uFEFF  one\r\n\ttwo\rthree\vfour\n\n')).toBe(
    '  one\n\ttwo\nthree\nfour\n\n',
  );
});

test('normalised text is stable and survives UTF-8', () => {
  const unit = fc.constantFrom(...'a \t\r\n\0\uFEFF\u0085\u2028💄', '\uD83D', '\uDC84');
  fc.assert(
    fc.property(
      fc.string({ unit }),
      fc.constantFrom(normaliseName, normaliseNotes),
      (text, normaliseText) => {
        const result = normaliseText(text);
        expect(normaliseText(result)).toBe(result);
        expect(Buffer.from(result).toString()).toBe(result);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['', '   ', '\n', '\u200B', '\u200F \u2060'])(
  'findNameError rejects the blank name %j',
  text => {
    expect(findNameError(normaliseName(text))).toBe('Enter a name');
  },
);

test('limits count code points and name the excess', () => {
  expect(findNameError('💄'.repeat(60))).toBeNull();
  expect(findNameError('💄'.repeat(61))).toBe('Too long to save – remove 1 character');
  expect(findNotesError('💄'.repeat(2000))).toBeNull();
  expect(findNotesError('a'.repeat(3012))).toBe('Too long to save – remove 1,012 characters');
});

test('dates are shown in local time', () => {
  const createdAt = new Date(2027, 0, 7, 23, 5).toISOString();
  expect(formatDefaultName(createdAt)).toBe('Plan 7 Jan, 23:05');
  expect(formatPlanDate(createdAt)).toBe('7 Jan 2027');
});
