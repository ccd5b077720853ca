import { buildContent, buildMediaFile } from '../downloads/content';
import {
  listDownloadDirectories,
  openFavourites,
  openForest,
  openTrail,
  queryDownloadedImage,
  restartOffline
} from '../downloads/steps';
import { getScreen, pressButton, renderApp } from '../renderApp';

const BECK_LOOP_MAP = buildMediaFile('Beck Loop', 300_000);
const SUMMIT_MAP = buildMediaFile('Summit Trail', 500_000);

async function downloadBeckLoop() {
  const app = await renderApp(buildContent({ maps: [BECK_LOOP_MAP, SUMMIT_MAP] }));
  await openForest();
  await openTrail('Beck Loop');
  await pressButton('Download map, 0.3 MB');
  await app.restart();

  return app;
}

it("transfers only that trail's map", async () => {
  const { api } = await downloadBeckLoop();

  expect(api.requestedUrls.filter(url => url.startsWith('/media/'))).toEqual([BECK_LOOP_MAP.url]);
});

it('opens offline from Saved', async () => {
  await restartOffline(await downloadBeckLoop());
  await openFavourites();

  await openTrail('Beck Loop');

  expect(queryDownloadedImage(BECK_LOOP_MAP)).toBeOnTheScreen();
});

it('counts towards the storage used', async () => {
  await downloadBeckLoop();

  await pressButton('Settings');

  expect(getScreen().getByText('0.3 MB · 1 trail map')).toBeOnTheScreen();
});

it('is removed from Saved', async () => {
  const app = await downloadBeckLoop();
  await openFavourites();

  await pressButton('Options for Beck Loop');
  await pressButton('Remove download');
  await app.pressAlertButton('Remove');

  expect(await listDownloadDirectories(app)).toEqual([]);
});

it('is replaced by a download of the whole forest', async () => {
  const app = await downloadBeckLoop();
  await openFavourites();

  await pressButton('Download Whinlatter');

  expect(await listDownloadDirectories(app)).toMatchObject([{ name: 'forest-whinlatter' }]);
});
