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

const getPanel = page => page.getByRole('region', { name: 'Your colour plan' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await runAutoCorrect(page);
});

test('rows and patches select each other, Undo all is reversible, and New plan drops the draft', async ({
  page,
}) => {
  await getGuidanceRows(page).first().click();
  await expect(page.getByTestId('patch-gold-selected')).toBeVisible();
  await expect(page.getByTestId('badge')).toHaveText(['1']);

  const lips = await page.getByTestId('patch-warmRed-dimmed').boundingBox();
  await page.touchscreen.tap(lips.x + lips.width / 2, lips.y + lips.height / 2);
  await expect(page.getByTestId('patch-warmRed-selected')).toBeVisible();
  await expect(page.getByRole('button', { name: /Lips/, expanded: true })).toBeInViewport();

  await pressButton(page, 'Undo all');
  await expect(page.getByTestId(/^(patches|arrows)$/)).toHaveCount(0);
  await expect(getGuidanceRows(page)).toHaveCount(12);
  await pressButton(page, 'Show again');
  await expect(page.getByTestId('badge')).toHaveCount(8);

  await pressButton(page, 'New plan');
  await expect(page.getByTestId('patches')).toBeHidden();
  await pressButton(page, 'Panel');
  await expect(getPanel(page)).toContainText('Nothing here yet');
});

test('step by step coaches each item in order and ends with the mint surfaces', async ({
  page,
}) => {
  await pressButton(page, 'Start step by step');
  await expect(getButton(page, 'Back')).toBeDisabled();
  await expect(getPanel(page)).toContainText(/Chin.*Where.*Tool.*Blend.*Check.*Shade/);
  const mediumText = await getPanel(page).textContent();
  await page.getByRole('radio', { name: 'Very deep' }).click();
  await expect(getPanel(page)).not.toHaveText(mediumText);

  await page.getByRole('switch', { name: 'Why here?' }).click();
  await expect(page.getByTestId('explanation')).toContainText(/Measured ratio\d\.\d+.*0\.618.*\d%/);

  for (let stepNumber = 2; stepNumber <= 8; stepNumber++) {
    await pressButton(page, 'Next');
    await expect(page.getByTestId('badge')).toHaveText([String(stepNumber)]);
  }
  await page.getByRole('switch', { name: 'Why here?' }).click();
  await expect(page.getByTestId('explanation')).toHaveText(/^\D+$/);

  await pressButton(page, 'Next');
  await expect(page.getByTestId('patch-mint-selected')).toBeVisible();
  await expect(page.getByTestId('patch-mint-dimmed')).toBeHidden();
  await pressButton(page, 'Finish');
  await expect(getGuidanceRows(page)).toHaveCount(12);
});

test('dragging expands, collapses and closes the panel', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  const getPanelTop = async () => (await getPanel(page).boundingBox()).y;
  const dragPanel = async distance => {
    const y = (await getPanelTop()) + 12;
    await touchscreen.pressFingers({ x: 195, y });
    await touchscreen.moveFingers([{ x: 195, y: y + distance }]);
    await touchscreen.liftAllFingers();
  };
  const restingTop = await getPanelTop();

  await dragPanel(-140);
  await expect.poll(getPanelTop).toBeCloseTo(844 * 0.3, 0);
  await dragPanel(140);
  await expect.poll(getPanelTop).toBe(restingTop);
  await dragPanel(140);
  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();
});
