import { buildContent, buildMediaFile } from '../downloads/content';
import { listDownloadDirectories, openFavourites, renderWithDownload } from '../downloads/steps';
import { buildForestAt } from '../factories';
import { advanceTime, getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const CONTENT = buildContent({ maps: [buildMediaFile('map', 1_200_000)] });

async function renderSettings(render, options = CONTENT) {
  const app = await render(options);
  await pressButton('Settings');

  return app;
}

it('shows distances in miles after a restart', async () => {
  const forests = [buildForestAt('North Wood', { lat: 52.1, lng: -1 })];
  const app = await renderSettings(renderApp, { forests, position: { lat: 52, lng: -1 } });

  await pressElement(getScreen().getByText('Miles'));
  await app.restart();

  expect(getScreen().getByText(/6\.9 mi/)).toBeOnTheScreen();
});

describe('downloads', () => {
  async function clearDownloads() {
    const app = await renderSettings(renderWithDownload);
    await pressButton('Clear all downloads');
    await app.pressAlertButton('Clear all');

    return app;
  }

  it('shows the storage used', async () => {
    await renderSettings(renderWithDownload);

    expect(getScreen().getByText('1.2 MB · 1 forest')).toBeOnTheScreen();
  });

  it('frees the storage on "Clear all downloads"', async () => {
    const app = await clearDownloads();

    expect(getScreen().getByText('0.0 MB · Nothing downloaded')).toBeOnTheScreen();
    expect(await listDownloadDirectories(app)).toEqual([]);
  });

  it('keeps the favourites on "Clear all downloads"', async () => {
    const app = await clearDownloads();

    await app.restart();
    await openFavourites();

    expect(getScreen().getByText('Not downloaded · 1.2 MB')).toBeOnTheScreen();
  });
});

describe('location permission', () => {
  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Not allowed']
  ])('shows %s as "%s"', async (permission, expectedText) => {
    await renderSettings(renderApp, { permission });

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
  });

  it("leads to the phone's settings", async () => {
    const { platform } = await renderSettings(renderApp);

    await pressElement(getScreen().getByRole('link', { name: /Location permission/ }));

    expect(platform.links.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('content last updated', () => {
  it('moves to the time of a successful check', async () => {
    await renderSettings(renderApp);
    await advanceTime(300_000);

    await pressButton('Check for new content');

    expect(getScreen().getByText('12 Jan at 12:05')).toBeOnTheScreen();
  });

  it('stays the same after a failed check', async () => {
    const app = await renderSettings(renderApp);
    await advanceTime(300_000);
    await app.setIsConnected(false);

    await pressButton('Check for new content');

    expect(getScreen().getByText('12 Jan at 12:00')).toBeOnTheScreen();
  });
});

it("opens a source's terms from the data credits", async () => {
  const { platform } = await renderSettings(renderApp);
  await pressButton(/^Data credits/);

  await pressElement(getScreen().getByRole('link', { name: /^OpenStreetMap/ }));

  expect(platform.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
