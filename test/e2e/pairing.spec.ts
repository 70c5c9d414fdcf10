import { once } from 'node:events';
import { WebSocket as NodeWebSocket } from 'ws';
import {
  expect,
  getButton,
  openApp,
  pressButton,
  runAutoCorrect,
  setDevOption,
  test,
} from './support/app';

const WIFI_MESSAGE = 'Connect both devices to the same Wi-Fi';

const expectState = (page, label) => expect(page.getByTestId('pairing-state')).toHaveText(label);

async function startPairing(page) {
  await pressButton(page, 'Start pairing');
  await expect(page.getByTestId('pairing-address')).toHaveText(/^127\.0\.0\.1:\d+$/);
  return {
    url: `ws://${await page.getByTestId('pairing-address').textContent()}`,
    code: await page.getByTestId('pairing-code').textContent(),
  };
}

/** Connects Chromium's own WebSocket client. Returns a reader of what it has received. */
async function connectBrowserClient(page, offer) {
  const handle = await page.evaluateHandle(({ url, code }) => {
    const received = {};
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(code);
    socket.onclose = event => (received.closeCode = event.code);
    socket.onmessage = ({ data }) =>
      received.reply ? (received.frame = JSON.parse(data)) : (received.reply = data);
    return received;
  }, offer);
  return () => handle.jsonValue();
}

/** Returns `open`, or the message of the error that prevented it. */
async function tryConnection(url, options) {
  const client = new NodeWebSocket(url, options);
  const outcome = await once(client, 'open').then(
    () => 'open',
    error => error.message,
  );
  client.terminate();
  return outcome;
}

test('Chromium pairs, follows the face into a plan and is told when the user stops', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Pair headset');
  await expectState(page, 'Idle');
  await expect(page.getByText('face shape will travel unencrypted on this Wi-Fi')).toBeInViewport();
  await expect(getButton(page, 'Stop')).toBeInViewport();

  const offer = await startPairing(page);
  await expectState(page, 'Advertising');
  await expect(page.getByTestId('pairing-qr')).toBeInViewport({ ratio: 1 });
  const getReceived = await connectBrowserClient(page, offer);
  await expectState(page, 'Connected');
  await expect
    .poll(await connectBrowserClient(page, offer))
    .toEqual({ reply: 'refused', closeCode: 1008 });

  await pressButton(page, 'Back to the face');
  await expect(getButton(page, 'Streaming to headset')).toBeVisible();
  await runAutoCorrect(page);
  await expect.poll(async () => (await getReceived()).frame.guidance?.length).toBe(12);

  await pressButton(page, 'Streaming to headset');
  await expectState(page, 'Streaming');
  await pressButton(page, 'Stop');
  await expectState(page, 'Ended');
  await expect.poll(getReceived).toMatchObject({ reply: 'ok', closeCode: 1000 });
  expect(await tryConnection(offer.url)).toContain('ECONNREFUSED');
});

test('acceptance 10: the countdown runs out and the screen returns to Idle', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await pressButton(page, 'Pair headset');
  const offer = await startPairing(page);
  await page.clock.fastForward(61_000);
  await expect(page.getByRole('timer')).toHaveText(/^Expires in 0:\d\d$/);
  await page.clock.fastForward(59_000);
  await expectState(page, 'Idle');
  await expect(page.getByText('The pairing code expired')).toBeVisible();
  await expect.poll(() => tryConnection(offer.url)).toContain('ECONNREFUSED');
});

test('pairing needs Wi-Fi, and the listener closes with the Wi-Fi or the page', async ({
  page,
}) => {
  await openApp(page, { network: 'cellular' });
  await pressButton(page, 'Pair headset');
  await expect(page.getByText(WIFI_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Start pairing')).toBeDisabled();

  await setDevOption(page, 'network', 'wifi');
  const firstOffer = await startPairing(page);
  await setDevOption(page, 'network', 'offline');
  await expectState(page, 'Ended');
  await expect(page.getByText(WIFI_MESSAGE)).toBeVisible();
  await expect.poll(() => tryConnection(firstOffer.url)).toContain('ECONNREFUSED');

  await setDevOption(page, 'network', 'wifi');
  const secondOffer = await startPairing(page);
  await page.close();
  await expect.poll(() => tryConnection(secondOffer.url)).toContain('ECONNREFUSED');
});

test('the relay accepts only its own origin', async ({ baseURL }) => {
  const relayUrl = `${baseURL.replace('http', 'ws')}/tcp-relay`;
  expect(await tryConnection(relayUrl, { origin: baseURL })).toBe('open');
  for (const options of [
    {},
    { origin: 'http://127.0.0.1:1' },
    { origin: 'http://other.test', headers: { host: 'other.test' } },
  ]) {
    expect(await tryConnection(relayUrl, options)).toContain('403');
  }
});
