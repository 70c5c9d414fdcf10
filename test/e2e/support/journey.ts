import { expect, getStage, openTab, pressButton, runAutoCorrect, setDevOption } from './app';

const pressControl = (page, role, name) => page.getByRole(role, { name }).click();

async function reviewLiveFace(page, inspectState) {
  await runAutoCorrect(page);
  await inspectState('panel');
  await pressButton(page, 'Start step by step');
  await pressButton(page, 'Next');
  await inspectState('step');
  await pressControl(page, 'switch', 'Why here?');
  await inspectState('explanation');
  await pressButton(page, 'All steps');
  await pressButton(page, 'Close panel');
  await pressControl(page, 'radio', 'Effect');
  await inspectState('effect');

  await pressButton(page, 'Paint');
  await expect(page.getByRole('slider')).toBeVisible();
  const face = await getStage(page).getByTestId('wireframe').boundingBox();
  await page.mouse.move(face.x + face.width * 0.25, face.y + face.height * 0.7);
  await page.mouse.down();
  await page.mouse.move(face.x + face.width * 0.3, face.y + face.height * 0.85, { steps: 4 });
  await page.mouse.up();
  await inspectState('paint');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved to Plans')).toBeVisible();
  await pressButton(page, 'Undo all');
  await pressButton(page, 'Close panel');

  await pressButton(page, 'Overlay');
  await pressControl(page, 'radio', 'Golden-ratio mask');
  await inspectState('overlays');
  await pressControl(page, 'radio', 'None');
  await pressButton(page, 'Close');
  await pressButton(page, 'Concordance');
  await inspectState('concordance');
  await pressButton(page, 'Close');
}

async function reviewSavedPlan(page, inspectState) {
  await openTab(page, 'Plans');
  await expect(page.getByTestId('plan-card')).toBeVisible();
  await inspectState('library');
  await page.getByTestId('plan-card').click();
  await expect(getStage(page).getByTestId('patch-cyan-normal')).toBeVisible();
  await inspectState('plan detail');
  await pressButton(page, 'Notes');
  await inspectState('notes');
  await pressButton(page, 'Close');
  await pressButton(page, 'Plan actions');
  await inspectState('plan actions');
  await pressButton(page, 'Rename');
  await inspectState('rename');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Pair headset');
  await inspectState('pairing idle');
  await pressButton(page, 'Start pairing');
  await expect(page.getByTestId('pairing-qr')).toBeVisible();
  await inspectState('pairing code');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

/** Goes through every screen as a new user would, and calls `inspectState(name)` on each. */
export async function runJourney(page, inspectState) {
  await page.goto('/?frame=window');
  await expect(page.getByRole('heading', { name: 'Chiaro' })).toBeVisible();
  await inspectState('notice');
  await pressButton(page, 'Continue');
  await expect(page.getByTestId('wireframe')).toBeVisible();
  await inspectState('live');
  await reviewLiveFace(page, inspectState);
  await reviewSavedPlan(page, inspectState);

  await openTab(page, 'Settings');
  await inspectState('settings');
  await pressButton(page, /^Privacy/);
  await inspectState('privacy');
  await pressButton(page, 'Back');

  await openTab(page, 'Learn');
  await inspectState('gallery');
  await pressButton(page, /Recede/);
  await inspectState('lesson');
  await pressButton(page, 'Try it on my face');
  await expect(page.getByText('Preview: Recede')).toBeVisible();
  await inspectState('preview');
  await setDevOption(page, 'camera', 'denied');
  await expect(page.getByText('Camera needed')).toBeVisible();
  await inspectState('camera needed');
}
