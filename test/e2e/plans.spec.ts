import { readFile } from 'node:fs/promises';
import { createSavedPlan, createSavedPlans } from '../support/planFixtures';
import {
  expect,
  getButton,
  getGuidanceRows,
  getStage,
  openApp,
  openTab,
  pressButton,
  runAutoCorrect,
  setDevOption,
  test,
} from './support/app';
import { createDatabaseFile, openAppWithDatabase, readBrowserStorage } from './support/storage';

const EMPTY_MESSAGE = 'No plans yet – freeze a face and tap AutoCorrect';
const SAVE_FAILURE_MESSAGE = 'Could not save – free some space';

const getCards = page => page.getByTestId('plan-card');
const getNotesField = page => page.getByRole('textbox', { name: 'Notes' });

async function openLibrary(page, plans, editSql?) {
  await openAppWithDatabase(page, await createDatabaseFile(plans, editSql), { camera: 'denied' });
  await openTab(page, 'Plans');
}

async function reloadLibrary(page) {
  await page.reload();
  await openTab(page, 'Plans');
}

async function answerDeletePrompt(page, planName, answer) {
  await pressButton(page, `Actions for ${planName}`);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this plan?')).toBeVisible();
  await pressButton(page, answer);
}

function enterBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function exportText(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export TXT'),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance 1: with the camera denied, "Camera needed" shows and the library is empty', async ({
  page,
}) => {
  await openApp(page, { camera: 'denied' });
  await expect(page.getByText('Camera needed')).toBeVisible();
  await pressButton(page, 'Library');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await pressButton(page, 'Go to Live View');
  await expect(page.getByRole('tab', { name: 'Live', selected: true })).toBeVisible();
});

