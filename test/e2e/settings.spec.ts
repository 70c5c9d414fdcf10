import {
  expect,
  getButton,
  getStage,
  openApp,
  openTab,
  pressButton,
  runAutoCorrect,
  test,
} from './support/app';
import { readBrowserStorage } from './support/storage';

const getSlider = (page, name) => page.getByRole('slider', { name });

async function dragToEnd(slider) {
  const { x, y, width, height } = await slider.boundingBox();
  const { mouse } = slider.page();
  await slider.hover();
  await mouse.down();
  await mouse.move(x + width + 8, y + height / 2, { steps: 4 });
  await mouse.up();
}

test('each setting applies at once and survives a restart', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Freeze');
  await expect(page.getByText('Frozen')).toBeVisible();
  const wireframe = getStage(page).getByTestId('wireframe');
  const mirroredPath = await wireframe.getAttribute('d');

  await openTab(page, 'Settings');
  await expect(getSlider(page, 'Vertex ID size')).toHaveAttribute('aria-valuenow', '6');
  await dragToEnd(getSlider(page, 'Vertex ID size'));
  await dragToEnd(getSlider(page, 'Default overlay opacity'));
  await page.getByRole('switch', { name: 'Mirror view', checked: true }).click();
  await page.getByRole('radio', { name: 'Tan' }).click();

  await openTab(page, 'Live');
  await expect(wireframe).not.toHaveAttribute('d', mirroredPath);
  await pressButton(page, 'Overlay');
  await page.getByRole('radio', { name: 'Dodeca' }).click();
  await expect(getSlider(page, 'Dodeca opacity')).toHaveAttribute('aria-valuenow', '100');

  await page.reload();
  await openTab(page, 'Settings');
  await expect(getSlider(page, 'Vertex ID size')).toHaveAttribute('aria-valuenow', '12');
  await expect(getSlider(page, 'Default overlay opacity')).toHaveAttribute('aria-valuenow', '100');
  await expect(page.getByRole('switch', { name: 'Mirror view' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Tan' })).toBeChecked();
});

test('with the camera denied, Settings opens the notice and the privacy page', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Reopen the first-run notice');
  await expect(page.getByText('Not a medical device')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Privacy and credits');
  await expect(page.getByText('Chiaro collects nothing')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Delete all data')).toBeVisible();
});

test('"Delete all data" erases plans, settings and the draft, ends pairing and shows the notice', async ({
  page,
}) => {
  await openApp(page);
  await runAutoCorrect(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Close panel');
  await pressButton(page, 'Pair headset');
  await pressButton(page, 'Start pairing');
  await expect(page.getByTestId('pairing-state')).toHaveText('Advertising');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Very deep' }).click();
  expect(await readBrowserStorage(page)).toMatch(/verticesBase64.*veryDeep/s);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Continue')).toBeVisible();
  expect(await readBrowserStorage(page)).not.toMatch(/verticesBase64|veryDeep|onboarded/);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Tracking')).toBeVisible();
  await expect(getStage(page).getByTestId('patches')).toHaveCount(0);
  await pressButton(page, 'Pair headset');
  await expect(page.getByTestId('pairing-state')).toHaveText('Idle');

  await page.reload();
  await openTab(page, 'Plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
});
