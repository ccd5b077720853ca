import { SCREENS } from 'navigation/screenNames';

import { buildContent, buildMediaFile } from '../downloads/content';
import { ENDINGS, interceptFile } from '../downloads/mediaResponses';
import { listDownloadDirectories, openFavourites, renderWithDownload, restartOffline } from '../downloads/steps';
import { buildForest } from '../factories';
import { getScreen, pressButton, pressElement, renderApp, selectTab } from '../renderApp';

const MAP = buildMediaFile('map', 100_000);
const NEW_MAP = buildMediaFile('new map', 200_000);
const CONTENT = buildContent({ maps: [MAP] });
const NEW_CONTENT = buildContent({ maps: [NEW_MAP], contentVersion: 'version-2' });

async function renderFavourite() {
  const app = await renderApp(CONTENT);
  await pressElement(getScreen().getByRole('switch', { name: 'Favourite' }));
  await openFavourites();

  return app;
}

async function renderDownloadedFavourite(newContent) {
  const app = await renderWithDownload(CONTENT);
  Object.assign(app.api.content, newContent);
  await openFavourites();

  return app;
}

async function selectOption(label) {
  await pressButton('Options for Whinlatter');
  await pressButton(label);
}

it('leads from the empty state to Nearby', async () => {
  await renderApp(CONTENT);
  await openFavourites();

  await pressButton('Find a forest');

  expect(getScreen().getByText('Forests near you')).toBeOnTheScreen();
});

describe('a favourite without a download', () => {
  async function renderStalledDownload() {
    const { api } = await renderFavourite();
    api.setInterceptor(interceptFile(MAP, { endBytes: 62_000, ending: ENDINGS.stall }));
    await pressButton('Download Whinlatter');
  }

  it('shows its size', async () => {
    await renderFavourite();

    expect(getScreen().getByText('Not downloaded · 0.1 MB')).toBeOnTheScreen();
  });

  it('shows the percentage while it downloads', async () => {
    await renderStalledDownload();

    expect(getScreen().getByText('Downloading 62% · 0.1 MB')).toBeOnTheScreen();
  });

  it('returns to "Not downloaded" when the download is cancelled', async () => {
    await renderStalledDownload();

    await pressButton('Cancel download of Whinlatter');

    expect(getScreen().getByText('Not downloaded')).toBeOnTheScreen();
  });

  it('is unfavourited without a question', async () => {
    await renderFavourite();

    await selectOption('Remove from favourites');

    expect(getScreen().getByText('No saved forests yet')).toBeOnTheScreen();
  });

  it('stays listed after the server withdrew it', async () => {
    const app = await renderFavourite();
    app.api.content.forests = [buildForest({ id: 'kielder', name: 'Kielder' })];
    await app.restart();

    await openFavourites();

    expect(getScreen().getByText('No longer listed')).toBeOnTheScreen();
  });

  it('needs a connection when the forest list was never saved', async () => {
    await restartOffline(await renderFavourite());

    await openFavourites();

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('a downloaded favourite', () => {
  it('is counted in the summary', async () => {
    await renderDownloadedFavourite();

    expect(getScreen().getByText('1 of 1 favourite ready offline · 0.1 MB')).toBeOnTheScreen();
  });

  it('is marked "Offline" in the Favourites strip', async () => {
    await renderWithDownload(CONTENT);

    expect(getScreen().getByText('Offline')).toBeOnTheScreen();
  });

  it('stays in the Favourites strip after the server withdrew it', async () => {
    const app = await renderWithDownload(CONTENT);
    app.api.content.forests = [buildForest({ id: 'kielder', name: 'Kielder' })];

    await app.restart();

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('shows "Update available" after the content version changed', async () => {
    await renderDownloadedFavourite(NEW_CONTENT);

    expect(getScreen().getByText('Update available')).toBeOnTheScreen();
  });

  it('returns to ready after Update', async () => {
    await renderDownloadedFavourite(NEW_CONTENT);

    await pressButton('Update Whinlatter');

    expect(getScreen().getByText('Ready · 0.2 MB')).toBeOnTheScreen();
  });

  it('is checked again each time the tab is shown', async () => {
    const { api } = await renderDownloadedFavourite();
    await selectTab(SCREENS.nearby);
    Object.assign(api.content, NEW_CONTENT);

    await openFavourites();

    expect(getScreen().getByText('Update available')).toBeOnTheScreen();
  });

  it('says that it still works after an update failed', async () => {
    const app = await renderDownloadedFavourite(NEW_CONTENT);
    await app.setIsConnected(false);

    await pressButton('Update Whinlatter');

    expect(getScreen().getByText('Your earlier download still works')).toBeOnTheScreen();
  });

  it('stays listed after its download is removed', async () => {
    const app = await renderDownloadedFavourite();

    await selectOption('Remove download');
    await app.pressAlertButton('Remove');

    expect(getScreen().getByText('Not downloaded · 0.1 MB')).toBeOnTheScreen();
  });

  it('loses its files when its download is removed', async () => {
    const app = await renderDownloadedFavourite();

    await selectOption('Remove download');
    await app.pressAlertButton('Remove');

    expect(await listDownloadDirectories(app)).toEqual([]);
  });

  it('loses its files when the visitor confirms unfavouriting', async () => {
    const app = await renderDownloadedFavourite();

    await selectOption('Remove from favourites');
    await app.pressAlertButton('Remove');

    expect(getScreen().getByText('No saved forests yet')).toBeOnTheScreen();
    expect(await listDownloadDirectories(app)).toEqual([]);
  });

  it('stays ready when the visitor cancels unfavouriting', async () => {
    const app = await renderDownloadedFavourite();

    await selectOption('Remove from favourites');
    await app.pressAlertButton('Cancel');

    expect(getScreen().getByText('Ready · 0.1 MB')).toBeOnTheScreen();
  });
});
