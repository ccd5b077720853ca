import { buildForest } from '../factories';
import { createProblemResponse } from '../fakeApi';
import { advanceTime, getScreen, pressButton, renderApp } from '../renderApp';

const OFFLINE_BANNER = 'Offline — showing saved information from 12 Jan';

function stallRequest() {
  return new Promise(() => {});
}

function createCaptivePortalResponse(status = 200) {
  return new Response('<h1>Café Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
}

/** Loads the forest list once, then restarts the app with `interceptor` answering each request. */
async function restartWithSavedList(interceptor) {
  const app = await renderApp({ forests: [buildForest()] });
  app.api.setInterceptor(interceptor);
  await app.restart();

  return app;
}

describe('when the server never answers', () => {
  it('shows the saved list at once', async () => {
    await restartWithSavedList(stallRequest);

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('shows the offline banner after 10 s', async () => {
    await restartWithSavedList(stallRequest);

    await advanceTime(10_000);

    expect(getScreen().getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('keeps the banner during the next attempt', async () => {
    await restartWithSavedList(stallRequest);
    await advanceTime(10_000);

    await advanceTime(35_000);

    expect(getScreen().getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});

describe('behind a captive portal', () => {
  it('treats a 200 HTML page as offline', async () => {
    await restartWithSavedList(() => createCaptivePortalResponse());

    expect(getScreen().getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('leaves the saved list unchanged', async () => {
    const app = await restartWithSavedList(() => createCaptivePortalResponse());

    await app.restart();

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('ignores a 200 JSON body that is not the forest list', async () => {
    await restartWithSavedList(() => Response.json({ captive: true }));

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('ignores a 200 JSON body that is not a forest', async () => {
    await restartWithSavedList(() => Response.json({ captive: true }));

    await pressButton(/^Whinlatter/);

    expect(getScreen().getByRole('heading', { name: 'Whinlatter' })).toBeOnTheScreen();
  });

  it('treats a 404 HTML page as offline', async () => {
    await restartWithSavedList(() => createCaptivePortalResponse(404));

    expect(getScreen().getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});

describe('when the network status is null at launch', () => {
  it('sends the request', async () => {
    const { api } = await renderApp({ isConnected: null });

    expect(api.requestedUrls).toEqual(['/forests']);
  });

  it('shows no banner', async () => {
    await renderApp({ forests: [buildForest()], isConnected: null });

    expect(getScreen().queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
  });
});

it('shows the list after a refresh gets 503 and the app restarts offline', async () => {
  const app = await restartWithSavedList(() => createProblemResponse(503));

  await app.setIsConnected(false);
  await app.restart();

  expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
});

it('removes the banner when the server recovers', async () => {
  const app = await restartWithSavedList(() => createProblemResponse(503));

  app.api.setInterceptor(null);
  await advanceTime(31_000);

  expect(getScreen().queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen();
});

it('retries no request of a covered screen', async () => {
  const { api } = await restartWithSavedList(url => url.pathname === '/forests' && createProblemResponse(503));
  await pressButton(/^News/);

  await advanceTime(31_000);

  expect(api.requestedUrls.at(-1)).toBe('/news?feed=a');
});

describe('on a first launch without a connection', () => {
  it('shows "Needs a connection"', async () => {
    await renderApp({ isConnected: false });

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('loads the list when the connection returns', async () => {
    const app = await renderApp({ forests: [buildForest()], isConnected: false });

    await app.setIsConnected(true);

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });
});

it('shows an opened forest after a restart offline', async () => {
  const app = await renderApp({ forests: [buildForest({ summary: 'A mountain forest.' })] });
  await pressButton(/^Whinlatter/);

  await app.setIsConnected(false);
  await app.restart();
  await pressButton(/^Whinlatter/);

  expect(getScreen().getByText('A mountain forest.')).toBeOnTheScreen();
});

it('shows the facilities of a forest that is first opened offline', async () => {
  const app = await renderApp({ forests: [buildForest({ facilities: ['cafe'] })] });
  await app.setIsConnected(false);

  await pressButton(/^Whinlatter/);

  expect(getScreen().getByText('Café')).toBeOnTheScreen();
});
