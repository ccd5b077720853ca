import { openForest } from '../steps.mjs';

const NOT_FOUND_RESPONSE = { status: 404, contentType: 'application/problem+json', json: { status: 404 } };

async function openFavourites(app, forestIds) {
  await app.waitForText('More nearby');
  await app.page.evaluate(ids => {
    ids.forEach(forestId => window.spinney.store.dispatch({ type: 'favourites/addFavourite', payload: { forestId } }));
  }, forestIds);
  await app.selectTab('Saved');
}

/** Lets the next three file transfers through and gives the others to `handleRoute`. Images load as usual. */
function interruptTransfers(app, handleRoute) {
  let transferCount = 0;

  return app.page.route('**/media/*', route =>
    route.request().resourceType() === 'fetch' && ++transferCount > 3 ? handleRoute(route) : route.continue()
  );
}

function publishNewVersion(app, forestId) {
  return app.page.route(`**/{forests,version}/${forestId}`, async route => {
    const response = await route.fetch();

    await route.fulfill({ json: { ...(await response.json()), contentVersion: 'edited' } });
  });
}

async function downloadFavourite(app, name, expectedStatus = /Ready/) {
  await app.pressButton(`Download ${name}`);
  await app.screen.getByRole('button', { name }).filter({ hasText: expectedStatus }).waitFor();
}

async function showEveryStatus(app) {
  await openFavourites(app, ['whinlatter', 'kielder', 'wyre', 'westonbirt', 'dalby', 'bedgebury']);
  await downloadFavourite(app, 'Whinlatter');
  await downloadFavourite(app, 'Westonbirt');
  await publishNewVersion(app, 'westonbirt');
  await app.selectTab('Nearby');
  await app.selectTab('Saved');
  await app.waitForText('Update available');

  await interruptTransfers(app, route => route.abort());
  await downloadFavourite(app, 'Dalby', /Connection lost/);
  await interruptTransfers(app, () => {});
  await downloadFavourite(app, 'Kielder', /Downloading [1-9]\d%/);
  await downloadFavourite(app, 'Wyre', /Queued/);
}

async function downloadFromDetail(app, expectedText = 'Ready offline') {
  await openForest(app, 'Whinlatter');
  await app.pressButton('Download for offline');
  await app.page.getByText(expectedText).waitFor();
}

async function downloadTrailMap(app) {
  await openFavourites(app, ['whinlatter', 'grizedale']);
  await app.pressButton(/^Whinlatter/);
  await app.pressButton('Beck and Larch Loop');
  await app.pressButton('Download map');
  await app.scrollToText('Ready offline');
}

export default [
  { name: 'favourites-statuses', run: showEveryStatus },
  { name: 'favourites-empty', run: app => openFavourites(app, []) },
  { name: 'favourites-not-downloaded', run: app => openFavourites(app, ['whinlatter', 'savernake']) },
  {
    name: 'favourites-options',
    run: app => showEveryStatus(app).then(() => app.pressButton('Options for Westonbirt'))
  },
  {
    name: 'favourites-offline',
    async run(app) {
      await downloadTrailMap(app);
      await app.page.reload();
      await app.selectTab('Saved');
      await downloadFavourite(app, 'Grizedale');
      await app.goOffline();
    }
  },
  {
    name: 'favourites-withdrawn',
    async run(app) {
      await openFavourites(app, ['whinlatter', 'withdrawn-forest']);
      await downloadFavourite(app, 'Whinlatter');
      await app.page.route('**/version/*', route => route.fulfill(NOT_FOUND_RESPONSE));
      await app.selectTab('Nearby');
      await app.selectTab('Saved');
      await app.screen.getByText('No longer listed').nth(1).waitFor();
    }
  },
  { name: 'download-ready', run: downloadFromDetail },
  { name: 'download-options', run: app => downloadFromDetail(app).then(() => app.pressButton('Ready offline')) },
  { name: 'download-refused', query: { freeMb: 40 }, run: app => downloadFromDetail(app, 'Not enough storage') },
  {
    name: 'download-progress',
    run: app => interruptTransfers(app, () => {}).then(() => downloadFromDetail(app, /Downloading [1-9]\d%/))
  },
  {
    name: 'download-failed',
    run: app => interruptTransfers(app, route => route.abort()).then(() => downloadFromDetail(app, 'Retry download'))
  },
  {
    name: 'download-stale',
    async run(app) {
      await downloadFromDetail(app);
      await publishNewVersion(app, 'whinlatter');
      await app.page.reload();
      await openForest(app, 'Whinlatter');
      await app.waitForText('Update available');
    }
  },
  { name: 'download-trail-map', run: downloadTrailMap }
];
