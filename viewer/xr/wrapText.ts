/** Bounds the work on streamed text, whose characters may have no width. */
const MAX_LINE_LENGTH = 120;

/** Breaks `text` into lines that satisfy `fitsLine`. Text past `maxLineCount` becomes an ellipsis. */
export function wrapText(
  text: string,
  fitsLine: (line: string) => boolean,
  maxLineCount: number,
): string[] {
  const lines: string[] = [];
  let remainder = text.replace(/\s+/g, ' ').trim();
  while (remainder !== '' && lines.length < maxLineCount) {
    let length = 1;
    while (
      length < Math.min(remainder.length, MAX_LINE_LENGTH) &&
      fitsLine(remainder.slice(0, length + 1))
    ) {
      length++;
    }
    const spaceIndex = remainder.lastIndexOf(' ', length);
    const endIndex = length < remainder.length && spaceIndex > 0 ? spaceIndex : length;
    lines.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex).trimStart();
  }
  return remainder === '' ? lines : [...lines.slice(0, -1), `${lines.at(-1)!.slice(0, -1)}…`];
}
