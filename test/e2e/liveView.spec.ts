import {
  expect,
  getButton,
  getGuidanceRows,
  getStage,
  openApp,
  pressButton,
  runAutoCorrect,
  setDevOption,
  test,
} from './support/app';

const PRODUCT_CATEGORY =
  /Lighter concealer|Soft highlighter|Matte contour|Blush|Lip tint|Anti-shine powder|Skin tint/;

const getStatus = (page, text) => page.getByRole('status').filter({ hasText: text });

test('acceptance 2: Freeze then AutoCorrect shows patches, arrows and 1–12 items with a product category', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Freeze');
  await expect(getStatus(page, 'Frozen')).toBeVisible();
  await runAutoCorrect(page);

  for (const colour of ['gold', 'blue', 'rose', 'warmRed', 'violet', 'mint']) {
    await expect(page.getByTestId(`patch-${colour}-normal`)).toBeVisible();
  }
  await expect(page.getByTestId('arrows')).toBeVisible();
  const rowTexts = await getGuidanceRows(page).allInnerTexts();
  expect(rowTexts).toEqual(Array(12).fill(expect.stringMatching(PRODUCT_CATEGORY)));
  expect(rowTexts.join()).not.toMatch(/[®™]/);
  await expect(page.getByTestId('legend')).toContainText('Map colours, not makeup shades');

  const face = await page.getByTestId('wireframe').boundingBox();
  const panel = await page.getByRole('region', { name: 'Your colour plan' }).boundingBox();
  expect(face.y + face.height).toBeLessThan(panel.y);
});

test('acceptance 3: AutoCorrect twice on a frozen frame gives identical lists', async ({
  page,
}) => {
  await openApp(page, { face: 'face6' });
  await runAutoCorrect(page);
  const expectedTexts = await getGuidanceRows(page).allInnerTexts();
  await pressButton(page, 'Close panel');
  // The camera now sees another face, which a frozen frame must ignore.
  await setDevOption(page, 'face', 'face2');
  await runAutoCorrect(page);

  expect(expectedTexts).toHaveLength(12);
  expect(await getGuidanceRows(page).allInnerTexts()).toEqual(expectedTexts);
});

test('a lost face disables Freeze and AutoCorrect, and a frozen frame stays usable', async ({
  page,
}) => {
  await openApp(page, { tracker: 'lowLight' });
  await expect(getStatus(page, 'Low light')).toBeVisible();
  await pressButton(page, 'Freeze');
  await setDevOption(page, 'tracker', 'lost');
  await runAutoCorrect(page);
  await pressButton(page, 'Close panel');
  await pressButton(page, 'Resume');

  await expect(getStatus(page, 'Lost face')).toBeVisible();
  await expect(getButton(page, 'Freeze')).toBeDisabled();
  await expect(getButton(page, 'AutoCorrect')).toBeDisabled();
  await expect(page.getByTestId('patches')).toBeHidden();
});

test('the patches follow the live face after Resume', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page);
  await runAutoCorrect(page);
  await pressButton(page, 'Resume');
  await expect(getStatus(page, 'Tracking')).toBeVisible();

  const patch = page.getByTestId('patch-rose-normal');
  await expect(patch).not.toHaveAttribute('d', await patch.getAttribute('d'));
});

test('a double tap does not press the control that replaces the first', async ({ page }) => {
  await openApp(page);
  await runAutoCorrect(page);
  await pressButton(page, 'Start step by step');
  // "Close panel" takes the position of "All steps".
  await getButton(page, 'All steps').dblclick();
  await expect(getGuidanceRows(page)).toHaveCount(12);
});

test('granting the camera in system settings starts tracking without a restart', async ({
  page,
}) => {
  await openApp(page, { camera: 'denied' });
  await expect(page.getByRole('heading', { name: 'Camera needed' })).toBeVisible();
  page.once('dialog', dialog => dialog.accept());
  await pressButton(page, 'Open settings');

  await expect(getStatus(page, 'Tracking')).toBeVisible();
  await expect(getStage(page).getByTestId('wireframe')).toBeVisible();
});

test('an unsupported device offers the library and the teaching gallery', async ({ page }) => {
  await openApp(page, { tracker: 'unsupported' });
  await expect(page.getByText('Live mesh not supported on this device')).toBeVisible();
  await expect(getButton(page, 'Library')).toBeVisible();
  await pressButton(page, 'Teaching gallery');
  await expect(page.getByRole('tab', { name: 'Learn', selected: true })).toBeVisible();
});
