import {
  expect,
  getStage,
  openApp,
  pressButton,
  runAutoCorrect,
  setDevOption,
  test,
} from './support/app';

const OVERLAY_NAMES = [
  'Golden-ratio mask',
  'Blue Guide',
  'Dodeca',
  'Facial thirds curve',
  'Jaw curve',
  'φ relation lines',
];

const getRadio = (page, name) => page.getByRole('radio', { name });

test('one overlay is drawn at a time, each with its own opacity', async ({ page }) => {
  await openApp(page);
  const overlay = getStage(page).getByTestId('overlay');
  const topStroke = overlay.locator('path').last();
  await pressButton(page, 'Overlay');
  await expect(getRadio(page, 'None')).toBeChecked();

  const paths = new Set();
  for (const name of OVERLAY_NAMES) {
    await expect(getRadio(page, name).getByTestId('overlay')).toBeVisible();
    await getRadio(page, name).click();
    await expect(page.getByRole('slider', { name: `${name} opacity` })).toBeVisible();
    await expect(overlay).toHaveCount(1);
    paths.add(await topStroke.getAttribute('d'));
  }
  expect(paths.size).toBe(OVERLAY_NAMES.length);

  // The view is mirrored by default.
  const label = overlay.getByText('Eye span · φ²');
  expect(await label.evaluate(element => element.getScreenCTM().a)).toBeGreaterThan(0);
  const faceBox = await getStage(page).getByTestId('wireframe').boundingBox();
  const sheetBox = await page.getByRole('region', { name: 'Overlays' }).boundingBox();
  expect(faceBox.y + faceBox.height).toBeLessThan(sheetBox.y);

  await page.getByRole('slider').click({ position: { x: 1, y: 22 } });
  await expect(topStroke).toHaveAttribute('stroke-opacity', '0.1');
  await getRadio(page, 'Dodeca').click();
  await expect(topStroke).toHaveAttribute('stroke-opacity', '0.8');
  await getRadio(page, 'φ relation lines').click();
  await expect(topStroke).toHaveAttribute('stroke-opacity', '0.1');
  await getRadio(page, 'None').click();
  await expect(overlay).toHaveCount(0);
});

test('after Undo all, the axis and an overlay appear without the plan', async ({ page }) => {
  await openApp(page);
  await runAutoCorrect(page);
  await pressButton(page, 'Undo all');
  await pressButton(page, 'Close panel');
  await pressButton(page, 'Overlay');
  await getRadio(page, 'Jaw curve').click();
  await pressButton(page, 'Close');
  await page.getByRole('switch', { name: 'Axis' }).click();
  await expect(getStage(page).getByTestId('overlay')).toBeVisible();
  await expect(getStage(page).getByTestId('axis')).toBeVisible();
  await expect(getStage(page).getByTestId('arrows')).toHaveCount(0);
});

test('Concordance follows the face and keeps the chosen ratios', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Concordance');
  const segments = getStage(page).getByTestId('segment');
  await expect(segments).toHaveCount(2);
  await expect(segments.last()).toHaveAttribute('stroke-dasharray');
  const solidLine = segments.first().locator('path').last();
  const initialPath = await solidLine.getAttribute('d');
  const row = getRadio(page, 'Eye span to eye gap');
  await row.click();
  await expect(solidLine).not.toHaveAttribute('d', initialPath);

  const initialText = await row.textContent();
  await setDevOption(page, 'face', 'face2');
  await expect(row).not.toHaveText(initialText);

  await pressButton(page, 'Choose ratios');
  await page.getByRole('checkbox', { name: 'Eye span to eye gap' }).click();
  await page.getByRole('checkbox', { name: 'Face length to lower face' }).click();
  await pressButton(page, 'Done');
  await page.reload();
  await pressButton(page, 'Concordance');
  await expect(getRadio(page, 'Face length to lower face')).toContainText('%');
  await expect(row).toHaveCount(0);
});
