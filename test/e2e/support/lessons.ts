import { expect, getStage, openTab } from './app';

export const getChart = page => getStage(page).getByTestId('face-chart').first();

export const getDivider = page => page.getByRole('slider', { name: 'Compare bare and applied' });

export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function openLesson(page, title) {
  await openTab(page, 'Learn');
  await page.getByRole('button', { name: new RegExp(`^${title}\\.`) }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
}

/** Returns the chart's origin in the page and its pixels per millimetre, after pending input. */
export function readChartTransform(page) {
  return getChart(page).evaluate(async chart => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const { a, d, e, f } = chart.getScreenCTM();
    return { scaleX: a, scaleY: d, x: e, y: f };
  });
}
