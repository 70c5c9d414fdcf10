import { colord } from 'colord';
import { PNG } from 'pngjs';
import { pressButton, test } from './app';

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Opens the viewer in a second tab, after `preparePage` has added any init scripts. */
export async function openViewer(context, viewport, preparePage = async () => {}) {
  const viewer = await context.newPage();
  await viewer.setViewportSize(viewport);
  await preparePage(viewer);
  await viewer.goto('/viewer/');
  return viewer;
}

export async function submitPairingForm(viewer, address, code) {
  await viewer.getByLabel('Address').fill(address);
  await viewer.getByLabel('Code').fill(code);
  await pressButton(viewer, 'Connect');
}

/** Writes a 1280×720 frame for the fake webcam, with `png` at its centre, `width` pixels wide. */
export async function writeWebcamFrame(context, path, png, width) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.setContent(
    `<body style="display: grid; place-items: center; height: 720px; margin: 0; background: #777">
      <img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.screenshot({ path, type: 'jpeg', quality: 90 });
  await page.close();
}

/** Saves a screenshot and counts its pixels within `tolerance` of `colour`. */
export async function countPixels(locator, screenshotName, colour, tolerance = 12) {
  const path = test.info().outputPath(`${screenshotName}.png`);
  const { data } = PNG.sync.read(await locator.screenshot({ path }));
  const { r, g, b } = colord(colour).toRgb();
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const distance = Math.hypot(data[offset] - r, data[offset + 1] - g, data[offset + 2] - b);
    count += Number(distance <= tolerance);
  }
  return count;
}
