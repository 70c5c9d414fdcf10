import {
  expect,
  getButton,
  getGuidanceRows,
  getStage,
  openApp,
  openTab,
  pressButton,
  runAutoCorrect,
  test,
} from './support/app';
import { chooseOption, getDivider, openLesson, readChartTransform } from './support/lessons';
import { createTouchscreen } from './support/touch';

const STAGE_TOP_INSET = 4;

const createFingerPair = ({ x, y }, span) => [
  { x: x - span / 2, y },
  { x: x + span / 2, y },
];

async function openZoomableLesson(page) {
  await openApp(page, { camera: 'denied' });
  await openLesson(page, 'Recede');
  const touchscreen = await createTouchscreen(page);
  const initial = await readChartTransform(page);
  return {
    touchscreen,
    stageBox: await getStage(page).boundingBox(),
    readZoom: async () => (await readChartTransform(page)).scaleY / initial.scaleY,
    /** Asserts that the content that was at `origin` at 1× is now at `target`. */
    async expectContentAt(origin, target, tolerance = 1) {
      const { x, y, scaleY } = await readChartTransform(page);
      const zoom = scaleY / initial.scaleY;
      const errorX = x + (origin.x - initial.x) * zoom - target.x;
      const errorY = y + (origin.y - initial.y) * zoom - target.y;
      expect(Math.hypot(errorX, errorY)).toBeLessThan(tolerance);
    },
    async pinchAt(centre, startSpan, endSpan, stepCount = 20) {
      await touchscreen.pressFingers(...createFingerPair(centre, startSpan));
      await touchscreen.moveFingers(createFingerPair(centre, endSpan), stepCount);
      await touchscreen.liftAllFingers();
    },
    async dragBetween(start, end) {
      await touchscreen.pressFingers(start);
      await touchscreen.moveFingers([end]);
      await touchscreen.liftAllFingers();
    },
  };
}

test('acceptance 12: pinching a teaching image zooms about the fingers and stops at 5×', async ({
  page,
}) => {
  const { stageBox, readZoom, expectContentAt, pinchAt, dragBetween } =
    await openZoomableLesson(page);
  const focalPoint = { x: 160, y: 220 };
  await pinchAt(focalPoint, 30, 200);
  expect(await readZoom()).toBeGreaterThan(2);
  await expectContentAt(focalPoint, focalPoint, 8);

  await pinchAt(focalPoint, 30, 270);
  await pinchAt(focalPoint, 30, 270);
  expect(await readZoom()).toBeCloseTo(5, 4);
  await expect(page.getByTestId('zoom-level')).toHaveText('5×');
  await expect(getButton(page, 'Zoom in')).toBeDisabled();

  await test.step('two quick pinches are not a double tap', async () => {
    await pinchAt(focalPoint, 30, 50, 1);
    await pinchAt(focalPoint, 30, 50, 1);
    expect(await readZoom()).toBeCloseTo(5, 4);
  });

  await test.step('pan stops at the corner of the picture', async () => {
    for (let dragIndex = 0; dragIndex < 4; dragIndex++) {
      await dragBetween({ x: 40, y: 150 }, { x: 300, y: 410 });
    }
    const corner = { x: stageBox.x, y: stageBox.y + STAGE_TOP_INSET };
    await expectContentAt(corner, corner);
  });

  await test.step('pinching in stops at 1×', async () => {
    await pinchAt(focalPoint, 270, 20);
    expect(await readZoom()).toBeCloseTo(1, 4);
    await expectContentAt(focalPoint, focalPoint);
  });
});

