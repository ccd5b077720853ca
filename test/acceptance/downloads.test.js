import { createFakeFileSystem } from '../../dev/platform/fileSystem';
import { buildContent, buildMediaFile } from '../downloads/content';
import { ENDINGS, interceptFile } from '../downloads/mediaResponses';
import {
  openFavouriteForest,
  openForest,
  openTrail,
  queryDownloadedImage,
  renderWithDownload,
  restartOffline
} from '../downloads/steps';
import { buildDailyHours, buildEvent, buildNotice } from '../factories';
import { advanceTime, getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const HERO = buildMediaFile('hero', 200_000);
const MAP = buildMediaFile('map', 800_000);
const NEW_MAP = buildMediaFile('new map');

function buildWhinlatter(overrides) {
  return buildContent({ hero: HERO, maps: [MAP], ...overrides });
}

describe('the download control on Forest detail', () => {
  it('shows the size before the download starts', async () => {
    await renderApp(buildWhinlatter());

    await openForest();

    expect(getScreen().getByRole('button', { name: 'Download for offline, 1.0 MB' })).toBeOnTheScreen();
  });

  it('takes a favourite to ready, with its size', async () => {
    await renderApp(buildWhinlatter());
    await openForest();
    await pressElement(getScreen().getByRole('switch', { name: 'Favourite' }));

    await pressButton(/^Download for offline/);

    expect(getScreen().getByRole('button', { name: 'Ready offline, 1.0 MB' })).toBeOnTheScreen();
  });

  it('completes through Retry after a network failure', async () => {
    const interceptor = interceptFile(MAP, { endBytes: 100_000, ending: ENDINGS.socketError });
    const { api } = await renderApp({ ...buildWhinlatter(), interceptor });
    await openForest();
    await pressButton(/^Download for offline/);
    api.setInterceptor(null);

    await pressButton('Retry download, Connection lost');

    expect(getScreen().getByText('Ready offline')).toBeOnTheScreen();
  });

  it('keeps the screen awake during a transfer', async () => {
    const interceptor = interceptFile(MAP, { endBytes: 100_000, ending: ENDINGS.stall });
    const { platform } = await renderApp({ ...buildWhinlatter(), interceptor });
    await openForest();

    await pressButton(/^Download for offline/);

    expect(platform.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(platform.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  it('lets the screen lock after the transfer', async () => {
    const { platform } = await renderWithDownload(buildWhinlatter());

    expect(platform.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it("refuses with less free storage than the forest's size plus 50 MB", async () => {
    const fileSystem = createFakeFileSystem({ freeBytes: 50_900_000 });
    const { platform } = await renderApp({ ...buildWhinlatter(), platform: { fileSystem } });
    await openForest();

    await pressButton(/^Download for offline/);

    expect(platform.dialogs.getAlert()).toMatchObject({
      title: 'Not enough storage',
      message:
        'Whinlatter needs 51.0\u00a0MB of free storage, which includes 50\u00a0MB to keep your phone running well. Free up 0.1\u00a0MB and try again.'
    });
    expect(getScreen().getByText('Download for offline')).toBeOnTheScreen();
  });

  it("accepts with exactly the forest's size plus 50 MB", async () => {
    await renderApp({
      ...buildWhinlatter(),
      platform: { fileSystem: createFakeFileSystem({ freeBytes: 51_000_000 }) }
    });
    await openForest();

    await pressButton(/^Download for offline/);

    expect(getScreen().getByText('Ready offline')).toBeOnTheScreen();
  });

  it('reports a failure to read the free storage', async () => {
    const { platform } = await renderApp(buildWhinlatter());
    jest.spyOn(platform.fileSystem, 'getFreeBytes').mockRejectedValue(new Error('statfs failed'));
    await openForest();

    await pressButton(/^Download for offline/);

    expect(platform.dialogs.getAlert().title).toBe("The download didn't start");
  });

  it('refuses a forest over 150 MB', async () => {
    const { platform } = await renderApp(buildWhinlatter({ downloadSizeBytes: 150_000_001 }));
    await openForest();

    await pressButton(/^Download for offline/);

    expect(platform.dialogs.getAlert().title).toBe('Too large to download');
  });
});

describe('a downloaded forest in airplane mode', () => {
  async function openOffline(app, restartOptions) {
    await restartOffline(app, restartOptions);
    await openFavouriteForest();
  }

  it('opens with its hero', async () => {
    await openOffline(await renderWithDownload(buildWhinlatter()));

    expect(queryDownloadedImage(HERO)).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    await openOffline(await renderWithDownload(buildWhinlatter()));

    expect(getScreen().getByText('Offline — showing saved information from 12 Jan')).toBeOnTheScreen();
  });

  it('opens a trail with its map', async () => {
    await openOffline(await renderWithDownload(buildWhinlatter()));

    await openTrail('Beck Loop');

    expect(queryDownloadedImage(MAP)).toBeOnTheScreen();
  });

  it('lists its upcoming events', async () => {
    await openOffline(await renderWithDownload(buildWhinlatter({ events: [buildEvent({ title: 'Den building' })] })));

    expect(getScreen().getByText('Den building')).toBeOnTheScreen();
  });

  describe('90 days later', () => {
    const events = [buildEvent({ title: 'Den building' })];

    beforeEach(async () => {
      await openOffline(await renderWithDownload(buildWhinlatter({ events })), { now: '2027-04-12T12:00:00Z' });
    });

    it('opens its map', async () => {
      await openTrail('Beck Loop');

      expect(queryDownloadedImage(MAP)).toBeOnTheScreen();
    });

    it('hides past events', () => {
      expect(getScreen().getByText('No upcoming events are saved on your phone.')).toBeOnTheScreen();
    });
  });

  describe('after the hours and a map changed and the visitor skipped Update', () => {
    beforeEach(async () => {
      const app = await renderWithDownload(buildWhinlatter({ openingHours: buildDailyHours('10:00', '16:00') }));
      const openingHours = buildDailyHours('09:00', '18:30');

      Object.assign(app.api.content, buildWhinlatter({ maps: [NEW_MAP], openingHours, contentVersion: 'version-2' }));
      await app.restart();
      await openOffline(app);
    });

    it('shows the new hours', () => {
      expect(getScreen().getByText(/09:00–18:30/)).toBeOnTheScreen();
    });

    it('shows the old map', async () => {
      await openTrail('Beck Loop');

      expect(queryDownloadedImage(MAP)).toBeOnTheScreen();
    });
  });

  it('shows a closure that was published before the app last came to the foreground', async () => {
    const app = await renderWithDownload(buildWhinlatter());
    await app.setAppState('background');
    Object.assign(app.api.content, buildWhinlatter({ notices: [buildNotice()], contentVersion: 'version-2' }));
    await advanceTime(120_000);
    await app.setAppState('active');

    await openOffline(app);

    expect(getScreen().getAllByText(/Storm damage/)[0]).toBeOnTheScreen();
  });

  it('stays readable and says so after the server withdrew it', async () => {
    const app = await renderWithDownload(buildWhinlatter());
    app.api.content.forests = [];
    await app.restart();

    await openOffline(app);

    expect(getScreen().getByText('This forest is no longer listed')).toBeOnTheScreen();
    expect(getScreen().getByText('Beck Loop')).toBeOnTheScreen();
  });
});
