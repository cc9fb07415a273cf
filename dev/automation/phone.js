import { waitUntil } from '@kwitek/backend/tests/helpers/waitUntil.js';

import { startNetworkLink } from './networkLink.js';

const ACTION_TIMEOUT_MS = 30_000;
const NAVIGATION_TIMEOUT_MS = 120_000;
const LOCALES_BY_LANGUAGE = { en: 'en-GB', pl: 'pl-PL', ru: 'ru-RU' };
// Chromium itself logs these for a 4xx response or a cut connection, both of which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to/;

/** Runs in the page before the app. NetInfo reads `navigator.onLine`. */
function initializePage(previewConfig) {
  window.kwitekPreviewConfig = previewConfig;
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('airplaneMode') !== 'true',
  });
}

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
  return errors;
}

/** Creates one phone: a browser context with its own storage, device state and network. */
export async function createPhone({ browser, previewUrl, apiUrl, pushGatewayUrl }, options = {}) {
  const { width = 390, height = 844, scale = 1, language = 'en', timeZone, ...deviceSettings } = options;
  const links = await Promise.all([apiUrl, pushGatewayUrl].map(startNetworkLink));
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: LOCALES_BY_LANGUAGE[language] ?? language,
    timezoneId: timeZone,
    hasTouch: true,
    // Skips the animations of sheets and dialogs, during which a click can miss.
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  await context.addInitScript(initializePage, {
    apiUrl: links[0].url,
    pushGatewayUrl: links[1].url,
    deviceSettings,
  });
  // Intercepts Metro's sockets, so that saving a file does not reload the page during a test.
  await context.routeWebSocket(
    (url) => url.host === new URL(previewUrl).host,
    () => {},
  );
  const page = await context.newPage();

  function getDeviceState() {
    return page.evaluate(() => window.kwitekDevice.getState());
  }

  /** Waits for an item of the device state's `listName` that contains `text`, and returns it. */
  function waitForNotification(listName, text) {
    return waitUntil(async () => {
      const deviceState = await getDeviceState();
      return deviceState[listName].find(({ title, body }) => title?.includes(text) || body?.includes(text));
    });
  }

  return {
    page,
    errors: collectErrors(page),
    startApp: () => page.goto(previewUrl),
    restartApp: () => page.reload(),

    /** Signs in through the form, in any language. Resolves once the server can push to this phone. */
    async signIn({ email, password }) {
      const passwordInput = page.locator('input[type=password]').filter({ visible: true });
      await page.locator('input[type=email]').filter({ visible: true }).fill(email);
      await passwordInput.fill(password);
      await Promise.all([page.waitForResponse('**/me/push-token'), passwordInput.press('Enter')]);
    },

    async setAirplaneMode(isOn) {
      links.forEach((link) => link.setConnected(!isOn));
      await page.evaluate((value) => {
        sessionStorage.setItem('airplaneMode', value);
        navigator.connection.dispatchEvent(new Event('change'));
      }, isOn);
    },

    /** With `false`, the phone still reports a connection, as on Wi-Fi without internet access. */
    setServerReachable(isReachable) {
      links.forEach((link) => link.setConnected(isReachable));
    },

    /** Awaits `triggerRequest()`, whose request to `path` the server handles. The app gets no response. */
    async loseResponse(path, triggerRequest) {
      const dropResponse = (route) => route.fetch().then(() => route.abort());
      await page.route(`**${path}`, dropResponse, { times: 1 });
      await Promise.all([
        page.waitForEvent('requestfailed', (request) => request.url().endsWith(path)),
        triggerRequest(),
      ]);
    },

    /** Clicks `locator`, which opens a photo or document picker, and picks `files`. */
    async pickFiles(locator, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
      await fileChooser.setFiles(files);
    },

    getDeviceState,
    setPermission: (name, status) =>
      page.evaluate((parameters) => window.kwitekDevice.setPermission(...parameters), [name, status]),
    waitForPush: (text) => waitForNotification('pushes', text),
    waitForBanner: (text) => waitForNotification('presentedNotifications', text),
    openNotification: (notification) =>
      page.evaluate((value) => window.kwitekDevice.openNotification(value), notification),

    async closePhone() {
      await context.close();
      links.forEach((link) => link.stopLink());
    },
  };
}
