import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/app';
import { runJourney } from './support/journey';

const CONTROL_SELECTOR = ['button', 'switch', 'radio', 'checkbox', 'tab', 'slider']
  .map(role => `[role="${role}"]`)
  .join();

/** Returns the names of the controls that are under 44 pt or reach past a side of the window. */
function findMisfitControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(controls =>
    controls
      .filter(control => {
        const { left, right, width, height } = control.getBoundingClientRect();
        return width > 0 && (Math.min(width, height) < 43.9 || left < 0 || right > innerWidth);
      })
      .map(control => control.ariaLabel ?? control.textContent),
  );
}

test('the whole journey on a small phone passes axe, fits, and stays on loopback', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await runJourney(page, stateName =>
    test.step(stateName, async () => {
      await expectNoAxeViolations(page);
      expect(await findMisfitControls(page)).toEqual([]);
    }),
  );
});

test('the whole journey fits a tablet in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await runJourney(page, async stateName =>
    expect(await findMisfitControls(page), stateName).toEqual([]),
  );
});
