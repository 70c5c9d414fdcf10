import { test as base, expect } from '@playwright/test';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
/** react-native-modal subscribes to BackHandler, which react-native-web logs as unsupported. */
const IGNORED_CONSOLE_ERROR = /BackHandler is not supported on web/;

/** Fails each test on a page error, a console error or a request beyond loopback. */
export const test = base.extend({
  context: async ({ context }, runTest) => {
    const problems = [];
    const checkUrl = url => {
      const { protocol, hostname } = new URL(url);
      if (/^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTS.includes(hostname)) {
        problems.push(`Request beyond loopback: ${url}`);
      }
    };
    context.on('weberror', webError => problems.push(webError.error().stack));
    context.on('console', message => {
      // Messages without arguments come from the browser, such as a refused connection.
      if (
        message.type() === 'error' &&
        message.args().length > 0 &&
        !IGNORED_CONSOLE_ERROR.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    context.on('request', request => checkUrl(request.url()));
    context.on('page', page => page.on('websocket', socket => checkUrl(socket.url())));
    await runTest(context);
    expect(problems).toEqual([]);
  },
});

export { expect };

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Returns the face stage of the focused screen. */
export const getStage = page => page.getByTestId('face-stage').filter({ visible: true });

export const getGuidanceRows = page => page.getByTestId('guidance-row').filter({ visible: true });

/** Opens a fresh install with the given query parameters and passes the first-run notice. */
export async function openApp(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({ frame: 'window', ...options })}`);
  await pressButton(page, 'Continue');
}

/** Runs AutoCorrect and waits until the panel lists the whole plan. */
export async function runAutoCorrect(page) {
  await pressButton(page, 'AutoCorrect');
  await expect(page.getByTestId('legend').filter({ visible: true })).toBeAttached();
}

/** Changes a stand-in's query parameter without a reload, as the toolbar does. */
export function setDevOption(page, name, value) {
  return page.evaluate(
    option => {
      const url = new URL(location.href);
      url.searchParams.set(option.name, option.value);
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    { name, value },
  );
}