test('lifting a finger or pinching again causes no jump', async ({ page }) => {
  const { touchscreen } = await openZoomableLesson(page);
  const centre = { x: 195, y: 280 };
  await touchscreen.pressFingers(...createFingerPair(centre, 40));
  await touchscreen.moveFingers(createFingerPair(centre, 200), 20);
  const pinched = await readChartTransform(page);

  await touchscreen.liftLastFinger();
  expect(await readChartTransform(page)).toEqual(pinched);
  await touchscreen.moveFingers([{ x: 125, y: 280 }], 15);
  const panned = await readChartTransform(page);
  expect(panned.scaleY).toBe(pinched.scaleY);
  expect(panned.x - pinched.x).toBeGreaterThan(15);
  expect(panned.x - pinched.x).toBeLessThan(31);

  await touchscreen.pressFingers({ x: 225, y: 280 });
  expect(await readChartTransform(page)).toEqual(panned);
  await touchscreen.moveFingers(createFingerPair({ x: 175, y: 280 }, 120));
  await touchscreen.liftAllFingers();
  const resumed = await readChartTransform(page);
  expect(resumed.scaleY / panned.scaleY).toBeCloseTo(1.2, 1);

  await touchscreen.pressFingers(...createFingerPair({ x: 120, y: 360 }, 160));
  await touchscreen.moveFingers(createFingerPair({ x: 120, y: 360 }, 164));
  expect(await readChartTransform(page)).toEqual(resumed);
});

test('double tap and the buttons zoom, and the divider works while zoomed', async ({ page }) => {
  const { stageBox, readZoom, expectContentAt, dragBetween } = await openZoomableLesson(page);
  const tapPoint = { x: 240, y: 300 };
  const tapTwice = async () => {
    await page.touchscreen.tap(tapPoint.x, tapPoint.y);
    await page.touchscreen.tap(tapPoint.x, tapPoint.y);
  };
  await tapTwice();
  await expect.poll(readZoom).toBeCloseTo(2.5);
  await expectContentAt(tapPoint, tapPoint);

  const handleBox = await getDivider(page).boundingBox();
  const handle = { x: handleBox.x + 22, y: handleBox.y + 22 };
  await dragBetween(handle, { ...handle, x: handle.x - stageBox.width / 4 });
  await expect(getDivider(page)).toHaveAttribute('aria-valuetext', '25% bare, 75% applied');
  await getDivider(page).press('ArrowRight');
  await expect(getDivider(page)).toHaveAttribute('aria-valuenow', '35');
  await expectContentAt(tapPoint, tapPoint);

  await pressButton(page, 'Zoom in');
  expect(await readZoom()).toBeCloseTo(3);
  await pressButton(page, 'Zoom out');
  expect(await readZoom()).toBeCloseTo(2);
  await tapTwice();
  await expect.poll(readZoom).toBeCloseTo(1);
});

test('the gallery and a whole lesson work without a camera', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await openTab(page, 'Learn');
  await expect(page.getByTestId('lesson-card').getByTestId('face-chart')).toHaveCount(8);

  await openLesson(page, 'Lift');
  for (const name of ['Where', 'How', 'Common mistakes', 'Self-check']) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await chooseOption(page, 'Deep');
  await expect(page.getByText('Berry or deep orange')).toBeVisible();

  await chooseOption(page, 'Map');
  await expect(getStage(page).getByTestId('patch-rose-normal')).toBeVisible();
  await expect(getStage(page).getByTestId('effects')).toHaveCount(0);
});

test('"Try it on my face" previews a principle and leaves the plan unchanged', async ({ page }) => {
  await openApp(page);
  await runAutoCorrect(page);
  const expectedRows = await getGuidanceRows(page).allTextContents();
  await page.getByRole('button', { name: /^Close/ }).click();

  await openLesson(page, 'Warm');
  await pressButton(page, 'Try it on my face');
  await expect(page.getByText('Preview: Warm')).toBeVisible();
  await expect(getStage(page).getByTestId('effect-warm')).toBeVisible();
  await expect(getStage(page).getByTestId('effect-recede')).toHaveCount(0);

  await openLesson(page, 'Keep natural');
  await pressButton(page, 'Try it on my face');
  await expect(getStage(page).getByTestId('patch-mint-normal')).toBeVisible();

  await pressButton(page, 'End preview');
  await pressButton(page, 'Panel');
  await expect(getGuidanceRows(page)).toHaveText(expectedRows);
});
