import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { colours, typography } from '../../src/config/theme';
import type { Point } from '../../src/domain/geometry/shapes';
import type { Rectangle } from './panelLayout';
import { wrapText } from './wrapText';

type Context = CanvasRenderingContext2D;

interface TextStyle extends Point {
  variant: keyof typeof typography;
  colour?: string;
  align?: CanvasTextAlign;
}

function applyTextStyle(context: Context, style: TextStyle): void {
  const { fontSize, fontFamily } = typography[style.variant];
  context.font = `${fontSize}px ${fontFamily}`;
  context.fillStyle = style.colour ?? colours.text;
  context.textAlign = style.align ?? 'left';
}

/** Draws one line whose middle is at `style.y`, and returns its width. */
export function drawText(context: Context, text: string, style: TextStyle): number {
  applyTextStyle(context, style);
  context.fillText(text, style.x, style.y + 1);
  return context.measureText(text).width;
}

export function drawParagraph(
  context: Context,
  text: string,
  style: TextStyle & { maxWidth: number; maxLineCount: number },
): void {
  applyTextStyle(context, style);
  const { lineHeight } = typography[style.variant];
  const fitsLine = (line: string): boolean => context.measureText(line).width <= style.maxWidth;
  wrapText(text, fitsLine, style.maxLineCount).forEach((line, lineIndex) =>
    drawText(context, line, { ...style, y: style.y + lineIndex * lineHeight }),
  );
}

/** Leaves the shape as the current path, so that the caller can also stroke it. */
export function fillRoundedRectangle(
  context: Context,
  { x, y, width, height }: Rectangle,
  radius: number,
  fill: string | CanvasGradient,
): void {
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fillStyle = fill;
  context.fill();
}

export function fillCircle(context: Context, centre: Point, radius: number, fill: string): void {
  context.beginPath();
  context.arc(centre.x, centre.y, radius, 0, 2 * Math.PI);
  context.fillStyle = fill;
  context.fill();
}

export function drawIcon(
  context: Context,
  { icon: [width, height, , , path] }: IconDefinition,
  centre: Point,
  size: number,
  colour: string,
): void {
  const scale = size / Math.max(width, height);
  context.save();
  context.translate(centre.x - (width * scale) / 2, centre.y - (height * scale) / 2);
  context.scale(scale, scale);
  context.fillStyle = colour;
  context.fill(new Path2D(String(path)));
  context.restore();
}
