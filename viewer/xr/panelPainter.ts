import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { colours, legendColours, legendTextColours, radii } from '../../src/config/theme';
import { MAX_GUIDANCE_COUNT, type Guidance } from '../../src/domain/guidance/guidanceSchema';
import {
  getEffectName,
  getProductName,
  getRegionName,
  NOTICES,
} from '../../src/domain/guidance/phrases';
import { formatStepCounts } from '../../src/domain/plan/planSteps';
import { PLAN_TITLE, type StatusMessage } from '../statusMessages';
import { CONTENT_WIDTH, getTargetBounds, PANEL_MARGIN, PANEL_SIZE } from './panelLayout';
import {
  drawIcon,
  drawParagraph,
  drawText,
  fillCircle,
  fillRoundedRectangle,
} from './panelPrimitives';

type Context = CanvasRenderingContext2D;

const TEXT_X = PANEL_MARGIN + 6;
const { textSecondary } = colours;

function drawRow(context: Context, item: Guidance, rowIndex: number, isSelected: boolean): void {
  const { x, y: top, width, height } = getTargetBounds(rowIndex);
  const y = top + height / 2;
  const card = { x, y: top + 2, width, height: height - 4 };
  fillRoundedRectangle(context, card, radii.round, isSelected ? colours.control : colours.card);
  if (isSelected) {
    context.strokeStyle = colours.selected;
    context.lineWidth = 1.5;
    context.stroke();
  }
  const badgeCentre = { x: x + 18, y };
  fillCircle(context, badgeCentre, 13, legendColours[item.colour]);
  if (item.colour === 'mint') {
    drawIcon(context, faLeaf, badgeCentre, 13, colours.textInverse);
  } else {
    drawText(context, String(rowIndex + 1), {
      ...badgeCentre,
      variant: 'label',
      colour: colours.textInverse,
      align: 'center',
    });
  }
  drawText(context, getRegionName(item.region), { x: x + 42, y, variant: 'subheading' });
  drawText(context, getEffectName(item.effect), {
    x: x + width - 16,
    y,
    variant: 'subheading',
    colour: legendTextColours[item.colour],
    align: 'right',
  });
}

/** Explains the selected item, or the colours when there is none. */
function drawDetail(context: Context, item: Guidance | undefined): void {
  const y = getTargetBounds(MAX_GUIDANCE_COUNT).y + 19;
  const title = item
    ? `${getRegionName(item.region)} · ${getProductName(item.productCategory)}`
    : NOTICES.mapColours;
  drawText(context, title, { x: TEXT_X, y, variant: 'subheading' });
  drawParagraph(
    context,
    item?.reason ?? 'Select a row, here or on the phone, to read what to use and why.',
    {
      x: TEXT_X,
      y: y + 23,
      variant: 'lead',
      colour: textSecondary,
      maxWidth: CONTENT_WIDTH - 12,
      maxLineCount: 3,
    },
  );
}

function drawButton(
  context: Context,
  target: 'recentre' | 'action',
  label: string,
  isPrimary = false,
): void {
  const bounds = getTargetBounds(target);
  const gradient = context.createLinearGradient(bounds.x, 0, bounds.x + bounds.width, 0);
  gradient.addColorStop(0, colours.accent);
  gradient.addColorStop(1, colours.accentEnd);
  fillRoundedRectangle(context, bounds, radii.round, isPrimary ? gradient : colours.control);
  drawText(context, label, {
    x: bounds.x + bounds.width / 2,
    y: bounds.y + bounds.height / 2,
    variant: 'button',
    colour: isPrimary ? colours.textInverse : colours.text,
    align: 'center',
  });
}

function drawBackground(context: Context): void {
  const bounds = { x: 1, y: 1, width: PANEL_SIZE.width - 2, height: PANEL_SIZE.height - 2 };
  fillRoundedRectangle(context, bounds, radii.sheet, colours.sheet);
  context.strokeStyle = colours.control;
  context.stroke();
  drawButton(context, 'recentre', 'Recentre');
}

export function drawPlanPanel(
  context: Context,
  guidance: Guidance[],
  selectedIds: readonly string[],
): void {
  const isSelected = (item: Guidance): boolean => selectedIds.includes(item.id);
  drawBackground(context);
  drawText(context, PLAN_TITLE, { x: TEXT_X, y: 32, variant: 'heading' });
  drawText(context, formatStepCounts(guidance), {
    x: TEXT_X,
    y: 57,
    variant: 'lead',
    colour: textSecondary,
  });
  guidance.forEach((item, rowIndex) => drawRow(context, item, rowIndex, isSelected(item)));
  drawDetail(context, guidance.find(isSelected));
  drawButton(context, 'action', 'Disconnect');
}

export function drawMessagePanel(context: Context, status: StatusMessage): void {
  const centre = { x: PANEL_SIZE.width / 2, y: 250 };
  drawBackground(context);
  fillCircle(context, centre, 40, colours.control);
  drawIcon(context, status.icon, centre, 34, colours.accent);
  drawText(context, status.title, { x: centre.x, y: 332, variant: 'title', align: 'center' });
  drawParagraph(context, status.message, {
    x: centre.x,
    y: 370,
    variant: 'lead',
    colour: textSecondary,
    align: 'center',
    maxWidth: CONTENT_WIDTH - 48,
    maxLineCount: 5,
  });
  drawButton(context, 'action', status.actionLabel, status.isFinal);
}
