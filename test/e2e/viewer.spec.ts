import { mat4 } from 'gl-matrix';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { findChromium } from '../../scripts/findChromium';
import { colours, legendColours } from '../../src/config/theme';
import { encodeStreamFrame } from '../../src/domain/pairing/streamMessages';
import { createManualItem, createMeshFrame } from '../support/meshFixtures';
import {
  expect,
  getButton,
  getGuidanceRows,
  openApp,
  pressButton,
  runAutoCorrect,
  setDevOption,
  test,
} from './support/app';
import { expectNoAxeViolations } from './support/accessibility';
import { installHeadset, selectPanelTarget } from './support/headset';
import {
  countPixels,
  getHeading,
  openViewer,
  submitPairingForm,
  writeWebcamFrame,
} from './support/viewer';

/** Chromium reads this file each time the camera opens. */
const WEBCAM_PATH = resolve(`test-results/viewer-webcam-${process.pid}.mjpeg`);
/** The anchor of a QR that is about 0.3 m straight ahead. */
const EXPECTED_ANCHOR_POSE = mat4.fromTranslation([], [0, 0.2, -0.3]);
/** Antialiasing moves the pixels of small text this far from its colour. */
const SMALL_TEXT_TOLERANCE = 70;

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${WEBCAM_PATH}`,
    ],
  },
});

const getSelectedRow = viewer => viewer.getByRole('button', { pressed: true });

async function startPairing(page) {
  await openApp(page);
  await pressButton(page, 'Pair headset');
  await pressButton(page, 'Start pairing');
}

async function createForeignQr() {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode('Table 12', { format: 'QRCode', scale: 8 });
  return Buffer.from(await image.arrayBuffer());
}

test('the viewer scans the QR, shows the plan in AR and reports a lost link', async ({
  page,
  context,
}) => {
  test.slow(true, 'The immersive view renders every frame with software WebGL');
  await startPairing(page);
  await writeWebcamFrame(context, WEBCAM_PATH, await createForeignQr(), 170);
  const viewer = await openViewer(context, { width: 800, height: 600 }, newPage =>
    installHeadset(newPage, ['immersive-ar', 'immersive-vr']),
  );
  const cameraStreams = await viewer.locator('video').evaluateHandle(video => {
    const streams = [];
    video.addEventListener('loadstart', () => streams.push(video.srcObject));
    return streams;
  });
  const getCameraStates = () =>
    cameraStreams.evaluate(streams => streams.map(({ active }) => active));

  await pressButton(viewer, 'Scan QR code');
  await expect(viewer.getByText('This QR code is not from Chiaro')).toBeVisible();
  await pressButton(viewer, 'Stop scanning');
  await expect.poll(getCameraStates).toEqual([false]);

  await writeWebcamFrame(
    context,
    WEBCAM_PATH,
    await page.getByTestId('pairing-qr').screenshot(),
    170,
  );
  await pressButton(viewer, 'Scan QR code');
  await expect(getHeading(viewer, 'Waiting for a face')).toBeVisible();
  expect(await getCameraStates()).toEqual([false, false]);

  await pressButton(page, 'Back to the face');
  await runAutoCorrect(page);
  await getGuidanceRows(page).filter({ hasText: 'Lip tint' }).click();
  await expect(viewer.getByRole('listitem')).toHaveCount(12);
  await expect(getSelectedRow(viewer)).toContainText('Lips');
  await expect(getSelectedRow(viewer)).toBeInViewport();

  await pressButton(viewer, 'Enter AR');
  await viewer.waitForFunction(() => window.xrDevice.activeSession?.renderState.baseLayer);
  await selectPanelTarget(viewer, 'controller', 1, EXPECTED_ANCHOR_POSE);
  await expect(getSelectedRow(viewer)).toContainText('Temples');
  expect(await countPixels(viewer, 'ar-anchored', legendColours.blue)).toBeGreaterThan(100);
  await selectPanelTarget(viewer, 'controller', 'recentre', EXPECTED_ANCHOR_POSE);
  await selectPanelTarget(viewer, 'controller', 0);
  await expect(getSelectedRow(viewer)).toContainText('Chin');

  await setDevOption(page, 'network', 'offline');
  await expect(getHeading(viewer, 'Connection lost')).toBeVisible();
  // Only the panel of a final status has a gradient button.
  expect(await countPixels(viewer, 'ar-connection-lost', colours.accentEnd)).toBeGreaterThan(0);
  await selectPanelTarget(viewer, 'controller', 'action');
  await viewer.waitForFunction(() => !window.xrDevice.activeSession);
  await expect(getButton(viewer, 'Scan QR code')).toBeVisible();
});

test('the viewer takes a typed code, shows IDs and disconnects from VR', async ({
  page,
  context,
}) => {
  await startPairing(page);
  const address = await page.getByTestId('pairing-address').innerText();
  const code = await page.getByTestId('pairing-code').innerText();
  const viewer = await openViewer(context, { width: 320, height: 568 }, newPage =>
    installHeadset(newPage, ['immersive-vr']),
  );

  await submitPairingForm(viewer, '127.0.0.1', '12');
  await expect(viewer.getByLabel('Address')).toHaveAccessibleDescription(/Add the port/);
  await expect(viewer.getByLabel('Code')).toHaveAccessibleDescription(/has 6 digits/);
  await expectNoAxeViolations(viewer);

  await submitPairingForm(viewer, address, code.startsWith('0') ? '111111' : '000000');
  await expect(getHeading(viewer, 'Pairing refused')).toBeVisible();
  await pressButton(viewer, 'Try again');
  await expect(viewer.getByLabel('Address')).toHaveValue(address);
  await submitPairingForm(viewer, ` ws://${address}/ `, [...code].join(' '));
  await pressButton(page, 'Back to the face');
  await expect(getHeading(viewer, 'No plan yet')).toBeVisible();

  const scene = viewer.getByRole('img', { name: 'Face in 3D' });
  const countTextPixels = () => countPixels(scene, 'orbit-ids', colours.line, SMALL_TEXT_TOLERANCE);
  const countWithoutIds = await countTextPixels();
  await page.getByRole('switch', { name: 'IDs' }).click();
  await expect.poll(countTextPixels).toBeGreaterThan(countWithoutIds + 200);
  await runAutoCorrect(page);
  await expect.poll(() => countPixels(scene, 'orbit-plan', legendColours.gold)).toBeGreaterThan(20);
  await expectNoAxeViolations(viewer);

  await pressButton(viewer, 'Enter VR');
  await viewer.waitForFunction(() => window.xrDevice.activeSession?.renderState.baseLayer);
  await selectPanelTarget(viewer, 'hand', 'action');
  await expect(getHeading(viewer, 'Session ended')).toBeVisible();
  await expect(page.getByText('Streaming to headset')).toBeHidden();
});

test('without WebGL or a camera the viewer lists streamed text as text', async ({ page }) => {
  const reason = '<img src="x" alt="markup"> & <b>bold</b>';
  const { vertices, transform } = createMeshFrame();
  const guidance = [{ ...createManualItem('painted'), reason }];
  await page.routeWebSocket('ws://127.0.0.1:50123', socket => socket.close({ code: 1011 }));
  await page.routeWebSocket('ws://127.0.0.1:50124', socket =>
    socket.onMessage(() => {
      socket.send('ok');
      socket.send(
        encodeStreamFrame({ t: 0, vertices, transform, guidance, overlayId: null, ids: false }),
      );
    }),
  );
  await page.addInitScript(() => {
    delete window.WebGL2RenderingContext;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.goto('/viewer/');
  await expect(page.getByText('3D view not available')).toBeVisible();
  await pressButton(page, 'Scan QR code');
  await expect(page.getByText('Camera access is blocked')).toBeVisible();

  await submitPairingForm(page, '127.0.0.1:50123', '123456');
  await expect(getHeading(page, 'Could not reach the phone')).toBeFocused();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Try again');
  await submitPairingForm(page, '127.0.0.1:50124', '123456');
  await expect(page.getByRole('listitem')).toContainText(reason);
});
