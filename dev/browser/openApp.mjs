export const DEVICES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } }
};

const ACTION_TIMEOUT_MS = 60_000;

function createDriver(page) {
  const context = page.context();
  const screen = page.getByTestId('visible-screen');

  return {
    page,
    screen,
    pressButton: name => screen.getByRole('button', { name }).first().click(),
    selectTab: name => screen.getByRole('tab', { name, exact: true }).click(),
    waitForText: text => screen.getByText(text).first().waitFor(),
    scrollToText: text =>
      screen
        .getByText(text)
        .first()
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
    async setPosition({ lat, lng, accuracyMetres = 10 }) {
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyMetres });
    },
    /** Fails all API requests and reports no connection. Bundled assets still load, as on a phone. */
    async goOffline() {
      const previewOrigin = new URL(page.url()).origin;
      await page.route(
        url => url.protocol === 'http:' && url.origin !== previewOrigin,
        route => route.abort()
      );
      await page.evaluate(() => window.spinney.platform.network.setIsConnected(false));
    },
    close: () => context.close()
  };
}

/**
 * Opens the preview as a fresh install and returns a driver, whose `screen` is the locator of the visible screen and
 * whose `errors` are the uncaught exceptions and React errors. `prepare(page)` runs before the page loads.
 */
export async function openApp(browser, previewUrl, options = {}) {
  const { device = DEVICES.large, colorScheme = 'light', query = {}, position, prepare } = options;
  const context = await browser.newContext({
    viewport: device.viewport,
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    reducedMotion: 'reduce'
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  const driver = createDriver(page);
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  if (position) {
    await driver.setPosition(position);
  }
  await prepare?.(page);
  await page.goto(`${previewUrl}/?${new URLSearchParams(query)}`);
  await driver.screen.waitFor();

  return { ...driver, errors };
}
