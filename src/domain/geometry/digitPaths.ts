import { UNITS_PER_POINT } from './pathUnits';

/**
 * The centre lines of the digits 0–9, in hundredths of an em from the middle of the left edge.
 * Only absolute M, L and C commands are allowed.
 */
const DIGITS = [
  { width: 64, path: 'M32 -31C60 -31 60 31 32 31C4 31 4 -31 32 -31' },
  { width: 44, path: 'M10 -19L29 -31L29 31' },
  { width: 64, path: 'M13 -17C17 -41 63 -32 46 -4L13 31L53 31' },
  { width: 64, path: 'M14 -22C37 -49 72 -6 29 -1C76 -1 47 53 12 21' },
  { width: 66, path: 'M44 31L44 -31L10 17L56 17' },
  { width: 64, path: 'M49 -31L18 -31L14 -1C66 -23 64 55 13 23' },
  { width: 64, path: 'M49 -25C29 -40 11 -22 12 8C12 39 53 38 53 12C53 -13 16 -13 12 8' },
  { width: 58, path: 'M9 -31L49 -31L20 31' },
  {
    width: 64,
    path: 'M32 -2C8 -2 8 -31 32 -31C56 -31 56 -2 32 -2C4 -2 4 31 32 31C60 31 60 -2 32 -2',
  },
  { width: 64, path: 'M15 25C35 40 53 22 52 -8C52 -39 11 -38 11 -12C11 13 48 13 52 -8' },
];

/** Both in em. */
export const DIGIT_STROKE_WIDTH = 0.13;
export const DIGIT_HEIGHT = 0.62 + DIGIT_STROKE_WIDTH;

const splitDigits = (value: number): number[] => [...String(value)].map(Number);

/** Returns the width of a non-negative integer, in em. */
export function measureNumberWidth(value: number): number {
  return splitDigits(value).reduce((width, digit) => width + DIGITS[digit].width / 100, 0);
}

/** Returns relative commands in path units that end at the origin of the next digit. */
function scaleDigit({ width, path }: (typeof DIGITS)[number], fontSize: number): string {
  const scale = (fontSize * UNITS_PER_POINT) / 100;
  let position = [0, 0];
  return `${path}M${width} 0`.replace(/([MLC])([^MLC]+)/g, (_, command: string, list: string) => {
    const coordinates = list.split(' ').map(value => Math.round(Number(value) * scale));
    const deltas = coordinates.map((value, index) => value - position[index % 2]);
    position = coordinates.slice(-2);
    return command.toLowerCase() + deltas.join(' ');
  });
}

/** By font size and then by value. */
const NUMBER_PATHS: Record<number, string[]> = {};

/** Returns the relative commands, in path units, that draw a non-negative integer. */
export function getNumberPath(value: number, fontSize: number): string {
  const paths = (NUMBER_PATHS[fontSize] ??= DIGITS.map(digit => scaleDigit(digit, fontSize)));
  return (paths[value] ??= splitDigits(value)
    .map(digit => paths[digit])
    .join(''));
}