test('acceptance 7: a plan saved after a full disk, then renamed, exports one line per item', async ({
  page,
}) => {
  await openApp(page, { storage: 'full' });
  await runAutoCorrect(page);
  const itemCount = await getGuidanceRows(page).count();
  await pressButton(page, 'Save');
  await expect(page.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  await setDevOption(page, 'storage', 'available');
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await reloadLibrary(page);
  await expect(page.getByText('1 saved on this device')).toBeVisible();
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Rename');
  const nameField = page.getByRole('textbox', { name: 'Plan name' });
  await expect(nameField).toBeFocused();
  await nameField.fill('💄'.repeat(61));
  await expect(page.getByText('61 / 60')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await nameField.fill(' Урок 3/4\n#2 💄 ');
  await nameField.press('Enter');
  await pressButton(page, 'Actions for Урок 3/4 #2 💄');

  const { fileName, text } = await exportText(page);
  expect(fileName).toBe('Chiaro-Урок-3-4-2.txt');
  expect(text.split('\n')).toEqual([
    'Name: Урок 3/4 #2 💄',
    expect.stringMatching(/^Date: \d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    '',
    ...Array(itemCount).fill(expect.stringMatching(/^([a-zA-Z]+ \| ){4}\d+(,\d+)*$/)),
    '',
    'Notes:',
    '',
  ]);
});

test('acceptance 8: a deleted plan is gone, also after a restart', async ({ page }) => {
  await openLibrary(page, createSavedPlans(3));
  await answerDeletePrompt(page, 'Plan 1', 'Cancel');
  await answerDeletePrompt(page, 'Plan 2', 'Delete');
  await expect(getCards(page)).toHaveText([/^Plan 3/, /^Plan 1/]);

  await getCards(page).first().click();
  await pressButton(page, 'Plan actions');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText('1 saved on this device')).toBeVisible();
  await reloadLibrary(page);
  await expect(getCards(page)).toHaveText([/^Plan 1/]);

  // An IndexedDB request that never completes makes the reload precede the checkpoint.
  await page.evaluate(() => (indexedDB.open = () => ({})));
  await answerDeletePrompt(page, 'Plan 1', 'Delete');
  await reloadLibrary(page);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  expect(await readBrowserStorage(page)).not.toContain('verticesBase64');
});

test('acceptance 9: "Undo all" clears every overlay and leaves the saved plan unchanged', async ({
  page,
}) => {
  await openLibrary(page, [createSavedPlan({ overlayId: 'goldenMask' })]);
  await getCards(page).click();
  const layers = getStage(page).getByTestId(/^(patches|arrows|overlay)$/);
  await expect(layers).toHaveCount(3);
  const expectedExport = await exportText(page);

  await pressButton(page, 'Undo all');
  await expect(layers).toHaveCount(0);
  await expect(getStage(page).getByTestId('face-chart')).toBeVisible();
  expect(await exportText(page)).toEqual(expectedExport);

  await reloadLibrary(page);
  await getCards(page).click();
  await expect(layers).toHaveCount(3);
  await expect(getGuidanceRows(page)).toHaveCount(12);
});

test('notes survive an immediate reload, a failed save, leaving and backgrounding', async ({
  page,
}) => {
  await openLibrary(page, createSavedPlans(1));
  await getCards(page).click();
  await pressButton(page, 'Notes');
  await expect(getNotesField(page)).toBeFocused();
  await page.locator('[aria-label="Plan actions"]').focus();
  await expect(getNotesField(page)).toBeFocused();
  await page.keyboard.type('Blend\nup');
  await reloadLibrary(page);
  await getCards(page).click();
  await pressButton(page, 'Notes');
  await expect(getNotesField(page)).toHaveValue('Blend\nup');

  await setDevOption(page, 'storage', 'full');
  await page.keyboard.type('ward 💄');
  await expect(page.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  await page.keyboard.press('Escape');
  expect((await exportText(page)).text).toMatch(/\nNotes:\nBlend\nupward 💄\n$/);
  await pressButton(page, 'Back');
  await getCards(page).getByText('Notes not saved').click();
  await pressButton(page, 'Notes, not saved');
  await expect(getNotesField(page)).toHaveValue('Blend\nupward 💄');

  await setDevOption(page, 'storage', 'available');
  await pressButton(page, 'Try again');
  await expect(page.getByText(SAVE_FAILURE_MESSAGE)).toBeHidden();

  await setDevOption(page, 'storage', 'full');
  await getNotesField(page).fill('Less blush');
  await expect(page.getByText(SAVE_FAILURE_MESSAGE)).toBeVisible();
  await setDevOption(page, 'storage', 'available');
  await enterBackground(page);
  await reloadLibrary(page);
  await getCards(page).click();
  await pressButton(page, 'Notes');
  await expect(getNotesField(page)).toHaveValue('Less blush');
});

test('a long library mounts few cards, reaches its oldest plan and deletes unreadable ones', async ({
  page,
}) => {
  await openLibrary(
    page,
    createSavedPlans(60),
    `UPDATE plans SET name = '' WHERE id = 'plan-60';
     UPDATE plans SET meshSnapshot = '{' WHERE id = 'plan-59'`,
  );
  await page.getByText('Unreadable plan').click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText('59 saved on this device')).toBeVisible();
  await page.getByText('Plan 59').click();
  await expect(page.getByText('This plan cannot be read')).toBeVisible();
  await pressButton(page, 'Delete plan');
  await pressButton(page, 'Delete');
  await expect(page.getByText('58 saved on this device')).toBeVisible();

  expect(await getCards(page).count()).toBeLessThan(30);
  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('Plan 1', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a newer or damaged database is reported, and Live View still works', async ({ page }) => {
  const file = await createDatabaseFile([], 'PRAGMA user_version = 99');
  for (const [bytes, expectedTitle] of [
    [file, 'Update Chiaro to open your plans'],
    [Buffer.from(file).fill(0xff, 0, 100), 'Could not open your plans'],
  ]) {
    await openAppWithDatabase(page, bytes);
    await pressButton(page, 'Continue');
    await openTab(page, 'Plans');
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
  }
  await openTab(page, 'Live');
  await runAutoCorrect(page);
});

test('a second browser tab does not undo what the first one stored', async ({ page, context }) => {
  await openLibrary(page, createSavedPlans(3));
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await openTab(secondPage, 'Plans');
  await answerDeletePrompt(page, 'Plan 1', 'Delete');
  await expect(getCards(page)).toHaveCount(2);
  await answerDeletePrompt(secondPage, 'Plan 3', 'Delete');
  await expect(secondPage.getByText('Plan deleted')).toBeVisible();
  await reloadLibrary(page);
  await expect(getCards(page)).toHaveText([/^Plan 2/]);
});
