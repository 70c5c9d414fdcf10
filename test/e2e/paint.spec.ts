import { UNITS_PER_POINT } from '../../src/domain/geometry/pathUnits';
import {
  expect,
  getButton,
  getGuidanceRows,
  openApp,
  pressButton,
  runAutoCorrect,
  test,
} from './support/app';
import { createTouchscreen } from './support/touch';

/** Returns each labelled vertex with the position of its dot. */
function readLabels(page) {
  return page.getByTestId('vertex-ids').evaluate((group, unitsPerPoint) => {
    const vertexIds = group.getAttribute('aria-label').split(' ').map(Number);
    const markers = group.lastElementChild.getAttribute('d').matchAll(/M (\d+) (\d+)h/g);
    return [...markers].map(([, x, y], index) => ({
      vertexId: vertexIds[index],
      x: x / unitsPerPoint,
      y: y / unitsPerPoint,
    }));
  }, UNITS_PER_POINT);
}

const readLabelledIds = async page => (await readLabels(page)).map(label => label.vertexId);

const toggleIds = page => page.getByRole('switch', { name: 'IDs' }).click();

const getSelectionCount = page => page.getByText(/^\d+ vert(ex|ices) selected$/);

const getManualRows = page => getGuidanceRows(page).filter({ hasText: 'Painted by you' });

async function openPaint(page) {
  await pressButton(page, 'Paint');
  // Waits until the sheet, and with it the face, has stopped moving.
  await getButton(page, 'Done').click({ trial: true });
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 4: zooming in shows small white vertex IDs from 0 to 1219', async ({ page }) => {
  await openApp(page);
  await toggleIds(page);
  const digits = page.getByTestId('vertex-ids').locator('path').last();
  const restIds = await readLabelledIds(page);
  const restStrokeWidth = await digits.getAttribute('stroke-width');

  await pressButton(page, 'Zoom in');
  await expect(page.getByTestId('zoom-level')).toHaveText('2×');
  const zoomedIds = await readLabelledIds(page);
  expect(zoomedIds.filter(vertexId => !restIds.includes(vertexId)).length).toBeGreaterThan(100);
  expect(zoomedIds.every(vertexId => vertexId >= 0 && vertexId <= 1219)).toBe(true);
  await expect(digits).toBeVisible();
  await expect(digits).toHaveCSS('stroke', 'rgb(255, 255, 255)');
  await expect(digits).toHaveAttribute('stroke-width', restStrokeWidth);
});

test('acceptance 5: three violet vertices make a manual item that survives AutoCorrect', async ({
  page,
}) => {
  await openApp(page);
  await runAutoCorrect(page);
  await pressButton(page, 'Close panel');
  await openPaint(page);
  // The first tap is off the face.
  for (const x of [4, 110, 195, 280]) {
    await page.touchscreen.tap(x, 220);
  }
  await expect(getSelectionCount(page)).toHaveText('3 vertices selected');
  await pressButton(page, 'Violet: Mattify');
  await pressButton(page, 'Done');
  const expectedText = /Anti-shine powder.*Mattify.*3 vertices/;
  await expect(getManualRows(page)).toHaveText([expectedText]);
  await expect(getManualRows(page)).toBeInViewport();

  await pressButton(page, 'Close panel');
  await runAutoCorrect(page);
  await expect(getManualRows(page)).toHaveText([expectedText]);
});

test('a mouse picks under zoom, brushes, undoes and keeps its selection', async ({ page }) => {
  await openApp(page);
  await toggleIds(page);
  await openPaint(page);
  await pressButton(page, 'Zoom in');
  await expect(page.getByTestId('zoom-level')).toHaveText('2×');
  const target = (await readLabels(page)).find(({ x, y }) => Math.hypot(x - 80, y - 380) < 40);
  await page.mouse.click(target.x + 1, target.y + 1);
  await expect(getSelectionCount(page)).toHaveText('1 vertex selected');

  const sheetBox = await page.getByRole('region', { name: 'Paint' }).boundingBox();
  await dragMouse(page, { x: 195, y: sheetBox.y + 10 }, { x: 195, y: sheetBox.y + 200 });
  await expect(page.getByText('Selection kept')).toBeVisible();
  await toggleIds(page);
  await openPaint(page);
  expect(await readLabelledIds(page)).toEqual([target.vertexId]);

  await dragMouse(page, { x: 60, y: 300 }, { x: 300, y: 320 });
  await expect(getSelectionCount(page)).toHaveText(/^\d{2,} vertices/);
  await pressButton(page, 'Undo');
  await expect(getSelectionCount(page)).toHaveText('1 vertex selected');

  await pressButton(page, 'Rose: Lift');
  await page.getByRole('radio', { name: 'Soften' }).click();
  await pressButton(page, 'Done');
  await expect(getManualRows(page)).toHaveText([/Blush.*Soften.*1 vertex/]);
});

test('one finger paints, while two zoom and pan and leave no paint', async ({ page }) => {
  await openApp(page);
  await openPaint(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers({ x: 170, y: 230 });
  await touchscreen.moveFingers([{ x: 220, y: 230 }], 2);
  await touchscreen.liftAllFingers();
  await expect(getSelectionCount(page)).toHaveText(/^[1-9]\d* vertices/);
  const expectedCount = await getSelectionCount(page).textContent();
  const getSelectionBox = () => page.getByTestId('selection').boundingBox();
  const restBox = await getSelectionBox();

  // The first finger has begun a stroke when the second lands, and moves on after it lifts.
  await touchscreen.pressFingers({ x: 190, y: 340 });
  await touchscreen.moveFingers([{ x: 160, y: 340 }], 2);
  await expect(getSelectionCount(page)).not.toHaveText(expectedCount);
  await touchscreen.pressFingers({ x: 230, y: 340 });
  await touchscreen.moveFingers([
    { x: 50, y: 340 },
    { x: 340, y: 340 },
  ]);
  await touchscreen.liftLastFinger();
  await touchscreen.moveFingers([{ x: 110, y: 380 }], 2);
  await touchscreen.liftAllFingers();
  const zoomedBox = await getSelectionBox();
  expect(zoomedBox.width).toBeGreaterThan(1.5 * restBox.width);

  await touchscreen.pressFingers({ x: 120, y: 340 }, { x: 220, y: 340 });
  await touchscreen.moveFingers([
    { x: 120, y: 440 },
    { x: 220, y: 440 },
  ]);
  await touchscreen.liftAllFingers();
  expect((await getSelectionBox()).y).toBeGreaterThan(zoomedBox.y + 50);

  await touchscreen.pressFingers({ x: 120, y: 440 }, { x: 220, y: 440 });
  await touchscreen.liftAllFingers();
  await expect(getSelectionCount(page)).toHaveText(expectedCount);
});
