import { resolve } from 'node:path';
import { findChromium } from '../../scripts/findChromium';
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

/** One JPEG is a valid MJPEG stream. Chromium reads it when a page first asks for a camera. */
const VIDEO_PATH = resolve(`test-results/webcam-${process.pid}.mjpeg`);
/** Puts the face of an 800×900 replay picture towards a corner of the video. */
const VIDEO_CLIP = { x: 200, y: 130, width: 560, height: 720 };
const TOLERANCE_PIXELS = 15;

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});
test.describe.configure({ mode: 'default' });

const getMeshBox = page => page.getByTestId('wireframe').boundingBox();

/** Returns both sides and the chin. No feature marks the top of the mesh. */
const getEdges = ({ x, y, width, height }) => [x, x + width, y + height];

/** Writes the replay tracker's face chart to `VIDEO_PATH` and returns its mesh's box there. */
async function recordFaceChart(page) {
  await page.setViewportSize({ width: 800, height: 900 });
  await openApp(page);
  const box = await getMeshBox(page);
  await page.screenshot({
    path: VIDEO_PATH,
    type: 'jpeg',
    clip: VIDEO_CLIP,
    style: `
      #root { background: grey }
      #root * { visibility: hidden }
      #root .replay-chart * { visibility: visible }`,
  });
  return { ...box, x: box.x - VIDEO_CLIP.x, y: box.y - VIDEO_CLIP.y };
}

test('the webcam tracker finds a face, plans on it and releases the camera', async ({ page }) => {
  const modelRequests = [];
  page.on('request', request => request.url().includes('face_mesh') && modelRequests.push(request));
  const faceBox = await recordFaceChart(page);
  expect(modelRequests).toEqual([]);

  await page.addInitScript(() => {
    const openStream = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.openedStreams = [];
    navigator.mediaDevices.getUserMedia = async constraints => {
      window.openedStreams.push(await openStream(constraints));
      return window.openedStreams.at(-1);
    };
  });
  const countActiveStreams = () =>
    page.evaluate(() => window.openedStreams.filter(stream => stream.active).length);
  await page.goto('/?frame=window&tracker=webcam');
  await expect(page.getByText('Tracking', { exact: true })).toBeVisible({ timeout: 45_000 });

  // The view is mirrored, and a narrower one crops the picture equally on both sides.
  for (const width of [VIDEO_CLIP.width, 390]) {
    await page.setViewportSize({ width, height: VIDEO_CLIP.height });
    const x = (VIDEO_CLIP.width + width) / 2 - faceBox.x - faceBox.width;
    const expectedEdges = getEdges({ ...faceBox, x });
    const measureError = async () => {
      const edges = getEdges(await getMeshBox(page));
      return Math.max(...edges.map((edge, index) => Math.abs(edge - expectedEdges[index])));
    };
    await expect.poll(measureError).toBeLessThan(TOLERANCE_PIXELS);
  }

  await runAutoCorrect(page);
  await expect(getGuidanceRows(page).filter({ hasText: 'Anti-shine powder' })).toHaveCount(2);
  await pressButton(page, 'Close panel');
  const readPicture = () =>
    getStage(page)
      .locator('canvas')
      .evaluate(canvas => canvas.toDataURL('image/jpeg'));
  const frozenPicture = await readPicture();

  await openTab(page, 'Settings');
  await expect.poll(countActiveStreams).toBe(0);
  await openTab(page, 'Live');
  await expect.poll(countActiveStreams).toBe(1);
  expect(await readPicture()).toBe(frozenPicture);

  await pressButton(page, 'Resume');
  await pressButton(page, 'Freeze');
  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('each way in which the webcam fails to open has its message', async ({ page }) => {
  await page.addInitScript(() => {
    const errorName = new URLSearchParams(location.search).get('errorName');
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', errorName));
  });
  await openApp(page, { tracker: 'webcam', errorName: 'NotAllowedError' });
  await expect(page.getByText('Camera needed')).toBeVisible();
  await page.goto('/?tracker=webcam&errorName=NotFoundError');
  await expect(page.getByText('Live mesh not supported on this device')).toBeVisible();
  await page.goto('/?tracker=webcam&errorName=NotReadableError');
  await expect(page.getByText('Camera not available')).toBeVisible();
});
